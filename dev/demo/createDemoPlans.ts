import { addDays, addWeeks, format, nextSaturday, subDays } from 'date-fns';

import { getPlanTimes } from '../../src/domain/dateIdeas/planTimes';
import type { DatePlan } from '../../src/domain/model/datePlan';
import type { Place } from '../../src/domain/model/place';
import { createUpsert, type RecordChange } from '../../src/domain/model/records';
import type { Trip, TripRequest } from '../../src/domain/model/trip';
import { createManualTrip } from '../../src/domain/trips/editing/createManualTrip';
import { createAddPlaceEdit, editTrip } from '../../src/domain/trips/editing/editTrip';
import { formatId } from './demoIds';

interface DemoTrip extends Omit<TripRequest, 'startDate'> {
  /** Weeks from next Saturday to the start date. */
  weekOffset: number;
  placeNamesByDay: string[][];
}

const STOP_IDS_PER_TRIP = 100;
const TRIPS: DemoTrip[] = [
  {
    type: 'day',
    origin: { name: 'Washington', lat: 38.8951, lon: -77.0364 },
    destination: null,
    weekOffset: 1,
    placeNamesByDay: [['Fig & Thistle', 'Masa y Mar', 'Lotus Marsh Gardens', 'Ember & Rye']],
  },
  {
    type: 'weekend',
    origin: { name: 'Lisbon', lat: 38.7251, lon: -9.1498 },
    destination: { name: 'Seville', lat: 37.3828, lon: -5.9732 },
    weekOffset: 8,
    placeNamesByDay: [
      ['Pastelaria Andorinha', 'Torre del Alba', 'Bodega La Brisa'],
      ['Harbour Fish'],
    ],
  },
  {
    type: 'day',
    origin: { name: 'Kyoto', lat: 35.0211, lon: 135.7538 },
    destination: null,
    weekOffset: -20,
    placeNamesByDay: [['Kissa Hoshizora', 'Moss Gate Temple']],
  },
];

function formatDay(day: Date): string {
  return format(day, 'yyyy-MM-dd');
}

function getPlaceByName(places: Place[], name: string): Place {
  const place = places.find((candidate) => candidate.name === name);
  if (!place) throw new Error(`The demo atlas has no place named "${name}".`);
  return place;
}

function createTrip(demoTrip: DemoTrip, tripIndex: number, places: Place[], now: Date): Trip {
  const { weekOffset, placeNamesByDay, ...route } = demoTrip;
  const startDate = formatDay(addWeeks(nextSaturday(now), weekOffset));
  const emptyTrip = createManualTrip({ ...route, startDate }, formatId('trip', tripIndex));
  const placesById = new Map(places.map((place) => [place.id, place]));
  const stops = placeNamesByDay.flatMap((names, dayIndex) =>
    names.map((name) => ({ dayIndex, place: getPlaceByName(places, name) })),
  );
  return stops.reduce((trip, { dayIndex, place }, stopIndex) => {
    const day = trip.days[dayIndex];
    if (!day) throw new RangeError(`Demo trip ${tripIndex} has no day ${dayIndex}.`);
    const stopId = formatId('stop', tripIndex * STOP_IDS_PER_TRIP + stopIndex);
    return editTrip(trip, createAddPlaceEdit(day, place, stopId), placesById);
  }, emptyTrip);
}

function createDatePlan(planIndex: number, place: Place, day: Date): DatePlan {
  return {
    id: formatId('datePlan', planIndex),
    placeIds: [place.id],
    vibe: 'cozy',
    timeOfDay: 'evening',
    radiusKm: 5,
    ...getPlanTimes(formatDay(day), 'evening'),
    reviewedAt: null,
  };
}

/** Returns the trips, a date whose review is due and an upcoming date, all relative to `now`. */
export function createDemoPlans(places: Place[], now: Date): RecordChange[] {
  const datePlans = [
    createDatePlan(0, getPlaceByName(places, 'The Cartographer'), subDays(now, 2)),
    createDatePlan(1, getPlaceByName(places, 'Little Sparrow Bistro'), addDays(now, 4)),
  ];
  return [
    ...datePlans.map((plan) => createUpsert('datePlan', plan)),
    ...TRIPS.map((trip, index) => createUpsert('trip', createTrip(trip, index, places, now))),
  ];
}
