import { randomUUID } from 'node:crypto';

import { AxiosError } from 'axios';

import { createPlaceFields } from '../../src/domain/model/place';
import { createUpsert } from '../../src/domain/model/records';
import { commitChanges } from '../../src/store/atlas/commitChanges';
import { deletePlaces, savePlace, updatePlace } from '../../src/store/places/placeThunks';
import { rankPlace } from '../../src/store/ranking/rankingThunks';
import { deleteVisit, logVisit } from '../../src/store/visits/visitThunks';
import { createRandom } from './random';
import { createSignedInDevice, linkPartners, syncInOrder } from './device';

const DAY_MS = 86_400_000;
const STEP_COUNT = 250;
const SETTLING_ROUND_COUNT = 4;
const FAULT_PROBABILITY = 0.1;

/** Every text of a place and its visits starts with this marker, so that a leak can be searched for. */
export function getContentMarker(place) {
  return place.name.slice(0, place.name.indexOf(']') + 1);
}

export function listPrivatePlaces(device) {
  return [...device.getState().atlas.place.values()].filter((place) => place.isPrivate);
}

export function createTripWithStop({ id: placeId, name, lat, lon }) {
  const stop = {
    id: randomUUID(),
    kind: 'lunch',
    arrive: '12:30',
    placeId,
    venue: { name, lat, lon },
  };
  return { id: randomUUID(), type: 'day', startDate: '2027-05-08', days: [{ stops: [stop] }] };
}

function createUserActions(random) {
  let counter = 0;
  const createText = (place) => `${getContentMarker(place)} ${(counter += 1)}`;

  function addPlace(device) {
    const fields = {
      name: `[content ${(counter += 1)}]`,
      lat: 10,
      lon: 10,
      category: 'Dining',
      isPrivate: random.isTrue(0.15),
    };
    device.dispatch(savePlace(createPlaceFields(fields)));
  }

  const togglePrivacy = (device, place) =>
    device.dispatch(updatePlace(place.id, { isPrivate: !place.isPrivate }));
  const editNotes = (device, place) =>
    device.dispatch(updatePlace(place.id, { notes: createText(place) }));
  const placeActions = [
    togglePrivacy,
    togglePrivacy,
    editNotes,
    editNotes,
    (device, place) =>
      device.dispatch(
        logVisit({
          placeId: place.id,
          date: '2027-01-01',
          note: createText(place),
          reviewed: false,
        }),
      ),
    (device, place, other) =>
      device.dispatch(
        rankPlace(place, random.getInteger(5), [{ referenceId: other.id, answer: 'better' }]),
      ),
    (device, place) =>
      device.dispatch(commitChanges([createUpsert('trip', createTripWithStop(place))])),
    (device) => {
      const visit = random.pickItem([...device.getState().atlas.visit.values()]);
      if (visit) device.dispatch(deleteVisit(visit));
    },
    (device, place) => {
      const undoChanges = device.dispatch(deletePlaces([place.id]));
      if (random.isTrue(0.5)) device.dispatch(commitChanges(undoChanges));
    },
  ];

  return function runUserAction(device) {
    const places = [...device.getState().atlas.place.values()];
    if (places.length < 2 || random.isTrue(0.08)) addPlace(device);
    else random.pickItem(placeActions)(device, random.pickItem(places), random.pickItem(places));
  };
}

/** Finds what a request reveals about the places that its sender knows to be private. */
function findLeaks(device, request) {
  const changes = JSON.parse(request.data ?? '{}').changes ?? [];
  const dependents = JSON.stringify(
    changes.filter(({ type }) => ['visit', 'comparison', 'rankingEntry'].includes(type)),
  );
  return listPrivatePlaces(device)
    .filter(
      (place) => request.data?.includes(getContentMarker(place)) || dependents.includes(place.id),
    )
    .map((place) => place.name);
}

/**
 * Runs random edits on three devices of one account and a partner's device, over a network that drops,
 * duplicates and delays requests, with clocks that are days off. Then lets them sync undisturbed.
 */
export async function runSimulation(server, seed) {
  const random = createRandom(seed);
  const first = await createSignedInDevice(server);
  const ownDevices = [
    first,
    await createSignedInDevice(server, first.email),
    await createSignedInDevice(server, first.email),
  ];
  const partnerDevice = await createSignedInDevice(server);
  const devices = [...ownDevices, partnerDevice];
  await linkPartners(first, partnerDevice);

  const runUserAction = createUserActions(random);
  const offlineDevices = new Set();
  const delayedRequests = [];
  const leaks = [];
  /** The highest `visibilityVersion` at which a user made each place public or private. */
  const latestChoices = new Map();
  let hasFaults = true;
  const isFault = () => hasFaults && random.isTrue(FAULT_PROBABILITY);

  function act(device) {
    runUserAction(device);
    if (device === partnerDevice) return;
    for (const {
      type,
      id,
      visibilityVersion,
      isPrivate,
    } of device.repositories.records.listStoredRecords()) {
      const precedence = 2 * visibilityVersion + Number(isPrivate);
      if (type === 'place' && precedence >= (latestChoices.get(id)?.precedence ?? 0)) {
        latestChoices.set(id, { precedence, isPrivate });
      }
    }
  }

  for (const device of devices) {
    device.adapters.clock.setNow(Date.now() + (random.getInteger(9) - 4) * DAY_MS);
    device.network.send = async (request) => {
      leaks.push(...findLeaks(device, request));
      if (offlineDevices.has(device) || isFault()) throw new AxiosError('Request dropped');
      if (isFault()) delayedRequests.push(request);
      const response = await server.transport(request);
      if (isFault()) act(device);
      if (isFault()) throw new AxiosError('Response dropped');
      return response;
    };
  }

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = random.pickItem(devices);
    if (random.isTrue(0.6)) act(device);
    else await device.sync().catch(rethrowUnlessDropped);
    if (isFault() && !offlineDevices.delete(device)) offlineDevices.add(device);
    if (isFault() && delayedRequests.length > 0)
      await server.transport(random.pickItem(delayedRequests));
  }

  hasFaults = false;
  offlineDevices.clear();
  for (let round = 0; round < SETTLING_ROUND_COUNT; round += 1) await syncInOrder(...devices);

  const privatePlaceIds = new Set(
    [...latestChoices].filter(([, { isPrivate }]) => isPrivate).map(([id]) => id),
  );
  return { ownDevices, partnerDevice, leaks, privatePlaceIds };
}

function rethrowUnlessDropped(error) {
  if (!error.message.endsWith('dropped')) throw error;
}
