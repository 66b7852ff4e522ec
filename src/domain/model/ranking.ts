import type { Category } from './place';

/** A visited place with at least this score is a favorite. */
export const MIN_FAVORITE_SCORE = 7;

/** The position of one place in its category. Scores and ranks are derived from these entries. */
export interface RankingEntry {
  /** The id of the ranked place. */
  id: string;
  category: Category;
  /** Fractional index; ascending code-unit order is best first. */
  sortKey: string;
}

/** One answer in Compare. In a tie, `winnerId` and `loserId` name the two places in no order. */
export interface Comparison {
  id: string;
  category: Category;
  winnerId: string;
  loserId: string | null;
  tie: boolean;
  /** ISO 8601 instant. */
  createdAt: string;
}
