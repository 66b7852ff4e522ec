import { randomUUID } from 'node:crypto';

import { pullChanges, pushChanges } from '../src/api/sync';
import { postLogout, postSignInCode, postSignInRequest } from '../src/api/account';
import { createPlaceFields } from '../src/domain/model/place';
import {
  createDevice,
  createEmail,
  createLinkedDevices,
  createSignedInDevice,
  listServerChanges,
} from './support/device';
import { SERVERS } from './support/servers';

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T11:00:00.000Z';

function createPlaceChange({ name = 'Noodle Room', ...fields } = {}) {
  const data = { ...createPlaceFields({ name, lat: 38.9, lon: -77 }), isPrivate: undefined };
  return {
    type: 'place',
    id: randomUUID(),
    updatedAt: EARLIER,
    deleted: false,
    visibilityVersion: 0,
    data,
    ...fields,
  };
}

function createVisitChange(placeId) {
  const data = { placeId, date: '2026-01-01', note: '', reviewed: false };
  return { type: 'visit', id: randomUUID(), updatedAt: EARLIER, deleted: false, data };
}

function createRetraction(id) {
  return { type: 'place', id, updatedAt: EARLIER, visibilityVersion: 1, retracted: true };
}

const push = (device, ...changes) => pushChanges(device.api, { changes });

describe.each(SERVERS)('the %s server', (_name, createServer) => {
  let server;
  let device;
  const sockets = [];

  beforeEach(async () => {
    server = createServer();
    device = await createSignedInDevice(server);
  });
  afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

  /** Connects a socket and returns a promise, wrapped in an object, of its next `event`. */
  async function listenForEvent({ tokenStore }, event) {
    const socket = server.connectSocket(server.baseUrl, tokenStore.getToken());
    sockets.push(socket);
    await new Promise((resolve) => socket.on('connect', resolve));
    return { payload: new Promise((resolve) => socket.on(event, resolve)) };
  }

  it('refuses a wrong sign-in code', async () => {
    const { publicApi } = await createDevice(server);
    const email = createEmail();
    await postSignInRequest(publicApi, email);
    await expect(postSignInCode(publicApi, email, 'wrong')).rejects.toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  it('refuses a token after logout', async () => {
    await postLogout(device.publicApi, device.tokenStore.getToken());
    await expect(pullChanges(device.api, {})).rejects.toMatchObject({ status: 401 });
  });

  it('returns a pushed change in the first pull', async () => {
    const change = createPlaceChange();
    await push(device, change);
    expect(await listServerChanges(device)).toEqual([change]);
  });

  it('returns nothing new after a repeated push', async () => {
    const change = createPlaceChange();
    await push(device, change);
    const { cursor } = await pullChanges(device.api, {});
    await push(device, change);
    expect((await pullChanges(device.api, { since: cursor })).changes).toEqual([]);
  });

  it('answers an older change with the stored version', async () => {
    const newer = createPlaceChange({ name: 'Newer', updatedAt: LATER });
    await push(device, newer);
    const { superseded } = await push(device, createPlaceChange({ id: newer.id }));
    expect(superseded).toEqual([newer]);
  });

  it('breaks a tie in the same way in either order', async () => {
    const other = await createSignedInDevice(server);
    const first = createPlaceChange({ name: 'First' });
    const second = createPlaceChange({ name: 'Second', id: first.id });
    for (const change of [first, second]) await push(device, change);
    for (const change of [second, first]) await push(other, change);
    expect(await listServerChanges(device)).toEqual(await listServerChanges(other));
  });

  it('rejects an invalid change and stores the others', async () => {
    const [invalid, valid] = [createPlaceChange({ name: ' ' }), createPlaceChange()];
    const { rejected } = await push(device, invalid, valid);
    expect(rejected).toMatchObject([{ id: invalid.id, reason: 'invalid' }]);
    expect(await listServerChanges(device)).toEqual([valid]);
  });

  it('rejects a time more than 5 minutes ahead', async () => {
    const updatedAt = new Date(Date.now() + 6 * 60_000).toISOString();
    const { rejected } = await push(device, createPlaceChange({ updatedAt }));
    expect(rejected).toMatchObject([{ reason: 'future_timestamp' }]);
  });

  it('advances a current cursor past the push', async () => {
    const { cursor } = await pullChanges(device.api, {});
    const response = await pushChanges(device.api, { changes: [createPlaceChange()], cursor });
    expect((await pullChanges(device.api, { since: response.cursor })).changes).toEqual([]);
  });

  it('does not advance a cursor that has missed a change', async () => {
    const { cursor } = await pullChanges(device.api, {});
    await push(device, createPlaceChange());
    const response = await pushChanges(device.api, { changes: [createPlaceChange()], cursor });
    expect(response.cursor).toBeUndefined();
  });

  it('keeps only the retraction of a place that had a visit', async () => {
    const place = createPlaceChange();
    await push(device, place, createVisitChange(place.id));
    await push(device, createRetraction(place.id));
    expect(await listServerChanges(device)).toEqual([createRetraction(place.id)]);
  });

  it('prefers a retraction to a later edit that has not seen it', async () => {
    const staleEdit = createPlaceChange({ updatedAt: LATER });
    await push(device, createRetraction(staleEdit.id));
    expect((await push(device, staleEdit)).superseded).toEqual([createRetraction(staleEdit.id)]);
  });

  it('rejects a visit to a retracted place', async () => {
    const placeId = randomUUID();
    const { rejected } = await push(device, createVisitChange(placeId), createRetraction(placeId));
    expect(rejected).toMatchObject([{ type: 'visit', reason: 'private_place' }]);
  });

  it('refuses an invite to an unregistered address', async () => {
    await expect(
      device.api.post('/partner/invite', { email: createEmail() }),
    ).rejects.toMatchObject({ status: 404, code: 'email_not_registered' });
  });

  it('gives the partner places but no visits', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    const place = createPlaceChange();
    await push(owner, place, createVisitChange(place.id));
    expect((await pullChanges(partner.api, {})).partnerChanges).toEqual([place]);
  });

  it("sends the partner's records again on restartPartner", async () => {
    const [owner, partner] = await createLinkedDevices(server);
    const place = createPlaceChange();
    await push(owner, place);
    const { cursor } = await pullChanges(partner.api, {});
    expect(
      (await pullChanges(partner.api, { since: cursor, restartPartner: 'true' })).partnerChanges,
    ).toEqual([place]);
  });

  it('gives a former partner nothing', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    await push(owner, createPlaceChange());
    await owner.api.delete('/partner');
    expect(await pullChanges(partner.api, {})).toMatchObject({
      partnerChanges: [],
      partnershipId: null,
    });
  });

  it('emits place:upsert to the partner', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    const event = await listenForEvent(partner, 'place:upsert');
    const place = createPlaceChange();
    await push(owner, place);
    expect(await event.payload).toEqual(place);
  });

  it('emits place:remove to the partner for a retraction', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    const place = createPlaceChange();
    await push(owner, place);
    const event = await listenForEvent(partner, 'place:remove');
    await push(owner, createRetraction(place.id));
    expect(await event.payload).toEqual({ id: place.id });
  });
});
