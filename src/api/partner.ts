import type { ApiClient } from './client';
import type { components } from './schema';

type PartnerState = components['schemas']['PartnerState'];

export async function postInvite(api: ApiClient, email: string) {
  const response = await api.post<PartnerState>('/partner/invite', { email });
  return response.data;
}

export async function deleteInvite(api: ApiClient) {
  const response = await api.delete<PartnerState>('/partner/invite');
  return response.data;
}

export async function postInviteAnswer(api: ApiClient, inviteId: string, isAccepted: boolean) {
  const response = await api.post<PartnerState>('/partner/respond', { inviteId, isAccepted });
  return response.data;
}

export async function deletePartner(api: ApiClient) {
  const response = await api.delete<PartnerState>('/partner');
  return response.data;
}
