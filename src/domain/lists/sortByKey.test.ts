import fc from 'fast-check';

import { createIncrementalSort, sortByKey } from './sortByKey';

const getKey = ({ key }) => key;
const createItems = (keys) => keys.map((key, id) => ({ id, key }));

describe('createIncrementalSort', () => {
  it('agrees with a full sort after any sequence of changes', () => {
    const keys = fc.array(fc.nat(9), { maxLength: 2 });
    const changes = fc.array(fc.tuple(fc.nat(12), fc.nat(2), keys));
    fc.assert(
      fc.property(changes, (splices) => {
        const sortItems = createIncrementalSort(getKey);
        const items = [];
        for (const [startIndex, removedCount, addedKeys] of splices) {
          items.splice(startIndex, removedCount, ...createItems(addedKeys));
          const sortedItems = sortItems([...items]);
          expect(sortedItems.map(getKey)).toEqual(sortByKey(items, getKey).map(getKey));
          expect(items.every((item) => sortedItems.includes(item))).toBe(true);
        }
      }),
    );
  });

  it('keeps the position of a replaced item among equal keys', () => {
    const sortItems = createIncrementalSort(getKey);
    const [first, second, third] = sortItems(createItems([1, 1, 1]));
    const replacement = { ...second, isEdited: true };
    expect(sortItems([first, replacement, third])).toEqual([first, replacement, third]);
  });

  it('reads a logarithmic number of keys for one added item', () => {
    const getCountedKey = jest.fn(getKey);
    const sortItems = createIncrementalSort(getCountedKey);
    const items = createItems(Array.from({ length: 1000 }, (_, index) => index));
    sortItems(items);
    getCountedKey.mockClear();
    sortItems([...items, { id: 1000, key: 500 }]);
    expect(getCountedKey.mock.calls.length).toBeLessThan(15);
  });
});
