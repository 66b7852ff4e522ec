import { trimCommonEnds } from './trimCommonEnds';

type GetKey<Item> = (item: Item) => string | number;

/** A stable, ascending sort that calls `getKey` once for each item. */
export function sortByKey<Item>(items: readonly Item[], getKey: GetKey<Item>): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ item }) => item);
}

/** Returns the index after the last item of `sortedItems` whose key is at most that of `item`. */
function findInsertionIndex<Item>(sortedItems: readonly Item[], item: Item, getKey: GetKey<Item>) {
  const key = getKey(item);
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getKey(sortedItems[middle] as Item) <= key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns a `sortByKey` that remembers its last call. When `items` differs from that call's by one
 * added, removed or replaced item, it updates the last result instead of sorting again.
 */
export function createIncrementalSort<Item extends object>(getKey: GetKey<Item>) {
  let previousItems: readonly Item[] = [];
  let sortedItems: Item[] = [];

  function applyChange(removedItem: Item | undefined, addedItem: Item | undefined): void {
    if (removedItem && addedItem && getKey(removedItem) === getKey(addedItem)) {
      sortedItems[sortedItems.indexOf(removedItem)] = addedItem;
      return;
    }
    if (removedItem) sortedItems.splice(sortedItems.indexOf(removedItem), 1);
    if (addedItem)
      sortedItems.splice(findInsertionIndex(sortedItems, addedItem, getKey), 0, addedItem);
  }

  return (items: readonly Item[]): Item[] => {
    const [removedItems, addedItems] = trimCommonEnds(previousItems, items);
    previousItems = items;
    if (removedItems.length > 1 || addedItems.length > 1) sortedItems = sortByKey(items, getKey);
    else applyChange(removedItems[0], addedItems[0]);
    return sortedItems.slice();
  };
}
