import { createHash } from 'node:crypto';

export interface Random {
  getNumber(min: number, max: number): number;
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. Ranges exclude `max`. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function getNumber(min: number, max: number): number {
    const digest = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length)];
    if (item === undefined) throw new Error('Cannot pick from an empty items array');
    return item;
  }

  return { getNumber, getInteger, pickItem };
}
