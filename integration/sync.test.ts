import { AxiosError } from 'axios';

import { selectPreviousNotes } from '../src/store/places/placeSelectors';
import { commitChanges } from '../src/store/atlas/commitChanges';
import { deletePlaces, updatePlace } from '../src/store/places/placeThunks';
import { logVisit } from '../src/store/visits/visitThunks';
import { createUpsert } from '../src/domain/model/records';
import { createPlace } from '../src/testing/factories';
import {
  addPlace,
  createDevicesOfOneAccount,
  createLinkedDevices,
  createSignedInDevice,
  listServerChanges,
  syncInOrder,
} from './support/device';
import { connectToRealServer, startFakeServer } from './support/servers';
import { createTripWithStop } from './support/simulation';

const DAY_MS = 86_400_000;
const server = connectToRealServer();

/** Two devices of one account that both hold one synced place. */
async function createSharedPlace() {
  const [phone, tablet] = await createDevicesOfOneAccount(server);
  const { id: placeId } = addPlace(phone);
  await syncInOrder(phone, tablet);
  return { phone, tablet, placeId };
}

function editLater(device, placeId, fields) {
  device.adapters.clock.setNow(Date.now() + 60_000);
  device.dispatch(updatePlace(placeId, fields));
}

it('keeps overwritten notes under previous notes', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  phone.dispatch(updatePlace(placeId, { notes: 'Written on the phone' }));
  editLater(tablet, placeId, { notes: 'Written on the tablet' });
  await syncInOrder(tablet, phone);
  expect(phone.getPlace(placeId).notes).toBe('Written on the tablet');
  expect(selectPreviousNotes(phone.getState(), placeId)).toMatchObject([
    { notes: 'Written on the phone' },
  ]);
});

it('keeps no previous notes on a device that did not write them', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  for (const notes of ['First', 'Second']) {
    phone.dispatch(updatePlace(placeId, { notes }));
    await syncInOrder(phone, tablet);
  }
  expect(selectPreviousNotes(tablet.getState(), placeId)).toEqual([]);
});

it('syncs a place saved with a clock that is days ahead', async () => {
  const [phone, tablet] = await createDevicesOfOneAccount(server);
  phone.adapters.clock.setNow(Date.now() + 3 * DAY_MS);
  const place = addPlace(phone);
  await syncInOrder(phone, tablet);
  expect(tablet.getPlace(place.id)).toEqual(place);
});

it('lets the later edit win on a device whose clock is days behind', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  phone.adapters.clock.setNow(Date.now() - 3 * DAY_MS);
  await phone.sync();
  tablet.dispatch(updatePlace(placeId, { name: 'Earlier' }));
  phone.adapters.clock.setNow(Date.now() - 3 * DAY_MS + 60_000);
  phone.dispatch(updatePlace(placeId, { name: 'Later' }));
  await syncInOrder(tablet, phone, tablet);
  expect(tablet.getPlace(placeId).name).toBe('Later');
});

it('keeps an edit made while its record is being pushed', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  phone.dispatch(updatePlace(placeId, { name: 'Pushed' }));
  phone.network.send = (request) => {
    phone.network.send = server.transport;
    phone.dispatch(updatePlace(placeId, { name: 'Edited meanwhile' }));
    return server.transport(request);
  };
  await syncInOrder(phone, tablet);
  expect(tablet.getPlace(placeId).name).toBe('Edited meanwhile');
});

it('keeps a change queued when its push fails', async () => {
  const phone = await createSignedInDevice(server);
  addPlace(phone);
  phone.network.send = () => Promise.reject(new AxiosError('Network Error'));
  await expect(phone.sync()).rejects.toMatchObject({ code: 'network' });
  expect(phone.repositories.outbox.countRecords().pendingCount).toBe(1);
});

it('sends the records behind an invalid one', async () => {
  const phone = await createSignedInDevice(server);
  addPlace(phone, { name: ' ' });
  const valid = addPlace(phone);
  await phone.sync();
  expect(await listServerChanges(phone)).toMatchObject([{ id: valid.id }]);
  expect(phone.repositories.outbox.countRecords()).toEqual({ pendingCount: 0, rejectedCount: 1 });
});

it.each([
  ['more than 1,000 changes', 2500, ''],
  ['more than 5 MB', 200, '語'.repeat(10_000)],
])('splits a backlog of %s', async (_description, placeCount, notes) => {
  const [phone, tablet] = await createDevicesOfOneAccount(server);
  phone.dispatch(
    commitChanges(
      Array.from({ length: placeCount }, () => createUpsert('place', createPlace({ notes }))),
    ),
  );
  await syncInOrder(phone, tablet);
  expect(tablet.getState().atlas.place.size).toBe(placeCount);
});

it('never mentions a place that was private from the start', async () => {
  const phone = await createSignedInDevice(server);
  const { id: placeId } = addPlace(phone, { isPrivate: true });
  phone.dispatch(logVisit({ placeId, date: '2027-01-01', note: '' }));
  phone.dispatch(deletePlaces([placeId]));
  await phone.sync();
  expect(await listServerChanges(phone)).toEqual([]);
});

it('leaves no detail of a deleted private place in a trip', async () => {
  const phone = await createSignedInDevice(server);
  const place = addPlace(phone);
  const trip = createTripWithStop(place);
  phone.dispatch(commitChanges([createUpsert('trip', trip)]));
  phone.dispatch(updatePlace(place.id, { isPrivate: true }));
  phone.dispatch(deletePlaces([place.id]));
  expect(phone.getState().atlas.trip.get(trip.id).days[0].stops).toMatchObject([{ venue: null }]);
});

it("makes the other device's copy private, despite its later edit", async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  phone.dispatch(updatePlace(placeId, { isPrivate: true }));
  editLater(tablet, placeId, { notes: 'Stale edit' });
  await syncInOrder(phone, tablet);
  expect(tablet.getPlace(placeId)).toMatchObject({ isPrivate: true, notes: 'Stale edit' });
});

it('restores a place as private when a retraction arrives before Undo', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  const undoChanges = tablet.dispatch(deletePlaces([placeId]));
  phone.dispatch(updatePlace(placeId, { isPrivate: true }));
  await syncInOrder(phone, tablet);
  tablet.dispatch(commitChanges(undoChanges));
  expect(tablet.getPlace(placeId).isPrivate).toBe(true);
});

it('sends the visits of a place again when it becomes public', async () => {
  const { phone, tablet, placeId } = await createSharedPlace();
  phone.dispatch(updatePlace(placeId, { isPrivate: true }));
  const visit = phone.dispatch(logVisit({ placeId, date: '2027-01-01', note: '' }));
  await phone.sync();
  phone.dispatch(updatePlace(placeId, { isPrivate: false }));
  await syncInOrder(phone, tablet);
  expect(tablet.getState().atlas.visit.get(visit.id)).toEqual(visit);
});

it("drops the partner's places after an unlink that happened offline", async () => {
  const [owner, partner] = await createLinkedDevices(server);
  addPlace(owner);
  await syncInOrder(owner, partner);
  await owner.api.delete('/partner');
  await partner.sync();
  expect(partner.repositories.partner.loadAtlas().place.size).toBe(0);
});

it('pushes everything again after the server is restored from a backup', async () => {
  const fakeServer = startFakeServer();
  const phone = await createSignedInDevice(fakeServer);
  const place = addPlace(phone);
  await phone.sync();
  fakeServer.restoreEmptyBackup();
  await phone.sync();
  expect(await listServerChanges(phone)).toMatchObject([{ id: place.id }]);
});

it("drops the partner's places when the restored server has no partnership", async () => {
  const fakeServer = startFakeServer();
  const [owner, partner] = await createLinkedDevices(fakeServer);
  const place = addPlace(owner);
  await syncInOrder(owner, partner);
  await owner.api.delete('/partner');
  fakeServer.restoreEmptyBackup();
  await partner.sync();
  expect(partner.getPartnerPlace(place.id)).toBeUndefined();
});
