import { createUpsert } from '../../domain/model/records';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { partnerRecordsChanged } from '../atlas/atlasReducer';
import { selectPinnedPlaces, selectStartRegion } from './mapSelectors';
import { mapMoved } from './mapSlice';

describe('selectStartRegion', () => {
  const places = [
    createPlace({ city: 'Kyoto', lat: 35, lon: 135 }),
    createPlace({ city: 'Lyon', lat: 45.75, lon: 4.5 }),
    createPlace({ city: 'Lyon', lat: 45.75, lon: 4.5 }),
  ];

  it('starts at the city with the most places', async () => {
    const { getState } = await createTestStore({ places });
    expect(selectStartRegion(getState())).toMatchObject({ lat: 45.75, lon: 4.5 });
  });

  it('prefers the region last viewed', async () => {
    const region = { lat: 1, lon: 2, latDelta: 3, lonDelta: 4 };
    const { dispatch, getState } = await createTestStore({ places });
    dispatch(mapMoved(region));
    expect(selectStartRegion(getState())).toEqual(region);
  });
});

describe('selectPinnedPlaces', () => {
  it('omits a partner place at the coordinates of an own place', async () => {
    const ownPlace = createPlace();
    const distinctPlace = createPlace({ lon: 10 });
    const { dispatch, getState } = await createTestStore({ places: [ownPlace] });
    dispatch(
      partnerRecordsChanged([
        createUpsert('place', createPlace()),
        createUpsert('place', distinctPlace),
      ]),
    );
    expect(selectPinnedPlaces(getState())).toEqual([ownPlace, distinctPlace]);
  });
});
