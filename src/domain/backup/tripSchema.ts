import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import {
  STOP_KINDS,
  TRIP_TYPES,
  type DayRoute,
  type Stop,
  type StopVenue,
  type Trip,
  type TripDay,
} from '../model/trip';
import {
  calendarDate,
  category,
  coordinates,
  id,
  instant,
  optionalText,
  text,
} from './valueSchemas';

const minutes = number().min(0).required();
const position = object(coordinates).required();
const waypoint = position.shape({ name: text });

const venueSchema: ObjectSchema<StopVenue> = waypoint.shape({
  category,
  externalId: optionalText,
  city: text,
  verified: boolean().required(),
  openInterval: object({ from: instant, until: instant.nullable() }).nullable().defined(),
});

const stopSchema: ObjectSchema<Stop> = object({
  id,
  kind: string().oneOf(STOP_KINDS).required(),
  arrive: text,
  stayMinutes: minutes,
  driveMinutes: minutes,
  isDriveRouted: boolean(),
  placeId: optionalText,
  venue: venueSchema.nullable().defined(),
});

const routeSchema: ObjectSchema<DayRoute> = object({
  polyline: text,
  distanceKm: number().required(),
  slotPositions: object({
    coffee: position,
    lunch: position,
    sight: position,
    dinner: position,
  }).required(),
});

const daySchema: ObjectSchema<TripDay> = object({
  index: number().required(),
  date: calendarDate,
  timezone: text,
  legStart: text,
  legEnd: text,
  start: waypoint.nullable(),
  end: waypoint.nullable(),
  route: routeSchema.nullable().defined(),
  driveMinutes: minutes,
  stops: array(stopSchema.required()).required(),
  finalDrive: object({ minutes, isRouted: boolean().required() }).nullable().defined(),
});

export const tripSchema: ObjectSchema<Trip> = object({
  id,
  type: string().oneOf(TRIP_TYPES).required(),
  origin: waypoint,
  destination: waypoint.nullable(),
  startDate: calendarDate,
  days: array(daySchema.required()).required(),
  source: object({ name: text, date: text }).nullable().defined(),
});
