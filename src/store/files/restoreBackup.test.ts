import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { createUpsert } from '../../domain/model/records';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace, createVisit } from '../../testing/factories';
import { createPickedFile, importFile, placeArbitrary } from '../../testing/files';
import { commitChanges } from '../atlas/commitChanges';
import { enqueueLink, resolveQueuedImport } from '../importQueue/importQueueThunks';
import { selectPlaces } from '../places/placeSelectors';
import { deletePlaces, updatePlace } from '../places/placeThunks';
import { shareBackup } from './exportFiles';
import { previewFile } from './previewFile';
import { previewRestore, restoreBackup } from './restoreBackup';

const VERSION_1_BACKUP = readFileSync(
  path.join(__dirname, '../../domain/backup/fixtures/backup-1.0.json'),
  'utf8',
);

async function readBackupText({ dispatch }, text) {
  return (await dispatch(previewFile(createPickedFile('backup.json', text)))).backup;
}

async function createBackup(device) {
  await device.dispatch(shareBackup());
  return readBackupText(device, device.adapters.files.sharedFiles.at(-1).content);
}

function restoreOnDevice({ dispatch }, backup, revivesDeleted = false) {
  dispatch(restoreBackup(backup, { revivesDeleted }));
}

function advanceClock({ adapters: { clock } }, minutes) {
  clock.setNow(new Date(clock.now().getTime() + minutes * 60_000));
}

async function createBackedUpDevice() {
  const place = createPlace();
  const device = await createTestStore({ places: [place] });
  device.dispatch(commitChanges([createUpsert('visit', createVisit({ placeId: place.id }))]));
  const backup = await createBackup(device);
  advanceClock(device, 1);
  return { ...device, place, backup };
}

async function loadDeviceData({ adapters }) {
  const { atlas, importQueue, previousNotes } = (await createTestStore({ adapters })).getState();
  return { atlas, importQueue, previousNotes };
}

test('opens a backup made by version 1.0', async () => {
  const device = await createTestStore();
  restoreOnDevice(device, await readBackupText(device, VERSION_1_BACKUP));

  const { atlas, importQueue, previousNotes } = await loadDeviceData(device);
  const expected = JSON.parse(VERSION_1_BACKUP);
  for (const { type, record } of expected.records)
    expect(atlas[type].get(record.id)).toEqual(record);
  expect([...importQueue.values()]).toEqual(expected.importQueue);
  expect(previousNotes).toMatchObject(expected.previousNotes);
});

test('reproduces the whole atlas on an empty device, and again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(placeArbitrary), fc.nat(3), async (places, deletedCount) => {
      const source = await createTestStore({ places });
      restoreOnDevice(source, await readBackupText(source, VERSION_1_BACKUP));
      const visits = places.map(({ id, notes }) => createVisit({ placeId: id, note: notes }));
      source.dispatch(commitChanges(visits.map((visit) => createUpsert('visit', visit))));
      source.dispatch(deletePlaces(places.slice(0, deletedCount).map(({ id }) => id)));
      source.dispatch(enqueueLink('https://g.co/kgs/b7XwQ2n', places[0]?.name ?? ''));

      const backup = await createBackup(source);
      const target = await createTestStore();
      restoreOnDevice(target, backup);

      expect(await loadDeviceData(target)).toEqual(await loadDeviceData(source));
      expect(target.dispatch(previewRestore(backup))).toMatchObject({
        changes: [],
        revivals: [],
        queuedImports: [],
        previousNotes: [],
      });
    }),
    { seed: 6, numRuns: 25 },
  );
});

test('keeps a record that was edited after the backup', async () => {
  const device = await createBackedUpDevice();
  device.dispatch(updatePlace(device.place.id, { notes: 'Newer' }));
  restoreOnDevice(device, device.backup);
  expect(selectPlaces(device.getState())).toMatchObject([{ notes: 'Newer' }]);
});

test('keeps the time of a restored record, so that newer edits win in sync', async () => {
  const { backup, place } = await createBackedUpDevice();
  const target = await createTestStore();
  advanceClock(target, 60);
  restoreOnDevice(target, backup);
  const { updatedAt } = backup.records.find(({ type }) => type === 'place');
  expect(target.repositories.records.findRecord('place', place.id).updatedAt).toBe(updatedAt);
});

test('leaves deleted records deleted by default', async () => {
  const device = await createBackedUpDevice();
  device.dispatch(deletePlaces([device.place.id]));
  restoreOnDevice(device, device.backup);
  expect(device.getState().atlas).toMatchObject({ place: new Map(), visit: new Map() });
});

test('revives deleted records on request, with a new updatedAt', async () => {
  const device = await createBackedUpDevice();
  device.dispatch(deletePlaces([device.place.id]));
  advanceClock(device, 1);
  const restoreTime = device.adapters.clock.now().getTime();
  restoreOnDevice(device, device.backup, true);
  expect(device.getState().atlas.visit.size).toBe(1);
  expect(
    device.repositories.records.findRecord('place', device.place.id).updatedAt,
  ).toBeGreaterThanOrEqual(restoreTime);
});

test('restores a place as private when the device holds only its retraction', async () => {
  const { backup, place } = await createBackedUpDevice();
  const target = await createTestStore();
  const retraction = { record: null, visibilityVersion: 1, isPrivate: true, hasLocalNotes: false };
  target.repositories.records.saveRecord({
    type: 'place',
    id: place.id,
    updatedAt: 4e12,
    ...retraction,
  });
  restoreOnDevice(target, backup);
  expect(selectPlaces(target.getState())).toEqual([{ ...place, isPrivate: true }]);
  expect(target.repositories.outbox.listPending(0, 10)).toEqual([]);
});

test('keeps a place private when the backup holds a newer public version', async () => {
  const source = await createBackedUpDevice();
  const target = await createTestStore({ places: [{ ...source.place, isPrivate: true }] });
  source.dispatch(updatePlace(source.place.id, { notes: 'Newer' }));
  restoreOnDevice(target, await createBackup(source));
  expect(selectPlaces(target.getState())).toMatchObject([{ notes: 'Newer', isPrivate: true }]);
});

test('applies a retraction from the backup to a newer public record', async () => {
  const source = await createBackedUpDevice();
  source.dispatch(updatePlace(source.place.id, { isPrivate: true }));
  const target = await createTestStore({ places: [source.place] });
  advanceClock(target, 60);
  target.dispatch(updatePlace(source.place.id, { notes: 'Newer' }));
  restoreOnDevice(target, await createBackup(source));
  expect(selectPlaces(target.getState())).toMatchObject([{ notes: 'Newer', isPrivate: true }]);
});

test('does not queue a row that was resolved after the backup', async () => {
  const device = await createTestStore();
  const { batch } = await device.dispatch(importFile('a.csv', 'name\nAlbertina'));
  const backup = await createBackup(device);
  const [{ id, fields }] = batch.queuedImports;
  device.dispatch(resolveQueuedImport(id, { ...fields, lat: 48, lon: 16 }));
  restoreOnDevice(device, backup);
  expect(device.getState().importQueue.size).toBe(0);
});

test.each([
  ['backupTooNew', 'a newer version', VERSION_1_BACKUP.replace('"version":1', '"version":2')],
  ['damaged', 'a truncated file', VERSION_1_BACKUP.slice(0, -100)],
  ['damaged', 'an invalid latitude', VERSION_1_BACKUP.replace('48.2064', '148')],
  ['damaged', 'a missing privacy flag', VERSION_1_BACKUP.replace('"isPrivate":true,', '')],
])('throws %s for %s', async (code, _, text) => {
  await expect(readBackupText(await createTestStore(), text)).rejects.toMatchObject({ code });
});
