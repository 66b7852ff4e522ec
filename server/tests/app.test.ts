import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

test('reports health when the database answers', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('answers an unknown route with the error shape', async () => {
  expect(await server.anonymous.get('/missing')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});
