import { distanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geo.js';
import { lowestBit } from './masks.js';
import { BLOCK_ROWS } from './tileFormat.js';

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
/** Covers rounding, and the difference between a chord and its arc at these distances. */
const SLACK = 1e-5;

/** The frame of boxes that are given in plain degrees. */
export const DEGREES = { scale: 1, south: 0, west: 0 };

/**
 * A circle on the globe, with two flat measures that need no trigonometry: for any point inside
 * it, one is never more than the haversine distance and the other never less. Only the few points
 * for which they disagree about the radius are measured in full, so every answer is exact.
 */
export class Circle {
  /** @param {import('../geo.js').Point} centre */
  constructor(centre, radiusM) {
    this.centre = centre;
    this.radiusM = radiusM;

    // The haversine weighs longitude by the cosines of both latitudes; these bound the other one.
    const reach = (radiusM / EARTH_RADIUS_M) * (1 + SLACK);
    const lat = Math.abs(centre.lat) * RADIANS_PER_DEGREE;
    const cos = Math.cos(lat);
    const holdsPole = lat + reach >= Math.PI / 2;
    const halfTurn = holdsPole ? Math.PI / 2 : Math.asin(Math.min(1, Math.sin(reach) / cos)) / 2;
    const curving = (Math.sin(halfTurn) / halfTurn) ** 2;
    this.leastWidthSq = holdsPole ? 0 : cos * Math.cos(lat + reach) * curving;
    this.mostWidthSq = cos * Math.cos(Math.max(0, lat - reach));
  }

  /**
   * The circle in a tile's own units. Boxes are four numbers each: south, north, west, east.
   * @param {{ scale: number, south: number, west: number }} frame
   */
  gauge({ scale, south, west }) {
    const { centre, radiusM, leastWidthSq, mostWidthSq } = this;
    const y = centre.lat * scale - south;
    const x = centre.lng * scale - west;
    const halfWay = 180 * scale;
    const round = 360 * scale;
    const unitM = METRES_PER_DEGREE / scale;
    const insideSq = ((radiusM / unitM) * (1 - SLACK)) ** 2;
    const outsideSq = ((radiusM / unitM) * (1 + SLACK)) ** 2;
    const leastUnitM = unitM * (1 - SLACK);
    const { sqrt } = Math;

    return {
      /** A distance in metres that no match in the box is nearer than; -1 if it can hold none. */
      nearestM(boxes, at) {
        const below = boxes[at] - y;
        const above = y - boxes[at + 1];
        const before = boxes[at + 2] - x;
        const beyond = x - boxes[at + 3];
        const dy = below > 0 ? below : above > 0 ? above : 0;
        let dx = 0;
        if (before > 0) dx = before < round + beyond ? before : round + beyond;
        else if (beyond > 0) dx = beyond < round + before ? beyond : round + before;
        const nearestSq = dy * dy + dx * dx * leastWidthSq;
        return nearestSq > outsideSq ? -1 : sqrt(nearestSq) * leastUnitM;
      },

      /** The rows of a block's mask that lie in the circle. */
      rowsInside(tile, block, mask) {
        const { boxes, ys, xs } = tile;
        const at = block * 4;
        const toSouth = y - boxes[at];
        const toNorth = boxes[at + 1] - y;
        const toWest = x - boxes[at + 2];
        const toEast = boxes[at + 3] - x;
        const farY = toSouth > toNorth ? toSouth : toNorth;
        const farX = toWest > toEast ? toWest : toEast;
        if (farY * farY + farX * farX * mostWidthSq <= insideSq) return mask;

        let inside = mask;
        for (let rest = mask; rest !== 0; rest &= rest - 1) {
          const bit = lowestBit(rest);
          const row = block * BLOCK_ROWS + bit;
          const dy = ys[row] - y;
          let dx = xs[row] - x;
          if (dx > halfWay) dx -= round;
          else if (dx < -halfWay) dx += round;
          if (dy * dy + dx * dx * mostWidthSq <= insideSq) continue;
          if (
            dy * dy + dx * dx * leastWidthSq > outsideSq ||
            distanceM(centre, { lat: tile.latOf(row), lng: tile.lngOf(row) }) > radiusM
          ) {
            inside ^= 1 << bit;
          }
        }
        return inside;
      },
    };
  }
}
