import { distanceM } from '../geo.js';
import { suggestedScore } from '../ranking.js';
import { hitOf } from './matches.js';

/** Blocks are queued by their best possible score, rounded up to this many steps a point. */
const STEPS_PER_POINT = 10_000;

// Last is best, so that the best leaves by `pop`. Exact ties keep the pack's order.
const worstFirst = (a, b) =>
  a.score - b.score ||
  b.distanceM - a.distanceM ||
  b.tile.firstSerial + b.row - (a.tile.firstSerial + a.row);

/**
 * Hands out matches in order, and opens a block only when it could hold the next one. With no
 * ratings the Suggested score falls with distance alone, so one order serves both sorts.
 */
export class Ordering {
  /**
   * @param {import('./matches.js').Matches} matches
   * @param {boolean} usesRatings
   */
  constructor(matches, usesRatings) {
    this.matches = matches;
    this.usesRatings = usesRatings;
    /** Measured, and not yet handed out. */
    this.waiting = [];

    // A block's bound and its index share one number, so the engine sorts with no comparator.
    const { groups } = matches;
    const { length } = groups;
    const perMetre = suggestedScore({ distanceM: 1 });
    const queue = new Float64Array(length);
    for (let index = 0; index < length; index++) {
      const { tile, block, nearestM } = groups[index];
      const best = nearestM * perMetre + (usesRatings ? (tile.bestScores[block] ?? 0) : 0);
      queue[index] = (Math.floor(best * STEPS_PER_POINT) + 2) * length + index;
    }
    this.queue = queue.sort();
    this.unopened = length;
  }

  /** The bound of the best unopened block, in steps. No row in it, or in any other, reaches it. */
  bound() {
    if (this.unopened === 0) return -Infinity;
    return Math.floor(this.queue[this.unopened - 1] / this.queue.length);
  }

  openBlock() {
    const { matches, queue, waiting } = this;
    const group = matches.groups[queue[this.unopened - 1] - this.bound() * queue.length];
    this.unopened--;
    for (let rest = group.mask; rest !== 0; rest &= rest - 1) {
      const hit = hitOf(group, rest);
      hit.distanceM = distanceM(matches.circle.centre, hit);
      if (this.usesRatings) group.tile.addRating(hit.row, hit);
      hit.score = suggestedScore(hit);
      waiting.push(hit);
    }
  }

  /** @returns {import('./matches.js').Hit[]} The next `count` matches, or all that are left. */
  take(count) {
    const { waiting } = this;
    const taken = [];
    for (;;) {
      const sure = this.bound() / STEPS_PER_POINT;
      while (taken.length < count && waiting.length > 0) {
        if (waiting[waiting.length - 1].score < sure) break;
        taken.push(waiting.pop());
      }
      if (taken.length >= count || this.unopened === 0) return taken;

      // Growing by half each round keeps the rounds, and so the sorts, few.
      const enough = Math.max(count - taken.length, waiting.length * 1.5);
      do this.openBlock();
      while (this.unopened > 0 && waiting.length < enough);
      waiting.sort(worstFirst);
    }
  }
}
