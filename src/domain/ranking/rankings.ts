import { CATEGORIES, type Category, type Place } from '../model/place';
import type { RankingEntry } from '../model/ranking';
import type { RecordMaps } from '../model/records';

const BEST_SCORE = 10;
const SCORE_RANGE = 9;
/** Above this many changes, one sort is faster than an insert for each. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

type RankingRecords = RecordMaps<'place' | 'rankingEntry'>;

export interface Rank {
  /** Position in the category, from 0 for the best. */
  rankIndex: number;
  /** Number of ranked places in the category. */
  rankedCount: number;
  score: number;
}

export interface RankedPlace extends Rank {
  place: Place;
}

/** Each category's entries, best first. */
export type Rankings = Readonly<Record<Category, readonly RankingEntry[]>>;

export function getScore(rankIndex: number, rankedCount: number): number {
  if (rankedCount === 1) return BEST_SCORE;
  // Tenths are computed directly, so that an exact half always rounds up.
  return Math.round(10 * BEST_SCORE - (10 * SCORE_RANGE * rankIndex) / (rankedCount - 1)) / 10;
}

/** Orders by sort key, then by id, because two offline devices can produce equal keys. */
export function compareEntries(first: RankingEntry, second: RankingEntry): number {
  if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** Ignores an entry whose place is deleted or has another category. */
function findActiveEntry({ place, rankingEntry }: RankingRecords, placeId: string) {
  const entry = rankingEntry.get(placeId);
  return entry && place.get(placeId)?.category === entry.category ? entry : undefined;
}

/** Returns the index that `entry` has in `ranking`, or would have after an insert. */
function findSortedIndex(ranking: readonly RankingEntry[], entry: RankingEntry): number {
  let low = 0;
  let high = ranking.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compareEntries(ranking[middle] as RankingEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function buildRankings(records: RankingRecords): Rankings {
  const rankings = {} as Record<Category, RankingEntry[]>;
  for (const category of CATEGORIES) rankings[category] = [];
  records.rankingEntry.forEach((entry) => {
    if (findActiveEntry(records, entry.id)) rankings[entry.category].push(entry);
  });
  for (const category of CATEGORIES) rankings[category].sort(compareEntries);
  return rankings;
}

/**
 * Returns the rankings of `after`, given those of `before` and the ids of the records that differ. A
 * category that a small write leaves unchanged keeps its identity.
 */
export function updateRankings(
  rankings: Rankings,
  before: RankingRecords,
  after: RankingRecords,
  changedIds: ReadonlySet<string>,
): Rankings {
  if (changedIds.size > MAX_INCREMENTAL_CHANGE_COUNT) return buildRankings(after);

  let updated = rankings;
  for (const id of changedIds) {
    const removed = findActiveEntry(before, id);
    const added = findActiveEntry(after, id);
    if (removed === added) continue;
    if (removed) {
      const ranking = [...updated[removed.category]];
      ranking.splice(findSortedIndex(ranking, removed), 1);
      updated = { ...updated, [removed.category]: ranking };
    }
    if (added) {
      const ranking = [...updated[added.category]];
      ranking.splice(findSortedIndex(ranking, added), 0, added);
      updated = { ...updated, [added.category]: ranking };
    }
  }
  return updated;
}

export function getRank(rankIndex: number, rankedCount: number): Rank {
  return { rankIndex, rankedCount, score: getScore(rankIndex, rankedCount) };
}

/** Finds an entry's rank by binary search. Returns undefined for an ignored or absent entry. */
export function findRank(rankings: Rankings, entry: RankingEntry | undefined): Rank | undefined {
  if (!entry) return undefined;
  const ranking = rankings[entry.category];
  const rankIndex = findSortedIndex(ranking, entry);
  return ranking[rankIndex]?.id === entry.id ? getRank(rankIndex, ranking.length) : undefined;
}
