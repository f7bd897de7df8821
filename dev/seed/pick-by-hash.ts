import { computeHash } from '../../functions/src/crypto';

/** A repeatable number in [0, 1), so that every seed run produces the same data. */
export function getHashFraction(key: string): number {
  return parseInt(computeHash(key).slice(0, 8), 16) / 2 ** 32;
}

export function pickByHash<Item>(items: readonly Item[], key: string): Item {
  return items[Math.floor(getHashFraction(key) * items.length)] as Item;
}
