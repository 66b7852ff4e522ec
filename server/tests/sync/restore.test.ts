import { beforeEach, expect, test } from 'vitest';
import { rotateSyncEpoch } from '../../src/services/sync/epoch.js';
import { createPlaceChange, createRetraction } from '../support/changes.js';
import { createPair, pullPage, pushChanges } from '../support/syncClient.js';
import { startTestServer, type TestUser } from '../support/testServer.js';

const server = await startTestServer();
const sharedPlace = createPlaceChange();
const retractedPlace = createPlaceChange();
let owner: TestUser;
let partner: TestUser;

beforeEach(async () => {
  ({ owner, partner } = await createPair(server));
  await pushChanges(owner, [sharedPlace, retractedPlace]);
  await rotateSyncEpoch(server.db);
});

test("withholds the owner's places from the partner until the owner has synced", async () => {
  await pushChanges(owner, [sharedPlace]);
  expect(await pullPage(partner)).toMatchObject({ partnerChanges: [], hasMore: false });
});

test('shares again, with the retractions, once the owner has pushed and pulled', async () => {
  const { cursor } = await pullPage(partner);
  const retraction = createRetraction(retractedPlace.id);
  await pushChanges(owner, [sharedPlace, retraction]);
  await pullPage(owner);
  expect((await pullPage(partner, cursor)).partnerChanges).toEqual([sharedPlace, retraction]);
});
