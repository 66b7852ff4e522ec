import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { createHeadlessAdapters } from '../../dev/fakes/createHeadlessAdapters';
import { pullChanges } from '../../src/api/sync';
import {
  completeSignIn,
  requestSignInCode,
  verifySignInCode,
} from '../../src/store/session/signInThunks';
import { createPlaceFields } from '../../src/domain/model/place';
import { savePlace } from '../../src/store/places/placeThunks';
import { runSync } from '../../src/store/sync/runSync';
import { createTestStore } from '../../src/testing/createTestStore';

const WAIT_TIMEOUT_MS = 20_000;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A phone: the real store, database and sync code. `network.send` can be replaced to inject faults. */
export async function createDevice(server) {
  const network = { send: server.transport };
  const adapters = {
    ...createHeadlessAdapters(),
    apiBaseUrl: server.baseUrl,
    apiTransport: (request) => network.send(request),
    connectSocket: server.connectSocket,
  };
  const app = await createTestStore({ adapters });

  async function verifyEmail(email) {
    await app.dispatch(requestSignInCode(email));
    return app.dispatch(verifySignInCode(email, await server.getSignInCode(email)));
  }

  return {
    ...app,
    network,
    verifyEmail,
    signIn: async (email) => app.dispatch(completeSignIn(await verifyEmail(email))),
    sync: () => app.dispatch(runSync(new AbortController().signal)),
    getPlace: (placeId) => app.getState().atlas.place.get(placeId),
    getPartnerPlace: (placeId) => app.getState().partner.place.get(placeId),
  };
}

export async function createSignedInDevice(server, email = createEmail()) {
  const device = await createDevice(server);
  await device.signIn(email);
  return { ...device, email };
}

export async function createDevicesOfOneAccount(server) {
  const first = await createSignedInDevice(server);
  return [first, await createSignedInDevice(server, first.email)];
}

export async function linkPartners(inviter, invitee) {
  await inviter.api.post('/partner/invite', { email: invitee.email });
  const { data } = await invitee.api.get('/partner');
  await invitee.api.post('/partner/respond', {
    inviteId: data.incomingInvites[0].id,
    isAccepted: true,
  });
}

export async function createLinkedDevices(server) {
  const devices = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await linkPartners(...devices);
  return devices;
}

/** Every row that the server holds for the device's account. */
export async function listServerChanges({ api }) {
  const changes = [];
  let page;
  do {
    page = await pullChanges(api, { since: page?.cursor });
    changes.push(...page.changes);
  } while (page.hasMore);
  return changes;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

export async function waitUntil(condition) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
    await delay(5);
  }
}

export function addPlace(device, fields = {}) {
  return device.dispatch(
    savePlace(createPlaceFields({ name: 'Noodle Room', lat: 38.9, lon: -77, ...fields })),
  );
}
