import { AxiosError } from 'axios';

import { postLogout } from '../src/api/account';
import { enqueueLink } from '../src/store/importQueue/importQueueThunks';
import { deletePlaces, updatePlace } from '../src/store/places/placeThunks';
import { selectPartner, selectSyncStatus } from '../src/store/session/sessionSelectors';
import {
  countDeviceOnlyRecords,
  deleteAccount,
  eraseDeviceData,
  signOut,
} from '../src/store/session/signOutThunks';
import { startSync } from '../src/store/sync/startSync';
import { createTestStore } from '../src/testing/createTestStore';
import {
  addPlace,
  createDevice,
  createEmail,
  createLinkedDevices,
  createSignedInDevice,
  linkPartners,
  listServerChanges,
  syncInOrder,
  waitUntil,
} from './support/device';
import { connectToRealServer } from './support/servers';

const server = connectToRealServer();
const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

const startBackgroundSync = (device) => stopFunctions.push(device.dispatch(startSync()));
const waitForStatus = (device, status) =>
  waitUntil(() => selectSyncStatus(device.getState()) === status);

describe('signing in and out', () => {
  it('uploads the places saved before the first sign-in', async () => {
    const phone = await createDevice(server);
    const place = addPlace(phone);
    await phone.signIn(createEmail());
    await phone.sync();
    expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
  });

  it('stays signed in after a restart', async () => {
    const { adapters, email } = await createSignedInDevice(server);
    const { getState } = await createTestStore({ adapters });
    expect(getState().session).toMatchObject({ status: 'signedIn', account: { email } });
  });

  it('reports the earlier account when another one signs in', async () => {
    const phone = await createSignedInDevice(server);
    await phone.dispatch(signOut());
    expect((await phone.verifyEmail(createEmail())).otherAccount.email).toBe(phone.email);
  });

  it("adds the phone's synced places to another account", async () => {
    const phone = await createSignedInDevice(server);
    const place = addPlace(phone);
    await phone.sync();
    await phone.dispatch(signOut());
    await phone.signIn(createEmail());
    await phone.sync();
    expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
  });

  it("deletes nothing in the account that the phone's places are added to", async () => {
    const phone = await createSignedInDevice(server);
    const place = addPlace(phone);
    await phone.sync();
    await phone.dispatch(signOut());
    await phone.signIn(createEmail());
    phone.dispatch(deletePlaces([place.id]));
    await phone.dispatch(signOut());
    await phone.signIn(phone.email);
    await phone.sync();
    expect(phone.getPlace(place.id)).toEqual(place);
  });

  it("drops the partner's places at sign-out and receives them again at sign-in", async () => {
    const [owner, partner] = await createLinkedDevices(server);
    const place = addPlace(owner);
    await syncInOrder(owner, partner);
    await partner.dispatch(signOut());
    expect(partner.getPartnerPlace(place.id)).toBeUndefined();
    await partner.signIn(partner.email);
    await partner.sync();
    expect(partner.getPartnerPlace(place.id)).toEqual(place);
  });

  it("drops the partner's places when the phone starts without its token", async () => {
    const [owner, partner] = await createLinkedDevices(server);
    addPlace(owner);
    await syncInOrder(owner, partner);
    await partner.tokenStore.removeToken();
    const { getState } = await createTestStore({ adapters: partner.adapters });
    expect(getState().partner.place.size).toBe(0);
  });

  it('sends the changes of an expired session after signing in again', async () => {
    const phone = await createSignedInDevice(server);
    await postLogout(phone.publicApi, phone.tokenStore.getToken());
    const place = addPlace(phone);
    startBackgroundSync(phone);
    await waitForStatus(phone, 'expired');
    await phone.signIn(phone.email);
    await waitForStatus(phone, 'synced');
    expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
  });

  it('counts the private places and unsent changes that erasing would lose', async () => {
    const phone = await createSignedInDevice(server);
    addPlace(phone);
    addPlace(phone, { isPrivate: true });
    expect(phone.dispatch(countDeviceOnlyRecords())).toEqual({
      privatePlaceCount: 1,
      unsentChangeCount: 1,
    });
  });

  it('counts a queued link as an unsent change', async () => {
    const phone = await createSignedInDevice(server);
    phone.dispatch(enqueueLink('https://maps.app.goo.gl/Queued1', ''));
    expect(phone.dispatch(countDeviceOnlyRecords()).unsentChangeCount).toBe(1);
  });

  it("leaves the account's places on the server when the phone is erased", async () => {
    const phone = await createSignedInDevice(server);
    const place = addPlace(phone);
    await phone.sync();
    await phone.dispatch(eraseDeviceData());
    expect(phone.repositories.records.listStoredRecords()).toEqual([]);
    await phone.signIn(phone.email);
    await phone.sync();
    expect(phone.getPlace(place.id)).toEqual(place);
  });

  it('keeps the places on the phone when the account is deleted', async () => {
    const phone = await createSignedInDevice(server);
    const place = addPlace(phone);
    await phone.dispatch(deleteAccount());
    expect(phone.getState().session).toMatchObject({ status: 'signedOut', account: null });
    expect(phone.getPlace(place.id)).toEqual(place);
  });
});

describe('background sync', () => {
  it('makes no request and opens no socket while signed out', async () => {
    const transport = jest.fn();
    const connectSocket = jest.fn();
    const phone = await createDevice({ ...server, transport, connectSocket });
    startBackgroundSync(phone);
    addPlace(phone);
    await expect(phone.api.get('/geocode')).rejects.toMatchObject({ code: 'signed_out' });
    expect([transport.mock.calls, connectSocket.mock.calls]).toEqual([[], []]);
  });

  it('shows a new place to the partner, and removes it when it becomes private', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    [owner, partner].forEach(startBackgroundSync);
    const place = addPlace(owner);
    await waitUntil(() => partner.getPartnerPlace(place.id));
    owner.dispatch(updatePlace(place.id, { isPrivate: true }));
    await waitUntil(() => !partner.getPartnerPlace(place.id));
    expect(partner.repositories.partner.loadAtlas().place.size).toBe(0);
  });

  it('learns of a new partner without being asked', async () => {
    const [inviter, invitee] = [
      await createSignedInDevice(server),
      await createSignedInDevice(server),
    ];
    startBackgroundSync(inviter);
    await waitForStatus(inviter, 'synced');
    await linkPartners(inviter, invitee);
    await waitUntil(() => selectPartner(inviter.getState()));
    expect(selectPartner(inviter.getState()).email).toBe(invitee.email);
  });

  it('counts offline changes and sends them on reconnect', async () => {
    const phone = await createSignedInDevice(server);
    phone.adapters.connectivity.setOnline(false);
    startBackgroundSync(phone);
    const place = addPlace(phone);
    expect(phone.getState().session.pendingCount).toBe(1);
    phone.adapters.connectivity.setOnline(true);
    await waitForStatus(phone, 'synced');
    expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
  });

  it('retries by itself after the server was unreachable', async () => {
    const phone = await createSignedInDevice(server);
    phone.network.send = () => Promise.reject(new AxiosError('Network Error'));
    const place = addPlace(phone);
    startBackgroundSync(phone);
    await waitForStatus(phone, 'failed');
    phone.network.send = server.transport;
    await waitForStatus(phone, 'synced');
    expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
  });

  it('counts no pushed change as waiting when the pull fails', async () => {
    const phone = await createSignedInDevice(server);
    phone.network.send = (request) =>
      request.url === '/sync/pull'
        ? Promise.reject(new AxiosError('Network Error'))
        : server.transport(request);
    addPlace(phone);
    startBackgroundSync(phone);
    await waitForStatus(phone, 'failed');
    expect(phone.getState().session.pendingCount).toBe(0);
  });

  it('discards a response that arrives after the phone was erased', async () => {
    const [owner, partner] = await createLinkedDevices(server);
    addPlace(owner);
    await owner.sync();
    const erased = new Promise((resolve) => {
      partner.network.send = async (request) => {
        partner.network.send = server.transport;
        const response = await server.transport(request);
        await partner.dispatch(eraseDeviceData());
        setImmediate(resolve);
        return response;
      };
    });
    startBackgroundSync(partner);
    await erased;
    expect(partner.repositories.partner.loadAtlas().place.size).toBe(0);
  });
});
