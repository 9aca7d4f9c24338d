import { distanceM } from '../geo.js';
import { highlights } from './highlights.js';
import { Ordering } from './ordering.js';
import { pick } from './pick.js';
import { spread } from './spread.js';

/** @typedef {import('./tile.js').Place} Place */

/** Every match around one exact fix. Places are built only as they are asked for. */
export class Results {
  /**
   * @param {import('./matches.js').Matches} matches
   * @param {import('../ranking.js').Sort} sort
   * @param {string} fetchedAt
   */
  constructor(matches, sort, fetchedAt) {
    /** How many places match. */
    this.total = matches.total;
    /** Whether any of them has a rating. If none has, Suggested is the order of distance. */
    this.hasRatings = matches.groups.some(
      ({ tile, block, mask }) => (tile.flags.rated[block] & mask) !== 0,
    );
    this.matches = matches;
    this.sort = sort;
    this.toPlace = (hit) =>
      hit.tile.placeOf(hit.row, distanceM(matches.circle.centre, hit), fetchedAt);
    this.ordering = null;
    this.listed = [];
  }

  /**
   * The first `count` places in order. A larger count continues the list, with the same objects.
   * @returns {Place[]}
   */
  first(count) {
    this.ordering ??= new Ordering(this.matches, this.sort === 'suggested' && this.hasRatings);
    for (const hit of this.ordering.take(count - this.listed.length)) {
      this.listed.push(this.toPlace(hit));
    }
    return this.listed.slice(0, count);
  }

  /** @returns {Place[]} At most `max` places that picture all matches; all of them if they fit. */
  spread(max) {
    return spread(this.matches, max).map(this.toPlace);
  }

  /** @returns {Place[]} At most `count` places for "Worth the trip". */
  highlights(count) {
    return highlights(this.matches, count, this.toPlace);
  }

  /**
   * @param {import('../random.js').Random} random
   * @param {Set<string>} [excludedIds]
   * @returns {Place | null} Any match, near ones more often; null once all are excluded.
   */
  pick(random, excludedIds = new Set()) {
    const hit = pick(this.matches, random, excludedIds);
    return hit && this.toPlace(hit);
  }
}
