import { hasApiStatus } from '../../api/ApiError';
import type { ApiClient } from '../../api/client';
import { expandLink } from '../../api/links';
import type { QueuedLink } from '../../domain/import/queuedImport';
import { readSharedLabel } from '../../domain/links/linkImport';
import { parseMapLink } from '../../domain/links/parseMapLink';
import { selectQueuedImport } from '../importQueue/importQueueSelectors';
import { removeQueuedImports, updateQueuedImport } from '../importQueue/importQueueThunks';
import type { AppThunk } from '../types';
import { linkDeferred } from './deferredLinksSlice';

/** The statuses by which /expand refuses a link for good. */
const PERMANENT_FAILURE_STATUSES = [400, 404, 422];

async function fetchOutcome(api: ApiClient, link: QueuedLink, signal?: AbortSignal) {
  try {
    const expandedUrl = await expandLink(api, link.url, signal);
    const { type } = parseMapLink(expandedUrl);
    const namesPlace =
      type === 'coordinates' || type === 'query' || readSharedLabel(link.sharedText).name !== '';
    return { expandedUrl, hasFailed: !namesPlace };
  } catch (error) {
    if (!PERMANENT_FAILURE_STATUSES.some((status) => hasApiStatus(error, status))) throw error;
    return { expandedUrl: null, hasFailed: true };
  }
}

/**
 * Expands `link` and leaves it in the queue for the user to review. Resolves to true when it is
 * ready to save. Any temporary failure defers it.
 */
export function expandQueuedLink(
  link: QueuedLink,
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    try {
      const outcome = await fetchOutcome(api, link, signal);
      dispatch(updateQueuedImport({ ...link, ...outcome }));
      return !outcome.hasFailed;
    } catch {
      if (!signal?.aborted) dispatch(linkDeferred(link.id));
      return false;
    }
  };
}

/** Dequeues a link that the user left unsaved, unless it still waits for the server. */
export function discardSettledLink(id: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectQueuedImport(getState(), id);
    if (item?.kind === 'link' && (item.expandedUrl || item.hasFailed))
      dispatch(removeQueuedImports([id]));
  };
}
