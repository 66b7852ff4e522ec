import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';

import { getRegionAround } from './region';
import type { MapViewHandle } from './types';

export const CAMERA_ANIMATION_MS = 350;

type Camera = Pick<MapViewHandle, 'animateToRegion' | 'animateToCenter'>;

/**
 * Implements `ref` on top of `camera`. A move runs after the next render, so it uses that render's
 * padding, and it waits for `isReady`, because a map ignores moves until it has loaded.
 */
export function useMapCamera(
  ref: Ref<MapViewHandle> | undefined,
  isReady: boolean,
  camera: Camera,
): void {
  const [move, setMove] = useState<{ apply: (camera: Camera) => void } | null>(null);
  const applyMove = useEffectEvent(() => move?.apply(camera));

  useEffect(() => {
    if (isReady) applyMove();
  }, [isReady, move]);

  useImperativeHandle(ref, () => {
    const handle: MapViewHandle = {
      animateToRegion: (region) => setMove({ apply: (each) => each.animateToRegion(region) }),
      animateToCenter: (center) => setMove({ apply: (each) => each.animateToCenter(center) }),
      fitToPoints(points) {
        if (points.length > 0) handle.animateToRegion(getRegionAround(points));
      },
    };
    return handle;
  }, []);
}
