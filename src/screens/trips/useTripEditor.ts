import { useEffect, useMemo, useState } from 'react';

import type { Trip } from '../../domain/model/trip';
import { editTrip, type TripEdit } from '../../domain/trips/editing/editTrip';
import { applyPlacePrivacy } from '../../domain/trips/stops';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlacesById } from '../../store/places/placeSelectors';
import { selectCanReachServer } from '../../store/session/sessionSelectors';
import { fetchRefreshedTrip } from '../../store/trips/tripLookups';
import { selectTrip } from '../../store/trips/tripSelectors';
import { saveTrip } from '../../store/trips/tripThunks';

interface Draft {
  trip: Trip;
  isEdited: boolean;
  /** False until the server has been asked for the drives and hours that an edit changed. */
  isRefreshed: boolean;
}

export type TripEditor = ReturnType<typeof useTripEditor>;

/** Holds the draft of a new or saved trip. Without a draft, `trip` is the saved one. */
export function useTripEditor(tripId: string | undefined) {
  const dispatch = useAppDispatch();
  const places = useAppSelector(selectPlacesById);
  const canReachServer = useAppSelector(selectCanReachServer);
  const savedTrip = useAppSelector((state) => (tripId ? selectTrip(state, tripId) : undefined));
  const [draft, setDraft] = useState<Draft | null>(null);
  const currentTrip = draft?.trip ?? savedTrip;
  const trip = useMemo(
    () => currentTrip && applyPlacePrivacy(currentTrip, places),
    [currentTrip, places],
  );

  useEffect(() => {
    if (!draft || draft.isRefreshed || !canReachServer) return;
    const controller = new AbortController();
    void dispatch(fetchRefreshedTrip(draft.trip, controller.signal))
      // After a failure the drives stay marked as estimates, and the next edit tries again.
      .catch(() => draft.trip)
      .then((refreshedTrip) =>
        setDraft((current) =>
          current === draft && !controller.signal.aborted
            ? { ...draft, trip: refreshedTrip, isRefreshed: true }
            : current,
        ),
      );
    return () => controller.abort();
  }, [draft, canReachServer, dispatch]);

  /** Edits the draft, or without one the saved trip. It throws when that cannot be written. */
  function applyEdit(edit: TripEdit) {
    if (!trip) return;
    const editedTrip = editTrip(trip, edit, places);
    if (draft) setDraft({ trip: editedTrip, isEdited: true, isRefreshed: false });
    else dispatch(saveTrip(editedTrip));
  }

  return {
    trip,
    isSaved: savedTrip !== undefined,
    isEditing: draft !== null,
    isEdited: draft?.isEdited ?? false,
    hasUnsavedChanges: draft !== null && (draft.isEdited || !savedTrip),
    applyEdit,
    startEditing: (initialTrip: Trip) =>
      setDraft({ trip: initialTrip, isEdited: false, isRefreshed: false }),
    stopEditing: () => setDraft(null),
    /** Returns to an earlier version of the draft, unless editing has ended since. */
    restoreDraft: (earlierTrip: Trip) =>
      setDraft((current) => current && { ...current, trip: earlierTrip, isRefreshed: false }),
  };
}
