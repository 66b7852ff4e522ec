import { createSelector } from '@reduxjs/toolkit';

import type { QueuedLink } from '../../domain/import/queuedImport';
import { selectIsOnline, selectIsSignedIn } from '../session/sessionSelectors';
import type { RootState } from '../types';

export type LinkStatus =
  'expanded' | 'unreadable' | 'signedOut' | 'offline' | 'deferred' | 'expanding';

export function selectLinkStatus(state: RootState, link: QueuedLink): LinkStatus {
  if (link.hasFailed) return 'unreadable';
  if (link.expandedUrl) return 'expanded';
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (!selectIsOnline(state)) return 'offline';
  return state.deferredLinkIds.includes(link.id) ? 'deferred' : 'expanding';
}

const selectLinks = createSelector([(state: RootState) => state.importQueue], (queue) =>
  Array.from(queue.values()).filter((item) => item.kind === 'link'),
);

/** The newest link that the server can expand now, since the user may be looking at it. */
export function selectNextLink(state: RootState): QueuedLink | undefined {
  return selectLinks(state).findLast((link) => selectLinkStatus(state, link) === 'expanding');
}
