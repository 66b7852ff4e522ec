import fc from 'fast-check';

import { RecordMap } from './RecordMap';

const IDS = [...'abcdef'];
const changeSets = fc
  .array(fc.tuple(fc.constantFrom(...IDS), fc.option(fc.nat(), { freq: 4 })), { maxLength: 3 })
  .map(
    (changes) => new Map(changes.map(([id, value]) => [id, value === null ? null : { id, value }])),
  );

function applyToMap(map, changes) {
  const changed = new Map(map);
  changes.forEach((record, id) => (record ? changed.set(id, record) : changed.delete(id)));
  return changed;
}

const readContents = (map) => ({
  size: map.size,
  entries: [...map],
  records: IDS.map((id) => map.get(id)),
});

it('keeps every version equal to a copied Map, whichever version is changed', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), changeSets), { size: 'medium' }), (steps) => {
      const versions = [new RecordMap()];
      const expected = [new Map()];
      for (const [choice, changes] of steps) {
        const baseIndex = choice % versions.length;
        versions.push(versions[baseIndex].withChanges(changes));
        expected.push(applyToMap(expected[baseIndex], changes));
      }
      expect(versions.map(readContents)).toEqual(expected.map(readContents));
    }),
    { seed: 20270111, numRuns: 300 },
  );
});
