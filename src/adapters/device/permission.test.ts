import { createPermission } from './permission';

function createPermissionWith(response) {
  const getResponse = async () => response;
  return createPermission(getResponse, getResponse);
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the response %j reads as %s', async (response, expectedStatus) => {
  expect(await createPermissionWith(response).getPermission()).toBe(expectedStatus);
});

test('a refused prompt is denied although Android would prompt again', async () => {
  const permission = createPermissionWith({ granted: false, canAskAgain: true });
  expect(await permission.requestPermission()).toBe('denied');
});
