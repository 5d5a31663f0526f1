export interface Random {
  /** From 0 up to, but not including, 1. */
  next(): number;
  /** Roughly normal, with mean 0 and standard deviation 1. */
  noise(): number;
  between(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
  bytes(count: number): Uint8Array;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Lehmer generator: the same seed gives the same flat everywhere. */
export function createRandom(seed: number): Random {
  let state = ((Math.abs(Math.trunc(seed)) * 7919 + 104729) % (MODULUS - 1)) + 1;
  function next(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }
  return {
    next,
    noise: () => (next() + next() + next() - 1.5) * 2,
    between: (least, most) => least + next() * (most - least),
    pick(items) {
      const item = items[Math.floor(next() * items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from.');
      return item;
    },
    bytes: (count) => Uint8Array.from({ length: count }, () => next() * 256),
  };
}
