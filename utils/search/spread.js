import { RADIANS_PER_DEGREE } from '../geo.js';
import { METRES_PER_DEGREE } from './gauge.js';
import { evenSteps, hitOf } from './matches.js';

/** How many matches are looked at for each one that is wanted. */
const SAMPLES_PER_PICK = 3;
const FINEST_ZOOM = 4;

const withinRim = (offset) => (offset > 1 ? 1 : offset < -1 ? -1 : offset);

/**
 * Lays matches on a flat map with the fix in the middle and the radius as the unit. It is rough
 * near a pole, and serves only to choose among places, never to position them.
 * @param {import('./gauge.js').Circle} circle
 */
export function plotter({ centre, radiusM }) {
  const perLat = METRES_PER_DEGREE / radiusM;
  const perLng = perLat * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return (hit) => ({
    hit,
    x: withinRim((((hit.lng - centre.lng + 540) % 360) - 180) * perLng),
    y: withinRim((hit.lat - centre.lat) * perLat),
  });
}

/**
 * A sample follows the crowd, and would miss a lone place on the outskirts. Such places lie in
 * blocks wider than a cell, so those blocks give all their rows.
 */
function outskirts(matches, cellM) {
  const cellDeg = cellM / METRES_PER_DEGREE;
  const narrowing = Math.cos(matches.circle.centre.lat * RADIANS_PER_DEGREE);
  const hits = [];
  for (const group of matches.groups) {
    const { boxes, frame } = group.tile;
    const at = group.block * 4;
    const side = Math.max(boxes[at + 1] - boxes[at], (boxes[at + 3] - boxes[at + 2]) * narrowing);
    if (side <= cellDeg * frame.scale) continue;
    for (let rest = group.mask; rest !== 0; rest &= rest - 1) hits.push(hitOf(group, rest));
  }
  return hits;
}

/**
 * At most `max` matches that picture them all. The occupied cells of a coarse grid get one each;
 * finer grids then spend what is left where places crowd.
 * @param {import('./matches.js').Matches} matches
 * @returns {import('./matches.js').Hit[]}
 */
export function spread(matches, max) {
  if (matches.total <= max || max < 1) return matches.sample(max);

  const { circle } = matches;
  const side = Math.floor(Math.sqrt(max));
  const points = [
    ...matches.sample(max * SAMPLES_PER_PICK),
    ...outskirts(matches, (2 * circle.radiusM) / side),
  ].map(plotter(circle));

  const chosen = [];
  for (let cells = side; cells <= side * FINEST_ZOOM && chosen.length < max; cells *= 2) {
    const half = (cells / 2) * (1 - 1e-9);
    const cellOf = ({ x, y }) => Math.floor((x + 1) * half) * cells + Math.floor((y + 1) * half);
    const taken = new Uint8Array(cells * cells);
    for (const point of chosen) taken[cellOf(point)] = 1;
    const fresh = points.filter((point) => {
      const cell = cellOf(point);
      if (taken[cell] === 1) return false;
      taken[cell] = 1;
      return true;
    });
    for (const index of evenSteps(fresh.length, max - chosen.length)) chosen.push(fresh[index]);
  }
  return chosen.map((point) => point.hit);
}
