import type { PermissionResponse } from 'expo';

import type { Permission } from '../types';

type GetResponse = () => Promise<PermissionResponse>;

export function createPermission(
  getResponse: GetResponse,
  requestResponse: GetResponse,
): Permission {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // Android reports `denied` after one refusal, although it prompts once more.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => ((await requestResponse()).granted ? 'granted' : 'denied'),
  };
}
