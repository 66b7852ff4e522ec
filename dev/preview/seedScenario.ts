import type { Adapters } from '../../src/adapters/types';
import type { Account } from '../../src/domain/model/account';
import type { RecordChange } from '../../src/domain/model/records';
import { commitChanges } from '../../src/store/atlas/commitChanges';
import { createAppStore } from '../../src/store/createAppStore';
import { commitImportQueueChange } from '../../src/store/importQueue/importQueueThunks';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import type { AppThunk } from '../../src/store/types';
import { createDemoAtlas, createLargeAtlas } from '../demo/createDemoAtlas';
import { previewOptions, scenario, type OfflineSession, type Scenario } from './options';
import { DEMO_EMAIL, fetchSignInCode } from './signInCode';
import { readJson, writeJson } from './storage';

const SEEDED_KEY = 'isSeeded';
const LARGE_PLACE_COUNT = 10_000;
/** Seeded records are stamped long ago, so they never overwrite an edit in the demo account. */
const SEED_CLOCK = { now: () => new Date('2020-01-01T00:00:00Z') };

const RECORDS_BY_SCENARIO: Record<Scenario, (now: Date) => RecordChange[]> = {
  demo: createDemoAtlas,
  'demo-offline': createDemoAtlas,
  large: (now) => createLargeAtlas(LARGE_PLACE_COUNT, now),
  empty: () => [],
  fresh: () => [],
};

function signIn(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { publicApi, repositories, tokenStore }) => {
    await publicApi.post('/auth/request', { email });
    const code = await fetchSignInCode(email);
    const { data } = await publicApi.post<{ token: string; user: Account }>('/auth/verify', {
      email,
      code,
    });
    await tokenStore.saveToken(data.token);
    repositories.syncState.updateState({ account: data.user });
  };
}

function storeSession({
  account,
  partner,
  partnerRecords,
}: OfflineSession): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { repositories, tokenStore }) => {
    repositories.runTransaction(() => {
      const partnership = { partner, incomingInvites: [], outgoingInvite: null };
      repositories.syncState.updateState({ account, partnership });
      for (const change of partnerRecords) repositories.partner.applyChange(change);
    });
    return tokenStore.saveToken('offline-session');
  };
}

/** Fills the scenario's storage on its first load, through the app's own store. */
export async function seedScenario(adapters: Adapters): Promise<void> {
  if (readJson(SEEDED_KEY)) return;
  const { store, persistor } = await createAppStore({ ...adapters, clock: SEED_CLOCK });
  const records = RECORDS_BY_SCENARIO[scenario](adapters.clock.now());
  store.dispatch(commitChanges([...records, ...(previewOptions.records ?? [])]));
  store.dispatch(commitImportQueueChange({ savedItems: previewOptions.queuedImports }));
  store.dispatch(preferencesChanged({ isOnboardingComplete: scenario !== 'fresh' }));
  await persistor.flush();
  persistor.pause();

  const { accountEmail, offlineSession } = previewOptions;
  if (offlineSession) await store.dispatch(storeSession(offlineSession));
  else if (accountEmail) await store.dispatch(signIn(accountEmail));
  else if (scenario === 'demo') {
    await store.dispatch(signIn(DEMO_EMAIL)).catch((error: unknown) => {
      console.warn('The demo starts signed out, because the server did not answer.', error);
    });
  }
  writeJson(SEEDED_KEY, true);
}
