import type { Category, Place } from '../../model/place';
import type { Stop, StopKind, Trip, TripDay } from '../../model/trip';
import { createEmptyDay } from '../days';
import { DEFAULT_STAY_MINUTES, MAX_DAY_COUNT, TARGET_MINUTES } from '../rules';
import {
  createPlaceTarget,
  createStop,
  isEmptySlot,
  mapStops,
  type PlacesById,
  type StopTarget,
} from '../stops';
import { addCalendarDays } from '../time';
import { recomputeTrip } from './recomputeTrip';

export type TripEdit =
  | { type: 'addStop'; dayIndex: number; stopId: string; kind: StopKind; target: StopTarget }
  | { type: 'replaceStop'; stopId: string; target: StopTarget }
  | { type: 'linkPlace'; stopId: string; placeId: string }
  | { type: 'removeStop'; stopId: string }
  | { type: 'setStopKind'; stopId: string; kind: StopKind }
  | { type: 'setStay'; stopId: string; stayMinutes: number }
  | { type: 'moveStop'; stopId: string; offset: -1 | 1 }
  | { type: 'setStartDate'; startDate: string }
  | { type: 'addDay' }
  | { type: 'removeDay'; dayIndex: number };

/** Returns the kind that a place of `category` most likely is when added to `day`. */
export function suggestStopKind(category: Category, day: TripDay): StopKind {
  if (category === 'Cafe') return 'coffee';
  if (category === 'Bar') return 'dinner';
  if (category !== 'Dining') return 'sight';
  const hasLunch = day.stops.some((stop) => stop.kind === 'lunch' && !isEmptySlot(stop));
  return hasLunch ? 'dinner' : 'lunch';
}

/** Returns the edit that adds a saved place to `day`. */
export function createAddPlaceEdit(day: TripDay, place: Place, stopId: string): TripEdit {
  const kind = suggestStopKind(place.category, day);
  return { type: 'addStop', dayIndex: day.index, stopId, kind, target: createPlaceTarget(place) };
}

/** Fills an empty slot of the stop's kind, or else inserts it by its kind's time of day. */
function insertStop(stops: readonly Stop[], stop: Stop): Stop[] {
  const slot = stops.find((other) => other.kind === stop.kind && isEmptySlot(other));
  if (slot) return stops.map((other) => (other === slot ? stop : other));
  const index =
    stops.findLastIndex((other) => TARGET_MINUTES[other.kind] <= TARGET_MINUTES[stop.kind]) + 1;
  return [...stops.slice(0, index), stop, ...stops.slice(index)];
}

function moveStop(stops: readonly Stop[], stop: Stop, offset: number): Stop[] {
  const index = Math.max(0, stops.indexOf(stop) + offset);
  const others = stops.filter((other) => other !== stop);
  return [...others.slice(0, index), stop, ...others.slice(index)];
}

function editDayOfStop(trip: Trip, stopId: string, edit: (stops: Stop[], stop: Stop) => Stop[]) {
  const days = trip.days.map((day) => {
    const stop = day.stops.find(({ id }) => id === stopId);
    return stop ? { ...day, stops: edit(day.stops, stop) } : day;
  });
  return { ...trip, days };
}

function updateStop(trip: Trip, stopId: string, fields: Partial<Stop>): Trip {
  return mapStops(trip, (stop) => (stop.id === stopId ? { ...stop, ...fields } : stop));
}

/** Renumbers and redates `days`, and makes each one start where the previous one ends. */
function setDays(trip: Trip, days: readonly TripDay[], startDate = trip.startDate): Trip {
  return {
    ...trip,
    startDate,
    days: days.map((day, index) => ({
      ...day,
      index,
      date: addCalendarDays(startDate, index),
      start: index === 0 ? trip.origin : (days[index - 1]?.end ?? null),
    })),
  };
}

/** Days can be added and removed only in a road trip whose days follow no planned road. */
export function hasEditableDays(trip: Trip): boolean {
  return trip.type === 'road' && trip.days.every((day) => day.route === null);
}

/** Keeps the trip's end town on its last day. */
function replaceDays(trip: Trip, days: readonly TripDay[]): Trip {
  if (!hasEditableDays(trip) || days.length === 0 || days.length > MAX_DAY_COUNT) return trip;
  const end = trip.destination ?? trip.origin;
  return setDays(
    trip,
    days.map((day, index) => ({ ...day, end: index === days.length - 1 ? end : null })),
  );
}

function applyEdit(trip: Trip, edit: TripEdit): Trip {
  switch (edit.type) {
    case 'addStop': {
      const stop = createStop(edit.stopId, edit.kind, edit.target);
      const days = trip.days.map((day) =>
        day.index === edit.dayIndex ? { ...day, stops: insertStop(day.stops, stop) } : day,
      );
      return { ...trip, days };
    }
    case 'replaceStop':
      return updateStop(trip, edit.stopId, {
        placeId: edit.target.placeId,
        venue: edit.target.venue,
      });
    case 'linkPlace':
      return updateStop(trip, edit.stopId, { placeId: edit.placeId });
    case 'removeStop':
      return editDayOfStop(trip, edit.stopId, (stops, stop) =>
        stops.filter((other) => other !== stop),
      );
    case 'setStopKind':
      return editDayOfStop(trip, edit.stopId, (stops, stop) =>
        insertStop(
          stops.filter((other) => other !== stop),
          { ...stop, kind: edit.kind, stayMinutes: DEFAULT_STAY_MINUTES[edit.kind] },
        ),
      );
    case 'setStay':
      return updateStop(trip, edit.stopId, { stayMinutes: edit.stayMinutes });
    case 'moveStop':
      return editDayOfStop(trip, edit.stopId, (stops, stop) => moveStop(stops, stop, edit.offset));
    case 'setStartDate':
      return setDays(trip, trip.days, edit.startDate);
    case 'addDay': {
      const { startDate, origin, days } = trip;
      const options = { index: days.length, start: null, end: null, startDate, departure: origin };
      return replaceDays(trip, [...days, createEmptyDay(options)]);
    }
    case 'removeDay':
      return replaceDays(
        trip,
        trip.days.filter((day) => day.index !== edit.dayIndex),
      );
  }
}

/** Applies `edit` and recomputes the drives, arrivals and verified marks. It makes no request. */
export function editTrip(trip: Trip, edit: TripEdit, places: PlacesById): Trip {
  return recomputeTrip(applyEdit(trip, edit), trip, places);
}
