import { format } from 'date-fns';

import { fetchNearbyVenues } from '../../api/placeData';
import { getDateCategories, type DateCriteria } from '../../domain/dateIdeas/criteria';
import { getNextStart, getPlanTimes } from '../../domain/dateIdeas/planTimes';
import type { DateIdea, NearbyVenue } from '../../domain/dateIdeas/suggestDateIdeas';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { DatePlan } from '../../domain/model/datePlan';
import type { Place } from '../../domain/model/place';
import { createDeletion, createUpsert, type RecordChange } from '../../domain/model/records';
import { createDraftFromResult } from '../../domain/places/createDraft';
import { commitChanges } from '../atlas/commitChanges';
import { prefetchEvents } from '../events/eventThunks';
import { buildPlace } from '../places/placeThunks';
import type { AppThunk } from '../types';

const VENUE_LIMIT = 40;

export interface DateVenues {
  venues: readonly NearbyVenue[];
  /** False outside the region that the server has venues for. */
  isCovered: boolean;
  isSample: boolean;
}

/** Fetches the most notable venues that suit `criteria` and are not known to be closed then. */
export function fetchDateVenues(
  center: Coordinates,
  criteria: DateCriteria,
  signal: AbortSignal,
): AppThunk<Promise<DateVenues>> {
  return async (_dispatch, _getState, { api, adapters }) => {
    const openAt = format(
      getNextStart(adapters.clock.now(), criteria.timeOfDay),
      "yyyy-MM-dd'T'HH:mm",
    );
    const categories = getDateCategories(criteria);
    const query = {
      lat: center.lat,
      lon: center.lon,
      radiusKm: criteria.radiusKm,
      categories,
      openAt,
      limit: VENUE_LIMIT,
    };
    const { results, isCovered, source } = await fetchNearbyVenues(
      api,
      { ...query, sort: 'notability' },
      signal,
    );
    const venues = results.map((result) => ({
      fields: createDraftFromResult(result),
      closesAt: result.closesAt,
    }));
    return { venues, isCovered, isSample: source?.isSample ?? false };
  };
}

/** Saves a plan for calendar date `date`, and adds its ideas from place data to the wishlist. */
export function planDate(
  ideas: readonly DateIdea[],
  criteria: DateCriteria,
  date: string,
): AppThunk<DatePlan> {
  return (dispatch, _getState, { adapters }) => {
    const newPlaces: Place[] = [];
    const placeIds = ideas.map((idea) => {
      if (idea.reason !== 'placeData') return idea.place.id;
      const place = dispatch(buildPlace(idea.place));
      newPlaces.push(place);
      return place.id;
    });
    const plan = {
      id: adapters.createId(),
      placeIds,
      ...criteria,
      ...getPlanTimes(date, criteria.timeOfDay),
      reviewedAt: null,
    };
    const placeChanges = newPlaces.map((place) => createUpsert('place', place));
    dispatch(commitChanges([...placeChanges, createUpsert('datePlan', plan)]));
    for (const place of newPlaces) void dispatch(prefetchEvents(place));
    return plan;
  };
}

export function moveDatePlan(plan: DatePlan, date: string): AppThunk {
  return commitChanges([
    createUpsert('datePlan', { ...plan, ...getPlanTimes(date, plan.timeOfDay) }),
  ]);
}

/** Commit the returned changes to undo the cancellation. */
export function cancelDatePlan(plan: DatePlan): AppThunk<RecordChange[]> {
  return (dispatch) => {
    dispatch(commitChanges([createDeletion('datePlan', plan.id)]));
    return [createUpsert('datePlan', plan)];
  };
}

/** Ends the review without a visit. Commit the returned changes to undo it. */
export function dismissReview(plan: DatePlan): AppThunk<RecordChange[]> {
  return (dispatch, _getState, { adapters }) => {
    dispatch(
      commitChanges([
        createUpsert('datePlan', { ...plan, reviewedAt: adapters.clock.now().toISOString() }),
      ]),
    );
    return [createUpsert('datePlan', plan)];
  };
}
