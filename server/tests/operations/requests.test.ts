import { expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const PUBLIC_PATHS = ['/health', '/auth/request', '/auth/verify'];
const ERROR_BODY = { error: { code: expect.any(String), message: expect.any(String) } };

const { paths = {} } = createApp(server.dependencies).getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: '', version: '' },
});
const operations = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, operation]) => ({
    path,
    method: method.toUpperCase(),
    hasBody: 'requestBody' in operation,
  })),
);

test('reports health when the database answers', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test.each(['/missing', '/dev/sign-in-code', '/dev/ready'])('answers %s with 404', async (path) => {
  expect(await server.anonymous.get(path)).toMatchObject({ status: 404, body: ERROR_BODY });
});

test.each(operations.filter(({ path }) => !PUBLIC_PATHS.includes(path)))(
  '$method $path needs a session',
  async ({ method, path }) => {
    const response = await fetch(server.url + path, {
      method,
      headers: { Authorization: 'Bearer unknown' },
    });
    expect([response.status, await response.json()]).toEqual([401, ERROR_BODY]);
  },
);

test.each(operations.filter(({ hasBody }) => hasBody))(
  '$method $path answers malformed bodies with a 4xx error',
  async ({ method, path }) => {
    const { token } = await server.createUser();
    const wrongTypes = '{"email":1,"code":[],"changes":{},"inviteId":"\\u0000","displayName":null}';
    for (const contentType of ['application/json', 'text/plain']) {
      for (const body of ['', '{', 'null', '[]', '{}', '\u0000', wrongTypes]) {
        const headers = { Authorization: `Bearer ${token}`, 'Content-Type': contentType };
        const response = await fetch(server.url + path, { method, headers, body });
        expect([400, 415]).toContain(response.status);
        expect(await response.json()).toEqual(ERROR_BODY);
      }
    }
  },
);
