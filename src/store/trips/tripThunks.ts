import { type Place } from '../../domain/model/place';
import { createDeletion, createUpsert } from '../../domain/model/records';
import type { StopVenue, Trip } from '../../domain/model/trip';
import { createDraftFromResult } from '../../domain/places/createDraft';
import { DuplicateIndex } from '../../domain/places/DuplicateIndex';
import { reverseLookup } from '../../domain/towns/reverseLookup';
import { getVenueIdentity } from '../../domain/trips/candidates';
import { createAddPlaceEdit, editTrip } from '../../domain/trips/editing/editTrip';
import { applyPlacePrivacy } from '../../domain/trips/stops';
import { commitChanges } from '../atlas/commitChanges';
import { prefetchEvents } from '../events/eventThunks';
import { selectPlaces, selectPlacesById } from '../places/placeSelectors';
import { savePlace } from '../places/placeThunks';
import type { AppThunk } from '../types';

export function saveTrip(trip: Trip): AppThunk {
  return (dispatch, getState) => {
    const record = applyPlacePrivacy(trip, selectPlacesById(getState()));
    dispatch(commitChanges([createUpsert('trip', record)]));
  };
}

/** Save the trip again to undo it. */
export function deleteTrip(tripId: string): AppThunk {
  return commitChanges([createDeletion('trip', tripId)]);
}

/** Returns `trip` with `place` as a stop of one of its days, without saving it. */
export function addPlaceToDay(trip: Trip, dayIndex: number, place: Place): AppThunk<Trip> {
  return (_dispatch, getState, { adapters }) => {
    const day = trip.days[dayIndex];
    if (!day) throw new RangeError(`Trip ${trip.id} has no day ${dayIndex}.`);
    const edit = createAddPlaceEdit(day, place, adapters.createId());
    return editTrip(trip, edit, selectPlacesById(getState()));
  };
}

/** Adds a stop's venue to the wishlist, unless the atlas has it. Returns the atlas's place. */
export function saveVenueToAtlas(venue: StopVenue): AppThunk<Place> {
  return (dispatch, getState) => {
    const savedPlace = new DuplicateIndex(selectPlaces(getState())).find(getVenueIdentity(venue));
    if (savedPlace) return savedPlace;
    const { city, country, countryCode } = reverseLookup(venue);
    const locality = { address: null, city: venue.city || city, country, countryCode };
    const place = dispatch(savePlace(createDraftFromResult({ ...venue, ...locality })));
    void dispatch(prefetchEvents(place));
    return place;
  };
}
