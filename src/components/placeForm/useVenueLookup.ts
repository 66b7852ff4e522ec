import { useEffect, useEffectEvent, useState } from 'react';

import { getDraftLocation } from '../../domain/places/placeDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { describePoint } from '../../store/placeLookup/placeLookupThunks';
import { selectCanReachServer } from '../../store/session/sessionSelectors';
import type { PlaceFormState } from './usePlaceForm';

/**
 * Completes `form` from the venue at its draft's location, once the server can be reached. Returns
 * true while the request runs. After a failure, the values from bundled data remain.
 */
export function useVenueLookup(form: PlaceFormState, isEnabled: boolean): boolean {
  const dispatch = useAppDispatch();
  const canReachServer = useAppSelector(selectCanReachServer);
  const [isSettled, setIsSettled] = useState(false);
  const isDue = isEnabled && canReachServer && !isSettled;

  const lookUpVenue = useEffectEvent(async (signal: AbortSignal) => {
    const location = getDraftLocation(form.draft);
    if (!location || form.getValues('isPrivate')) return;
    const point = { ...location, name: form.draft.name };
    const { venue, locality } = await dispatch(describePoint(point, signal));
    if (!form.isLookupApplicable()) return;
    if (venue) form.applyCandidate({ ...venue, ...location });
    else if (locality.city) form.suggestLocality(locality);
  });

  useEffect(() => {
    if (!isDue) return undefined;
    const controller = new AbortController();
    const settle = () => setIsSettled(!controller.signal.aborted);
    lookUpVenue(controller.signal).then(settle, settle);
    return () => controller.abort();
  }, [isDue]);

  return isDue;
}
