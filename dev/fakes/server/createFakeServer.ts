import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { PullQuery, PushRequest } from '../../../src/api/sync';
import {
  deleteUser,
  getPartnership,
  issueCode,
  respondToInvite,
  revokeSession,
  sendInvite,
  unlinkPartner,
  verifyCode,
} from './fakeAccountRoutes';
import { createFakeRecordStore } from './fakeRecordStore';
import { FakeHttpError, type FakeServerState } from './fakeServerState';
import { createFakeSocketHub } from './fakeSocketHub';
import { handlePull, handlePush } from './fakeSyncRoutes';

/** The fields of all request bodies; each route reads its own. */
type RequestBody = PushRequest & {
  email: string;
  code: string;
  inviteId: string;
  isAccepted: boolean;
};

function routeRequest(
  state: FakeServerState,
  request: InternalAxiosRequestConfig<string>,
): unknown {
  const route = `${request.method?.toUpperCase()} ${request.url}`;
  const body = JSON.parse(request.data ?? '{}') as RequestBody;
  if (route === 'POST /auth/request') return issueCode(state, body.email.toLowerCase());
  if (route === 'POST /auth/verify') return verifyCode(state, body.email.toLowerCase(), body.code);

  const token = String(request.headers.get('Authorization')).replace('Bearer ', '');
  const user = state.usersByToken.get(token);
  if (!user) throw new FakeHttpError(401, 'unauthorized');

  switch (route) {
    case 'POST /auth/logout':
      return revokeSession(state, token);
    case 'GET /account':
      return user.account;
    case 'DELETE /account':
      return deleteUser(state, user);
    case 'POST /sync/push':
      return handlePush(state, user, body);
    case 'GET /sync/pull':
      return handlePull(state, user, request.params as PullQuery);
    case 'GET /partner':
      return getPartnership(state, user);
    case 'POST /partner/invite':
      return sendInvite(state, user, body.email.toLowerCase());
    case 'POST /partner/respond':
      return respondToInvite(state, user, body.inviteId, body.isAccepted);
    case 'DELETE /partner':
      return unlinkPartner(state, user);
    default:
      throw new FakeHttpError(404, 'not_found');
  }
}

/** An in-memory server for accounts, sync and the partner. `integration/` holds it to the real one. */
export function createFakeServer() {
  const state: FakeServerState = {
    epoch: randomUUID(),
    usersByEmail: new Map(),
    usersByToken: new Map(),
    codesByEmail: new Map(),
    sockets: createFakeSocketHub((token) => state.usersByToken.get(token)?.account.id),
  };

  const transport: AxiosAdapter = async (config: InternalAxiosRequestConfig<string>) => {
    await Promise.resolve();
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, status: 200, data: JSON.stringify(routeRequest(state, config)) };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const data = JSON.stringify({ error: { code: error.code, message: error.message } });
      throw new AxiosError(error.message, undefined, config, undefined, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  return {
    transport,
    connectSocket: state.sockets.connectSocket,
    getSignInCode: (email: string) => state.codesByEmail.get(email.toLowerCase()),

    /** Acts like an operator who restores an empty database backup and changes the sync epoch. */
    restoreEmptyBackup(): void {
      state.epoch = randomUUID();
      for (const user of state.usersByEmail.values()) user.records = createFakeRecordStore();
    },
  };
}
