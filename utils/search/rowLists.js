import { BLOCK_ROWS } from './tileFormat.js';

/** A column in which each row holds a list: of tag numbers, or of the bytes of some text. */
export class RowLists {
  /**
   * @param {Record<string, ArrayBufferView>} columns
   * @param {string} name
   */
  constructor(columns, name) {
    /** Every row's list, end to end. */
    this.values = columns[`${name}Values`];
    this.lengths = columns[`${name}Lengths`];
    /** Where each block begins in `values`, and then where the last one ends. */
    this.starts = columns[`${name}Starts`];
    /** How often each value occurs. It stops after the highest that does. */
    this.counts = columns[`${name}Counts`];
  }

  startOf(row) {
    const { lengths } = this;
    let start = this.starts[row >> 5];
    for (let before = row & ~31; before < row; before++) start += lengths[before];
    return start;
  }

  listOf(row) {
    const start = this.startOf(row);
    return this.values.subarray(start, start + this.lengths[row]);
  }

  /**
   * Adds to `found` each row of `within` that holds `value` at a position which `accept` allows.
   * The engine's own `indexOf` does the scanning, so script runs for each hit, not for each value.
   * @param {number} value
   * @param {((values: ArrayBufferView, at: number) => boolean) | null} accept
   * @param {import('./masks.js').Masks} within
   * @param {import('./masks.js').Masks} found
   */
  findRows(value, accept, within, found) {
    if (!this.counts[value]) return;
    const { values, lengths, starts } = this;
    let hit = values.indexOf(value);
    for (let block = 0; hit !== -1; block++) {
      const blockEnd = starts[block + 1];
      if (hit >= blockEnd) continue;
      if (within[block] === 0) {
        hit = values.indexOf(value, blockEnd);
        continue;
      }
      let mask = 0;
      let row = block * BLOCK_ROWS - 1;
      let rowEnd = starts[block];
      do {
        if (accept === null || accept(values, hit)) {
          while (rowEnd <= hit) rowEnd += lengths[++row];
          mask |= 1 << (row & 31);
          hit = values.indexOf(value, rowEnd);
        } else {
          hit = values.indexOf(value, hit + 1);
        }
      } while (hit !== -1 && hit < blockEnd);
      found[block] |= mask & within[block];
    }
  }
}
