import seedrandom from 'seedrandom';

export function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  const getInteger = (limit) => Math.floor(getFraction() * limit);
  return {
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
}
