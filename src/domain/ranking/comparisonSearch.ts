/** How the place being ranked compares with the reference place. */
export type ComparisonAnswer = 'better' | 'worse' | 'tie';

export type ComparisonStep =
  { isFinished: false; referenceIndex: number } | { isFinished: true; rankIndex: number };

export function getMaxComparisonCount(referenceCount: number): number {
  return Math.ceil(Math.log2(referenceCount + 1));
}

/**
 * Replays `answers` as a binary search over `referenceCount` ranked places. The answers are the whole
 * state, so removing the last one goes back a step.
 */
export function getComparisonStep(
  referenceCount: number,
  answers: readonly ComparisonAnswer[],
): ComparisonStep {
  let low = 0;
  let high = referenceCount;
  for (const answer of answers) {
    const middle = (low + high) >> 1;
    if (answer === 'tie') return { isFinished: true, rankIndex: middle + 1 };
    if (answer === 'better') high = middle;
    else low = middle + 1;
  }
  return low < high
    ? { isFinished: false, referenceIndex: (low + high) >> 1 }
    : { isFinished: true, rankIndex: low };
}
