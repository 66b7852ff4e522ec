import { createUpsert } from '../domain/model/records';
import { createTestStore } from '../testing/createTestStore';
import { createPlace } from '../testing/factories';
import { selectPartnerPlaces, selectPlaces } from './places/placeSelectors';

const ACCOUNT = { id: 'user-1', email: 'a@example.com', displayName: 'A' };
const PARTNERSHIP = {
  partner: { id: 'user-2', email: 'b@example.com', displayName: 'B' },
  incomingInvites: [],
  outgoingInvite: null,
};

async function createLinkedDevice(places = []) {
  const { adapters, repositories, tokenStore } = await createTestStore({ places });
  repositories.syncState.updateState({ account: ACCOUNT, partnership: PARTNERSHIP });
  repositories.partner.applyChange(createUpsert('place', createPlace()));
  await tokenStore.saveToken('token');
  return { adapters, tokenStore };
}

it('opens the atlas when the secure store cannot be read', async () => {
  const place = createPlace();
  const { adapters } = await createLinkedDevice([place]);
  jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  const { getState } = await createTestStore({ adapters });
  expect(selectPlaces(getState())).toEqual([place]);
});

it('signs out and drops the partner’s places when the token is gone', async () => {
  const { adapters, tokenStore } = await createLinkedDevice();
  await tokenStore.removeToken();

  const { getState } = await createTestStore({ adapters });
  expect(getState().session.status).toBe('signedOut');
  expect(selectPartnerPlaces(getState())).toEqual([]);
});
