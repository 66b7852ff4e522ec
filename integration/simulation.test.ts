import { createAtlasState } from '../src/store/atlas/atlasReducer';
import { redactPrivateStops } from '../src/sync/wireFormat';
import { listServerChanges } from './support/device';
import { connectToRealServer, startFakeServer } from './support/servers';
import { getContentMarker, listPrivatePlaces, runSimulation } from './support/simulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const RUNS = Array.from({ length: SEED_COUNT }, (_, index) => [
  [index + 1, 'real', connectToRealServer],
  [index + 1001, 'fake', startFakeServer],
]).flat();

/** A device's records without what depends on a private place, which may differ between devices. */
function getPublicAtlas(device, privatePlaceIds) {
  const { place, rankingEntry, visit, comparison, trip } = device.getState().atlas;
  const omitPrivate = (records, getPlaceIds) =>
    Object.fromEntries(
      [...records].filter(
        ([, record]) => !getPlaceIds(record).some((id) => privatePlaceIds.has(id)),
      ),
    );
  return {
    place: omitPrivate(place, ({ id }) => [id]),
    rankingEntry: omitPrivate(rankingEntry, ({ id }) => [id]),
    visit: omitPrivate(visit, ({ placeId }) => [placeId]),
    comparison: omitPrivate(comparison, ({ winnerId, loserId }) => [winnerId, loserId]),
    // A stop that was ever private is resolved through its place, so only `placeId` has to agree.
    trip: Object.fromEntries(
      [...trip].map(([id, record]) => [id, redactPrivateStops(record, () => true)]),
    ),
  };
}

describe.each(RUNS)('simulation with seed %i on the %s server', (seed, _name, createServer) => {
  let result;
  let privateMarkers;

  beforeAll(async () => {
    result = await runSimulation(createServer(), seed);
    privateMarkers = result.ownDevices.flatMap(listPrivatePlaces).map(getContentMarker);
  });

  it('leaves the three devices with the same public records', () => {
    const [first, ...others] = result.ownDevices.map((device) =>
      getPublicAtlas(device, result.privatePlaceIds),
    );
    expect(others).toEqual([first, first]);
  });

  it('leaves nothing unsent or rejected', () => {
    for (const { repositories } of [...result.ownDevices, result.partnerDevice]) {
      expect(repositories.outbox.countRecords()).toEqual({ pendingCount: 0, rejectedCount: 0 });
    }
  });

  it('gives the partner exactly the public places and their ranking entries', () => {
    const { place, rankingEntry } = getPublicAtlas(result.ownDevices[0], result.privatePlaceIds);
    const { partner } = result.partnerDevice.getState();
    expect([Object.fromEntries(partner.place), Object.fromEntries(partner.rankingEntry)]).toEqual([
      place,
      rankingEntry,
    ]);
  });

  it('sends no private content from a device that knows it is private', () => {
    expect(result.leaks).toEqual([]);
  });

  it('leaves no private content on the server', async () => {
    const serverText = JSON.stringify(await listServerChanges(result.ownDevices[0]));
    expect(privateMarkers.filter((marker) => serverText.includes(marker))).toEqual([]);
  });

  it('keeps a retracted place private on every device, despite stale edits', () => {
    const places = result.ownDevices.flatMap((device) => [
      ...device.getState().atlas.place.values(),
    ]);
    expect(result.privatePlaceIds.size).toBeGreaterThan(0);
    expect(
      places.filter((place) => place.isPrivate !== result.privatePlaceIds.has(place.id)),
    ).toEqual([]);
  });

  it('keeps the store equal to the database', () => {
    for (const { repositories, getState } of result.ownDevices) {
      expect(getState().atlas).toEqual(createAtlasState(repositories.records.loadAtlas()));
    }
  });
});
