import type { SecureStore } from '../../adapters/types';

const TOKEN_KEY = 'sessionToken';

/** Holds the session token in the secure store, with a copy in memory for requests. */
export function createTokenStore(secureStore: SecureStore) {
  let token: string | null = null;

  return {
    getToken: () => token,

    /** An unreadable token counts as missing, so that the atlas still opens. */
    async loadToken(): Promise<void> {
      token = await secureStore.getItem(TOKEN_KEY).catch(() => null);
    },

    async saveToken(newToken: string): Promise<void> {
      await secureStore.setItem(TOKEN_KEY, newToken);
      token = newToken;
    },

    async removeToken(): Promise<void> {
      token = null;
      await secureStore.removeItem(TOKEN_KEY);
    },
  };
}

export type TokenStore = ReturnType<typeof createTokenStore>;
