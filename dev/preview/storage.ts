import { scenario } from './options';

/** Each scenario is a separate phone, with its own storage. */
const SCENARIO_PREFIX = `${scenario}:`;
const DATABASE_KEY = '/atlas.sqlite';

export function readJson<Value>(key: string): Value | null {
  const text = localStorage.getItem(SCENARIO_PREFIX + key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeJson(key: string, value: unknown): void {
  localStorage.setItem(SCENARIO_PREFIX + key, JSON.stringify(value));
}

export function createPersistentStorage(namespace: string) {
  const getKey = (key: string) => `${SCENARIO_PREFIX}${namespace}:${key}`;
  return {
    getItem: (key: string) => Promise.resolve(localStorage.getItem(getKey(key))),
    setItem: (key: string, value: string) =>
      Promise.resolve(localStorage.setItem(getKey(key), value)),
    removeItem: (key: string) => Promise.resolve(localStorage.removeItem(getKey(key))),
  };
}

/** The database file is in the Cache API, because it can exceed the quota of `localStorage`. */
export async function readDatabaseFile(): Promise<Uint8Array | null> {
  const response = await (await caches.open(scenario)).match(DATABASE_KEY);
  return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

export async function writeDatabaseFile(bytes: Uint8Array): Promise<void> {
  await (await caches.open(scenario)).put(DATABASE_KEY, new Response(bytes.slice()));
}

export async function clearStorage(): Promise<void> {
  await caches.delete(scenario);
  Object.keys(localStorage)
    .filter((key) => key.startsWith(SCENARIO_PREFIX))
    .forEach((key) => localStorage.removeItem(key));
}
