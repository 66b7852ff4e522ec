import type { Place } from '../../domain/model/place';
import { createDeletion, createUpsert, type RecordChange } from '../../domain/model/records';
import type { ComparisonAnswer } from '../../domain/ranking/comparisonSearch';
import { createEntriesForInsert } from '../../domain/ranking/insertEntry';
import { commitChanges } from '../atlas/commitChanges';
import type { AppThunk } from '../types';
import { selectRankings } from './rankingSelectors';

export interface AnsweredComparison {
  referenceId: string;
  answer: ComparisonAnswer;
}

/**
 * Inserts or moves a place to `rankIndex` in its category, counted without the place itself, and saves
 * the answers that led there. Commit the returned changes to undo both.
 */
export function rankPlace(
  place: Place,
  rankIndex: number,
  comparisons: readonly AnsweredComparison[] = [],
): AppThunk<RecordChange[]> {
  return (dispatch, getState, { adapters }) => {
    const entries = createEntriesForInsert(
      selectRankings(getState())[place.category],
      place,
      rankIndex,
    );
    const createdAt = adapters.clock.now().toISOString();
    const answerChanges = comparisons.map(({ referenceId, answer }) =>
      createUpsert('comparison', {
        id: adapters.createId(),
        category: place.category,
        winnerId: answer === 'better' ? place.id : referenceId,
        loserId: answer === 'better' ? referenceId : place.id,
        tie: answer === 'tie',
        createdAt,
      }),
    );
    const previousEntries = getState().atlas.rankingEntry;
    dispatch(
      commitChanges([
        ...entries.map((entry) => createUpsert('rankingEntry', entry)),
        ...answerChanges,
      ]),
    );
    return [
      ...entries.map(({ id }): RecordChange => ({
        type: 'rankingEntry',
        id,
        record: previousEntries.get(id) ?? null,
      })),
      ...answerChanges.map(({ id }) => createDeletion('comparison', id)),
    ];
  };
}

/** Commit the returned changes to undo the removal. */
export function removeFromRanking(placeId: string): AppThunk<RecordChange[]> {
  return (dispatch, getState) => {
    const entry = getState().atlas.rankingEntry.get(placeId);
    if (!entry) return [];
    dispatch(commitChanges([createDeletion('rankingEntry', placeId)]));
    return [createUpsert('rankingEntry', entry)];
  };
}
