/**
 * A set of a tile's rows is one 32-bit mask for each block: bit `i` of mask `b` stands for row
 * `32 b + i`. Filtering and counting then work on 32 rows at a time.
 * @typedef {Int32Array} Masks
 */

export function countBits(mask) {
  const pairs = (mask & 0x55555555) + ((mask >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return ((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f) % 255;
}

/** The position of the lowest bit of a mask that is not empty. `mask & (mask - 1)` clears it. */
export function lowestBit(mask) {
  return 31 - Math.clz32(mask & -mask);
}

/** @param {Masks} masks */
export function hasRow(masks, row) {
  return (masks[row >> 5] & (1 << (row & 31))) !== 0;
}

/** @param {Masks} masks */
export function addRow(masks, row) {
  masks[row >> 5] |= 1 << (row & 31);
}

/**
 * @param {Masks} masks Gains every row of `others`.
 * @param {Masks} others
 */
export function addRows(masks, others) {
  for (let block = 0; block < masks.length; block++) masks[block] |= others[block];
  return masks;
}
