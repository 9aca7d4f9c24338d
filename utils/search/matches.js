import { countBits, lowestBit } from './masks.js';
import { BLOCK_ROWS } from './tileFormat.js';

/**
 * @typedef {import('./tile.js').Tile} Tile
 * @typedef {{ tile: Tile, block: number, mask: number, count: number, nearestM: number }} Group
 *   The matches in one block: at least one, and none nearer than `nearestM`.
 * @typedef {{ tile: Tile, row: number, lat: number, lng: number }} Hit One match, not yet decoded.
 */

/**
 * The lowest row of `mask`, in a group's block.
 * @param {Group} group
 * @returns {Hit}
 */
export function hitOf({ tile, block }, mask) {
  const row = block * BLOCK_ROWS + lowestBit(mask);
  return { tile, row, lat: tile.latOf(row), lng: tile.lngOf(row) };
}

/**
 * The exact set of matches around a fix, held block by block. Whatever the screen asks of it costs
 * one step for each block and one for each row returned, not one for each match.
 */
export class Matches {
  /**
   * @param {import('./gauge.js').Circle} circle
   * @param {Group[]} groups
   * @param {number} total
   */
  constructor(circle, groups, total) {
    this.circle = circle;
    this.groups = groups;
    this.total = total;
  }

  /**
   * @param {import('./gauge.js').Circle} circle
   * @param {{ tile: Tile, masks: import('./masks.js').Masks }[]} candidates
   */
  static inside(circle, candidates) {
    const groups = [];
    let total = 0;
    for (const { tile, masks } of candidates) {
      const { nearestM: measure, rowsInside } = circle.gauge(tile.frame);
      const { boxes, blockCount } = tile;
      for (let block = 0; block < blockCount; block++) {
        if (masks[block] === 0) continue;
        const nearestM = measure(boxes, block * 4);
        if (nearestM < 0) continue;
        const mask = rowsInside(tile, block, masks[block]);
        if (mask === 0) continue;
        const count = mask === -1 ? BLOCK_ROWS : countBits(mask);
        groups.push({ tile, block, mask, count, nearestM });
        total += count;
      }
    }
    return new Matches(circle, groups, total);
  }

  /**
   * @param {(tile: Tile, block: number) => number} maskOf The rows of a block to keep.
   * @returns {Matches}
   */
  where(maskOf) {
    const groups = [];
    let total = 0;
    for (const group of this.groups) {
      const { tile, block } = group;
      const mask = group.mask & maskOf(tile, block);
      if (mask === 0) continue;
      const count = mask === group.mask ? group.count : countBits(mask);
      groups.push({ tile, block, mask, count, nearestM: group.nearestM });
      total += count;
    }
    return new Matches(this.circle, groups, total);
  }

  /**
   * @param {number[]} positions Ascending, each below `total`.
   * @returns {Hit[]} The matches at those positions, counting through the blocks.
   */
  hitsAt(positions) {
    let index = 0;
    let passed = 0;
    return positions.map((position) => {
      while (passed + this.groups[index].count <= position) passed += this.groups[index++].count;
      let { mask } = this.groups[index];
      for (let skipped = passed; skipped < position; skipped++) mask &= mask - 1;
      return hitOf(this.groups[index], mask);
    });
  }

  /** At most `count` matches, taken at even steps; neighbouring blocks lie close, so they scatter. */
  sample(count) {
    return this.hitsAt(evenSteps(this.total, count));
  }
}

/** At most `count` distinct positions below `total`, evenly spaced and ascending. */
export function evenSteps(total, count) {
  const length = Math.min(total, count);
  return Array.from({ length }, (_, index) => Math.floor(((index + 0.5) * total) / length));
}
