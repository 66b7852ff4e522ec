/** Returns both lists without the items that they share at their start and at their end. */
export function trimCommonEnds<Item>(
  first: readonly Item[],
  second: readonly Item[],
): [Item[], Item[]] {
  const maxCount = Math.min(first.length, second.length);
  let start = 0;
  while (start < maxCount && first[start] === second[start]) start++;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd--;
    secondEnd--;
  }
  return [first.slice(start, firstEnd), second.slice(start, secondEnd)];
}
