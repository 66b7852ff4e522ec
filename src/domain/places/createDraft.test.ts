import { createPlace } from '../../testing/factories';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../model/place';
import { createDraftFromResult } from './createDraft';

test('cuts the name and the address of a result to the limits of a place', () => {
  const draft = createDraftFromResult(
    createPlace({ name: 'a'.repeat(255), address: 'b'.repeat(900) }),
  );
  expect(draft.name).toHaveLength(MAX_NAME_LENGTH);
  expect(draft.address).toHaveLength(MAX_ADDRESS_LENGTH);
});
