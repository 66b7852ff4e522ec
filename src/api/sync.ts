import type { ApiClient } from './client';
import type { components, operations } from './schema';

type Schemas = components['schemas'];
export type SyncChange = Schemas['Change'];
export type PushRequest = Schemas['PushRequest'];
export type PushResponse = Schemas['PushResponse'];
export type PushRejection = Schemas['Rejection'];
export type PullQuery = NonNullable<operations['pullChanges']['parameters']['query']>;
export type PullResponse = Schemas['PullResponse'];

/** A full batch can be megabytes, which takes minutes on a weak mobile connection. */
const SYNC_TIMEOUT_MS = 180_000;

export async function pushChanges(api: ApiClient, request: PushRequest, signal?: AbortSignal) {
  const response = await api.post<PushResponse>('/sync/push', request, {
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
  return response.data;
}

export async function pullChanges(api: ApiClient, params: PullQuery, signal?: AbortSignal) {
  const response = await api.get<PullResponse>('/sync/pull', {
    params,
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
  return response.data;
}
