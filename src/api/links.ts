import type { ApiClient } from './client';
import type { components } from './schema';

/** Resolves to the long map link that the short link `url` redirects to. */
export async function expandLink(api: ApiClient, url: string, signal?: AbortSignal) {
  const { data } = await api.get<components['schemas']['ExpandedLink']>('/expand', {
    params: { url },
    signal,
  });
  return data.url;
}
