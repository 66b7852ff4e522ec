import { getAdapter } from 'axios';

import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { connectSocketIo } from '../../src/sync/socket';

export function connectToRealServer() {
  const baseUrl = process.env.REAL_SERVER_URL;
  return {
    baseUrl,
    transport: getAdapter('http'),
    connectSocket: connectSocketIo,
    async getSignInCode(email) {
      const response = await fetch(
        `${baseUrl}/dev/sign-in-code?email=${encodeURIComponent(email)}`,
      );
      return (await response.json()).code;
    },
  };
}

export function startFakeServer() {
  return { baseUrl: 'http://fake.invalid', ...createFakeServer() };
}

export const SERVERS = [
  ['fake', startFakeServer],
  ['real', connectToRealServer],
];
