import { createManualTrip } from '../../domain/trips/editing/createManualTrip';
import { createPlaceVenue } from '../../domain/trips/stops';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { updatePlace } from '../places/placeThunks';
import { selectGroupedTrips, selectTrip } from './tripSelectors';
import { addPlaceToDay, saveTrip, saveVenueToAtlas } from './tripThunks';

function createWeekend(id, startDate = '2027-05-08') {
  const origin = { name: 'Washington', lat: 38.9, lon: -77.04 };
  return createManualTrip({ type: 'weekend', origin, destination: null, startDate }, id);
}

test('a trip is saved without the venue of a place that became private during editing', async () => {
  const place = createPlace();
  const { dispatch, getState } = await createTestStore({ places: [place] });
  const draft = dispatch(addPlaceToDay(createWeekend('trip'), 0, place));
  dispatch(updatePlace(place.id, { isPrivate: true }));

  dispatch(saveTrip(draft));

  expect(selectTrip(getState(), 'trip').days[0].stops).toMatchObject([
    { placeId: place.id, venue: null },
  ]);
});

test('saving a venue twice adds one wishlist place, with its country', async () => {
  const { dispatch, getState } = await createTestStore();
  const venue = createPlaceVenue(createPlace());

  dispatch(saveVenueToAtlas(venue));
  dispatch(saveVenueToAtlas(venue));

  expect([...getState().atlas.place.values()]).toMatchObject([
    { status: 'wishlist', countryCode: 'US' },
  ]);
});

test('a trip is upcoming until its last day has passed', async () => {
  const { dispatch, getState } = await createTestStore();
  const startDates = { later: '2027-06-05', underway: '2027-05-08', ended: '2027-05-07' };
  for (const [id, date] of Object.entries(startDates)) dispatch(saveTrip(createWeekend(id, date)));

  expect(selectGroupedTrips(getState(), '2027-05-09')).toMatchObject({
    upcoming: [{ id: 'underway' }, { id: 'later' }],
    past: [{ id: 'ended' }],
  });
});
