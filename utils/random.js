/** @typedef {() => number} Random A source of numbers in [0, 1), such as `Math.random`. */

/**
 * Mulberry32: the same seed always gives the same sequence.
 * @param {number} seed
 * @returns {Random}
 */
export function seededRandom(seed) {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/**
 * @template T
 * @param {T[]} items
 * @param {Random} random
 * @returns {T} One item, each as likely as any other.
 */
export function pickOne(items, random) {
  return items[Math.floor(random() * items.length)];
}
