import { distanceM } from '../geo.js';
import { serialOf } from './tile.js';
import { BLOCK_ROWS } from './tileFormat.js';

const MOST_DRAWS = 8;

/**
 * "Pick for me": the nearest of one to eight fair draws. Near places win most often, and since one
 * time in eight there is a single draw, the farthest can win too.
 * @param {import('./matches.js').Matches} matches
 * @param {import('../random.js').Random} random
 * @param {Iterable<string>} excludedIds
 * @returns {import('./matches.js').Hit | null}
 */
export function pick(matches, random, excludedIds) {
  const excluded = new Map();
  for (const id of excludedIds) {
    const serial = serialOf(id);
    const block = Math.floor(serial / BLOCK_ROWS);
    excluded.set(block, excluded.get(block) | (1 << (serial % BLOCK_ROWS)));
  }
  const left = matches.where((tile, block) => ~excluded.get(tile.firstSerial / BLOCK_ROWS + block));
  if (left.total === 0) return null;

  const length = 1 + Math.floor(random() * MOST_DRAWS);
  const draws = Array.from({ length }, () => Math.floor(random() * left.total));
  const away = (hit) => distanceM(matches.circle.centre, hit);
  return left
    .hitsAt(draws.sort((a, b) => a - b))
    .reduce((nearest, hit) => (away(hit) < away(nearest) ? hit : nearest));
}
