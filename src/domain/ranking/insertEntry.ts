import { generateNKeysBetween } from 'fractional-indexing';

import type { Place } from '../model/place';
import type { RankingEntry } from '../model/ranking';

/**
 * Returns the entries to write so that `place` has position `rankIndex` in `ranking`, whether or not
 * it is ranked already. That is one entry, unless its neighbours have equal keys: then those after it
 * that share the key get new keys too.
 */
export function createEntriesForInsert(
  ranking: readonly RankingEntry[],
  place: Pick<Place, 'id' | 'category'>,
  rankIndex: number,
): RankingEntry[] {
  const others = ranking.filter((entry) => entry.id !== place.id);
  const index = Math.min(rankIndex, others.length);
  const lowerKey = others[index - 1]?.sortKey ?? null;

  let endIndex = index;
  while (others[endIndex]?.sortKey === lowerKey) endIndex += 1;
  const ids = [place.id, ...others.slice(index, endIndex).map((entry) => entry.id)];

  const sortKeys = generateNKeysBetween(lowerKey, others[endIndex]?.sortKey ?? null, ids.length);
  return ids.map((id, keyIndex) => ({
    id,
    category: place.category,
    sortKey: sortKeys[keyIndex] as string,
  }));
}
