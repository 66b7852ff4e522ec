import { expect, test } from 'vitest';
import { createDevApp } from '../../dev/app.js';
import { createPrintingMailer } from '../../dev/mailer.js';
import { createTestLogins, TRAVELLER_EMAIL } from '../../dev/testLogins.js';
import { createHttpClient } from '../support/httpClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { pullPage } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const mailer = createPrintingMailer();
const server = await startTestServer({ mailer });
const app = createDevApp(server.dependencies, mailer, () => true);

function requestFrom(remoteAddress: string, path: string, headers = {}) {
  return app.request(path, { headers }, { incoming: { socket: { remoteAddress } } });
}

test('links the test logins and seeds the partner once', async () => {
  await createTestLogins(server.dependencies);
  await createTestLogins(server.dependencies);
  await server.anonymous.post('/auth/request', { email: TRAVELLER_EMAIL });
  const codeResponse = await requestFrom('127.0.0.1', `/dev/sign-in-code?email=${TRAVELLER_EMAIL}`);
  const { body } = await server.anonymous.post('/auth/verify', {
    email: TRAVELLER_EMAIL,
    ...((await codeResponse.json()) as object),
  });
  const { partnerChanges } = await pullPage(createHttpClient(server.url, body.token));
  expect(partnerChanges.filter(({ type }: { type: string }) => type === 'place')).toHaveLength(12);
});

test('gives no code to a client outside loopback', async () => {
  expect((await requestFrom('192.0.2.1', '/dev/sign-in-code')).status).toBe(403);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', null],
])('answers the origin %s with the CORS origin %s', async (origin, expectedOrigin) => {
  const response = await requestFrom('127.0.0.1', '/health', { Origin: origin });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});

test('says what to set when PostgreSQL is unreachable', async () => {
  const DATABASE_URL = `postgres://localhost/pinfolio?host=${server.config.DATA_DIRECTORY}`;
  await expect(startServerProcess({ DATABASE_URL }, 'dev/main.ts')).rejects.toThrow(
    'set DATABASE_URL',
  );
});
