import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Place } from '../../../domain/model/place';
import type { RecordChange } from '../../../domain/model/records';
import {
  getComparisonStep,
  getMaxComparisonCount,
  type ComparisonAnswer,
} from '../../../domain/ranking/comparisonSearch';
import type { RankedPlace } from '../../../domain/ranking/rankings';
import { commitChanges } from '../../../store/atlas/commitChanges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRankedPlaces } from '../../../store/ranking/rankingSelectors';
import { rankPlace, type AnsweredComparison } from '../../../store/ranking/rankingThunks';

/** Maps `rankIndex` from `references` to `currentRanking`, which sync may have changed meanwhile. */
function getCurrentRankIndex(
  rankIndex: number,
  references: readonly RankedPlace[],
  currentRanking: readonly RankedPlace[],
): number {
  const betterIds = new Set(references.slice(0, rankIndex).map(({ place }) => place.id));
  return currentRanking.findLastIndex(({ place }) => betterIds.has(place.id)) + 1;
}

/** Runs the binary search for `place`, and saves its rank and the answers after the last one. */
export function useComparison(place: Place) {
  const { haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const ranking = useAppSelector((state) => selectRankedPlaces(state, place.category));
  const others = ranking.filter((ranked) => ranked.place.id !== place.id);
  // The references are fixed at the start, so that a pull cannot change what an answer meant.
  const [references] = useState(others);
  const [comparisons, setComparisons] = useState<readonly AnsweredComparison[]>([]);
  const [undoChanges, setUndoChanges] = useState<RecordChange[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const getStep = (answered: readonly AnsweredComparison[]) =>
    getComparisonStep(
      references.length,
      answered.map(({ answer }) => answer),
    );
  const step = getStep(comparisons);
  const reference = step.isFinished ? undefined : references[step.referenceIndex];

  /** Undoes the saved rank, if any, and saves a new one if `answered` finishes the search. */
  function applyComparisons(answered: readonly AnsweredComparison[]) {
    const nextStep = getStep(answered);
    try {
      if (nextStep.isFinished) {
        const rankIndex = getCurrentRankIndex(nextStep.rankIndex, references, others);
        setUndoChanges(dispatch(rankPlace(place, rankIndex, answered)));
      } else if (undoChanges) {
        dispatch(commitChanges(undoChanges));
        setUndoChanges(null);
      }
      haptics.play(nextStep.isFinished ? 'success' : 'decision');
      setComparisons(answered);
      setHasFailed(false);
    } catch {
      haptics.play('error');
      setHasFailed(true);
    }
  }

  const rankWithoutQuestions = useEffectEvent(() => applyComparisons([]));
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The state records the outcome of a database write.
    if (references.length === 0) rankWithoutQuestions();
  }, [references]);

  return {
    ranking,
    /** Undefined once the search is finished. */
    reference,
    answerCount: comparisons.length,
    maxQuestionCount: getMaxComparisonCount(references.length),
    hasFailed,
    submitAnswer: (answer: ComparisonAnswer) => {
      if (reference)
        applyComparisons([...comparisons, { referenceId: reference.place.id, answer }]);
    },
    undoAnswer: () => applyComparisons(comparisons.slice(0, -1)),
  };
}
