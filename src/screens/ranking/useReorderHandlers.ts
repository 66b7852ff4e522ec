import { useRef } from 'react';
import type {
  ReorderableListDragEndEvent,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '../../contexts/AdaptersContext';

const DROP_DURATION_MS = 200;
const DROP_TIMEOUT_MS = DROP_DURATION_MS + 150;

interface ReorderCallbacks {
  onMove: (from: number, to: number) => void;
  /** Called when a row is lifted and released without leaving its slot. */
  onHold: (index: number) => void;
}

/** Returns the drag props of a `ReorderableList`. */
export function useReorderHandlers({ onMove, onHold }: ReorderCallbacks) {
  const { haptics } = useAdapters();
  const hasLeftSlotRef = useRef(false);
  const dropTimerRef = useRef<ReturnType<typeof setTimeout> | null>(null);

  function handleDragStart() {
    hasLeftSlotRef.current = false;
    haptics.play('selection');
  }

  function handleIndexChange() {
    hasLeftSlotRef.current = true;
    haptics.play('selection');
  }

  /** Applies the pending drop once, whether onReorder or the timeout reports it first. */
  function applyDrop(from: number, to: number) {
    if (dropTimerRef.current === null) return;
    clearTimeout(dropTimerRef.current);
    dropTimerRef.current = null;
    onMove(from, to);
  }

  function handleDragEnd(from: number, to: number) {
    // The list skips onReorder when a row is dropped exactly on the offset of its new slot.
    if (from !== to) dropTimerRef.current = setTimeout(() => applyDrop(from, to), DROP_TIMEOUT_MS);
    else if (!hasLeftSlotRef.current) onHold(from);
  }

  return {
    animationDuration: DROP_DURATION_MS,
    onDragStart: () => {
      'worklet';
      scheduleOnRN(handleDragStart);
    },
    onIndexChange: () => {
      'worklet';
      scheduleOnRN(handleIndexChange);
    },
    onDragEnd: ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      scheduleOnRN(handleDragEnd, from, to);
    },
    onReorder: ({ from, to }: ReorderableListReorderEvent) => applyDrop(from, to),
  };
}
