import fc from 'fast-check';

import { createPlace } from '../../testing/factories';
import { getComparisonStep, getMaxComparisonCount } from './comparisonSearch';
import { createEntriesForInsert } from './insertEntry';
import { buildRankings, compareEntries, findRank, getScore, updateRankings } from './rankings';

const SEEDED = { seed: 20270111, numRuns: 300 };
const category = 'Dining';

const createEntry = (id, sortKey) => ({ id, category, sortKey });
const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const listIds = (ranking) => ranking.map((entry) => entry.id);

function insertPlace(ranking, id, rankIndex) {
  const written = createEntriesForInsert(ranking, { id, category }, rankIndex);
  return [...indexById([...ranking, ...written]).values()].sort(compareEntries);
}

/** Answers each comparison as a user whose true position for the place is `expectedIndex`. */
function runSearch(referenceCount, expectedIndex) {
  const answers = [];
  let step = getComparisonStep(referenceCount, answers);
  while (!step.isFinished) {
    answers.push(expectedIndex <= step.referenceIndex ? 'better' : 'worse');
    step = getComparisonStep(referenceCount, answers);
  }
  return { rankIndex: step.rankIndex, comparisonCount: answers.length };
}

const searchCases = fc
  .nat(5000)
  .chain((referenceCount) => fc.tuple(fc.constant(referenceCount), fc.nat(referenceCount)));

describe('comparison search', () => {
  it('finds the position that the answers imply', () => {
    fc.assert(
      fc.property(searchCases, ([referenceCount, expectedIndex]) => {
        expect(runSearch(referenceCount, expectedIndex).rankIndex).toBe(expectedIndex);
      }),
      SEEDED,
    );
  });

  it('asks at most ⌈log₂(n+1)⌉ questions', () => {
    fc.assert(
      fc.property(searchCases, ([referenceCount, expectedIndex]) => {
        expect(runSearch(referenceCount, expectedIndex).comparisonCount).toBeLessThanOrEqual(
          getMaxComparisonCount(referenceCount),
        );
      }),
      SEEDED,
    );
  });

  it('needs at most 3 questions for 7 ranked places', () => {
    expect(getMaxComparisonCount(7)).toBe(3);
  });

  it('inserts a tied place directly after its reference', () => {
    const { referenceIndex } = getComparisonStep(7, ['better']);
    expect(getComparisonStep(7, ['better', 'tie'])).toEqual({
      isFinished: true,
      rankIndex: referenceIndex + 1,
    });
  });
});

describe('scores', () => {
  it('scores a single place 10', () => {
    expect(getScore(0, 1)).toBe(10);
  });

  it('spreads 8 places evenly, rounded to one decimal', () => {
    const scores = Array.from({ length: 8 }, (_, rankIndex) => getScore(rankIndex, 8));
    expect(scores).toEqual([10, 8.7, 7.4, 6.1, 4.9, 3.6, 2.3, 1]);
  });

  it('descends from 10 to 1 in a list of any length', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 2000 }), (rankedCount) => {
        const scores = Array.from({ length: rankedCount }, (_, rankIndex) =>
          getScore(rankIndex, rankedCount),
        );
        expect([scores[0], scores.at(-1)]).toEqual([10, 1]);
        expect(scores).toEqual([...scores].sort((first, second) => second - first));
      }),
      SEEDED,
    );
  });
});

describe('ranking entries', () => {
  it('keeps the order of any sequence of inserts and moves', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(20), fc.nat(20)), { size: 'medium' }), (moves) => {
        let ranking = [];
        let expectedIds = [];
        for (const [placeNumber, rankIndex] of moves) {
          const id = `place-${placeNumber}`;
          ranking = insertPlace(ranking, id, rankIndex);
          expectedIds = expectedIds.filter((otherId) => otherId !== id);
          expectedIds.splice(rankIndex, 0, id);
        }
        expect(listIds(ranking)).toEqual(expectedIds);
      }),
      SEEDED,
    );
  });

  it('writes one entry for an insert between distinct keys', () => {
    const ranking = [createEntry('a', 'a0'), createEntry('b', 'a1')];
    expect(createEntriesForInsert(ranking, { id: 'new', category }, 1)).toHaveLength(1);
  });

  it('inserts between entries that have equal keys', () => {
    const ranking = [
      createEntry('a', 'a0'),
      createEntry('b', 'a0'),
      createEntry('c', 'a0'),
      createEntry('d', 'a1'),
    ];
    expect(listIds(insertPlace(ranking, 'new', 1))).toEqual(['a', 'new', 'b', 'c', 'd']);
  });

  it('ignores an entry whose place is deleted or has another category', () => {
    const places = [createPlace({ id: 'kept' }), createPlace({ id: 'moved', category: 'Bar' })];
    const entries = [
      createEntry('deleted', 'a0'),
      createEntry('moved', 'a1'),
      createEntry('kept', 'a2'),
    ];
    const rankings = buildRankings({ rankingEntry: indexById(entries), place: indexById(places) });
    expect(entries.map((entry) => findRank(rankings, entry))).toEqual([
      undefined,
      undefined,
      { rankIndex: 0, rankedCount: 1, score: 10 },
    ]);
  });
});

describe('updating rankings', () => {
  const categories = fc.constantFrom('Dining', 'Bar');
  const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const atlases = fc.record({
    place: fc.array(fc.record({ id: ids, category: categories })).map(indexById),
    rankingEntry: fc
      .array(
        fc.record({ id: ids, category: categories, sortKey: fc.constantFrom('a0', 'a1', 'a2') }),
      )
      .map(indexById),
  });

  it('gives the same result as building them again', () => {
    fc.assert(
      fc.property(atlases, atlases, (before, after) => {
        expect(updateRankings(buildRankings(before), before, after, new Set('abcde'))).toEqual(
          buildRankings(after),
        );
      }),
      SEEDED,
    );
  });

  it('keeps their identity when a ranked place is renamed', () => {
    const before = {
      place: indexById([createPlace({ id: 'a' })]),
      rankingEntry: indexById([createEntry('a', 'a0')]),
    };
    const after = { ...before, place: indexById([createPlace({ id: 'a', name: 'Renamed' })]) };
    const rankings = buildRankings(before);
    expect(updateRankings(rankings, before, after, new Set('a'))).toBe(rankings);
  });
});
