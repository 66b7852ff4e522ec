import { CATEGORIES, type Category, type Place } from '../model/place';
import type { RankingEntry } from '../model/ranking';

const BEST_SCORE = 10;
const SCORE_RANGE = 9;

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
export function buildRankings(
  entries: ReadonlyMap<string, RankingEntry>,
  places: ReadonlyMap<string, Place>,
): Rankings {
  const rankings = {} as Record<Category, RankingEntry[]>;
  for (const category of CATEGORIES) rankings[category] = [];
  entries.forEach((entry) => {
    if (places.get(entry.id)?.category === entry.category) rankings[entry.category].push(entry);
  });
  for (const category of CATEGORIES) rankings[category].sort(compareEntries);
  return rankings;
}

export function getRank(rankIndex: number, rankedCount: number): Rank {
  return { rankIndex, rankedCount, score: getScore(rankIndex, rankedCount) };
}

/** Finds an entry's rank by binary search. Returns undefined for an ignored or absent entry. */
export function findRank(rankings: Rankings, entry: RankingEntry | undefined): Rank | undefined {
  if (!entry) return undefined;
  const ranking = rankings[entry.category];
  let low = 0;
  let high = ranking.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const order = compareEntries(entry, ranking[middle] as RankingEntry);
    if (order === 0) return getRank(middle, ranking.length);
    if (order < 0) high = middle;
    else low = middle + 1;
  }
  return undefined;
}
