import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sessions, signInCodes } from '../../src/db/schema/accounts.js';
import { createHttpClient } from '../support/httpClient.js';
import { REFUSED_DOMAIN, startSmtpServer } from '../support/smtpServer.js';
import { createPlaceChange } from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const smtp = await startSmtpServer();
const server = await startTestServer({}, { SMTP_URL: smtp.url, TRUSTED_PROXY_COUNT: '1' });

const createEmail = () => `${randomUUID()}@example.com`;
let ipAddressCount = 0;

function requestCode(email: string, forwardedFor = `198.51.100.${++ipAddressCount}`) {
  return server.anonymous.post('/auth/request', { email }, { 'X-Forwarded-For': forwardedFor });
}

function verifyCode(email: string, code = smtp.getCode(email)) {
  return server.anonymous.post('/auth/verify', { email, code });
}

async function createEmailWithCode() {
  const email = createEmail();
  await requestCode(email);
  return email;
}

async function collectStatuses(
  count: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
}

describe('codes', () => {
  test('exchanges a code mailed over SMTP for a working token', async () => {
    const email = await createEmailWithCode();
    const { body } = await verifyCode(email);
    expect(smtp.getMessage(email)).toContain('From: Pinfolio <sign-in@example.com>');
    expect(body.user).toMatchObject({ email, partnerId: null });
    expect((await createHttpClient(server.url, body.token).get('/account')).body).toEqual(
      body.user,
    );
  });

  test('treats addresses that differ in case as one account', async () => {
    const user = await server.createUser();
    await requestCode(` ${user.email.toUpperCase()} `);
    const { body } = await verifyCode(user.email.toUpperCase(), smtp.getCode(user.email));
    expect(body.user.id).toBe(user.id);
  });

  test('refuses the code of another address', async () => {
    const [email, otherEmail] = [createEmail(), await createEmailWithCode()];
    expect(await verifyCode(email, smtp.getCode(otherEmail))).toMatchObject({
      status: 401,
      body: { error: { code: 'invalid_code' } },
    });
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const email = await createEmailWithCode();
    expect(await collectStatuses(4, () => verifyCode(email))).toEqual([200, 401, 401, 401]);
  });

  test('gives a code a lifetime of 10 minutes', async () => {
    const email = await createEmailWithCode();
    const [row] = await server.db.select().from(signInCodes).where(eq(signInCodes.email, email));
    expect(Math.ceil((row!.expiresAt.getTime() - Date.now()) / 60_000)).toBe(10);
  });

  test('refuses an expired code', async () => {
    const email = await createEmailWithCode();
    await server.db
      .update(signInCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(signInCodes.email, email));
    expect((await verifyCode(email)).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts, answers the right code with %i',
    async (attemptCount, expectedStatus) => {
      const email = await createEmailWithCode();
      await collectStatuses(attemptCount, () => verifyCode(email, 'wrong'));
      expect((await verifyCode(email)).status).toBe(expectedStatus);
    },
  );

  test('answers 503 when the SMTP server refuses the message', async () => {
    expect(await requestCode(`user@${REFUSED_DOMAIN}`)).toMatchObject({
      status: 503,
      body: { error: { code: 'mail_unavailable' } },
    });
  });

  test('refuses an address that holds a mail header', async () => {
    expect((await requestCode('user@example.com\r\nBcc: other@example.com')).status).toBe(400);
  });
});

describe('limits', () => {
  test('sends 5 codes an hour to one address', async () => {
    const email = createEmail();
    expect(await collectStatuses(6, () => requestCode(email))).toEqual([
      ...Array(5).fill(204),
      429,
    ]);
  });

  test('sends 30 codes an hour to one IP address, whatever it prepends to X-Forwarded-For', async () => {
    const statuses = await collectStatuses(31, (index) =>
      requestCode(createEmail(), `192.0.2.${index}, 203.0.113.1`),
    );
    expect(statuses).toEqual([...Array(30).fill(204), 429]);
  });

  test('counts an IPv6 /64 as one address', async () => {
    const statuses = await collectStatuses(31, (index) =>
      requestCode(createEmail(), `2001:db8::${index}`),
    );
    expect(statuses.at(-1)).toBe(429);
  });

  test('refuses a right code after 20 failures in a day, and says when to retry', async () => {
    const email = createEmail();
    await collectStatuses(20, () => verifyCode(email, 'wrong'));
    await requestCode(email);
    const { body, headers } = await verifyCode(email);
    expect(body.error.code).toBe('too_many_failures');
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(80_000);
  });
});

describe('secrets', () => {
  test('stores neither the code nor the token', async () => {
    const email = await createEmailWithCode();
    const [codeRow] = await server.db
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    const { body } = await verifyCode(email);
    expect(Object.values(codeRow!)).not.toContain(smtp.getCode(email));
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(body.token);
  });

  test('logs no code, token, address, query string or place content', async () => {
    const email = await createEmailWithCode();
    const { token } = (await verifyCode(email)).body;
    const client = createHttpClient(server.url, token);
    await requestCode(`confidential@${REFUSED_DOMAIN}`);
    await client.get('/sync/pull?since=confidential');
    await client.get('/confidential');
    await server.db.execute("alter table records add check (data not like '%confidential%')");
    const failedPush = await client.post('/sync/push', {
      changes: [createPlaceChange({ notes: 'confidential' })],
    });

    const log = server.logLines.join('');
    expect(failedPush.status).toBe(500);
    expect(log).toContain('Request failed');
    expect(log).not.toMatch(
      new RegExp(`confidential|example\\.com|${token}|\\b${smtp.getCode(email)}\\b`),
    );
  });
});
