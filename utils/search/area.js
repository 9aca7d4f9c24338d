import { CENTRE_MARGIN_M, distanceM } from '../geo.js';
import { Circle } from './gauge.js';
import { Matches } from './matches.js';
import { Results } from './results.js';

/**
 * The candidates of one search around a rounded centre, with a margin, from which the answer for
 * any fix near that centre follows at once. It shares its tiles with other searches, and owns at
 * most one bit for each of their rows.
 */
export class Area {
  /**
   * @param {import('../geo.js').Point} centre
   * @param {number} radiusKm
   * @param {{ tile: import('./tile.js').Tile, masks: Int32Array }[]} candidates
   * @param {string} fetchedAt
   */
  constructor(centre, radiusKm, candidates, fetchedAt) {
    this.centre = centre;
    this.radiusKm = radiusKm;
    this.candidates = candidates;
    this.fetchedAt = fetchedAt;
  }

  /** The circle that holds the matches of every fix which an area answers for. */
  static reach(centre, radiusKm) {
    return new Circle(centre, radiusKm * 1000 + CENTRE_MARGIN_M);
  }

  /** Whether `from` can answer for a fix. It can for any that rounds to the centre. */
  covers(fix) {
    return distanceM(this.centre, fix) <= CENTRE_MARGIN_M;
  }

  /**
   * @param {import('../geo.js').Point} fix
   * @param {import('../ranking.js').Sort} [sort]
   * @throws {RangeError} For a fix that it does not cover, where the list could come out short.
   */
  from(fix, sort = 'distance') {
    if (!this.covers(fix)) throw new RangeError('The fix is too far from the centre of this area.');
    const circle = new Circle({ lat: fix.lat, lng: fix.lng }, this.radiusKm * 1000);
    return new Results(Matches.inside(circle, this.candidates), sort, this.fetchedAt);
  }
}
