import { formatAuthorization, type ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

export async function postSignInRequest(publicApi: ApiClient, email: string): Promise<void> {
  await publicApi.post('/auth/request', { email });
}

export async function postSignInCode(publicApi: ApiClient, email: string, code: string) {
  const response = await publicApi.post<Schemas['VerifyResponse']>('/auth/verify', { email, code });
  return response.data;
}

export async function postLogout(publicApi: ApiClient, token: string): Promise<void> {
  await publicApi.post('/auth/logout', undefined, {
    headers: { Authorization: formatAuthorization(token) },
  });
}

export async function fetchAccount(api: ApiClient, signal?: AbortSignal) {
  const response = await api.get<Schemas['User']>('/account', { signal });
  return response.data;
}

export async function fetchPartnership(api: ApiClient, signal?: AbortSignal) {
  const response = await api.get<Schemas['PartnerState']>('/partner', { signal });
  return response.data;
}

export async function deleteServerAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}

export async function patchDisplayName(api: ApiClient, displayName: string) {
  const response = await api.patch<Schemas['User']>('/account', { displayName });
  return response.data;
}
