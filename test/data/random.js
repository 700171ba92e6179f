import { createHash } from 'node:crypto';

/** A repeatable source of choices for simulations and generated data. */
export function createRandom(seed) {
  let pool = Buffer.alloc(0);
  let round = 0;
  function fraction() {
    if (pool.length === 0) pool = createHash('sha512').update(`${seed}/${round++}`).digest();
    const value = pool.readUInt32BE() / 2 ** 32;
    pool = pool.subarray(4);
    return value;
  }
  const int = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  return {
    int,
    pick: (items) => items[int(0, items.length - 1)],
    chance: (odds) => fraction() < odds,
  };
}
