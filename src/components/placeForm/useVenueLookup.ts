import { useWatch } from 'react-hook-form';

import { getDraftLocation } from '../../domain/places/placeDraft';
import { useRequest } from '../../hooks/useRequest';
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
  const isPrivate = useWatch({ control: form.control, name: 'isPrivate' });

  async function lookUpVenue(signal: AbortSignal) {
    const location = getDraftLocation(form.draft);
    if (!location) return;
    const point = { ...location, name: form.draft.name };
    const { venue, locality } = await dispatch(describePoint(point, signal));
    if (!form.isLookupApplicable()) return;
    if (venue) form.applyCandidate({ ...venue, ...location });
    else if (locality.city) form.suggestLocality(locality);
  }

  const isDue = isEnabled && canReachServer && !isPrivate;
  return useRequest(isDue ? 'venue' : null, lookUpVenue).status === 'loading';
}
