import type { Account } from '../../../src/domain/model/account';
import type { FakeRecordStore } from './fakeRecordStore';
import type { FakeSocketHub } from './fakeSocketHub';

export interface FakeUser {
  account: Account;
  records: FakeRecordStore;
  partnership: { id: string; partner: FakeUser } | null;
  outgoingInvite: { id: string; recipient: FakeUser } | null;
}

export interface FakeServerState {
  epoch: string;
  usersByEmail: Map<string, FakeUser>;
  usersByToken: Map<string, FakeUser>;
  codesByEmail: Map<string, string>;
  sockets: FakeSocketHub;
}

/** Becomes an error response. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}
