import { plotter } from './spread.js';

const OUTINGS = ['sight', 'museum', 'park'];
const TURNS = [...OUTINGS, 'restaurant', 'shopping', 'cafe'];
const SAMPLES_PER_CATEGORY = 40;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Takes from each pool in turn, so that no category crowds out the others. */
function* inTurn(matches, categories, poolSize) {
  let pools = categories.map((category) =>
    matches
      .where((tile, block) => tile.flags[category]?.[block])
      .sample(poolSize)
      .map(plotter(matches.circle)),
  );
  while ((pools = pools.filter((pool) => pool.length > 0)).length > 0) yield* pools;
}

function* poolsOf(matches, poolSize) {
  const isNotable = (tile, block) => tile.flags.notable[block];
  yield* inTurn(matches.where(isNotable), TURNS, poolSize);
  const others = matches.where((tile, block) => ~isNotable(tile, block));
  yield* inTurn(others, OUTINGS, poolSize);
}

/**
 * "Worth the trip": notable places of varied categories, then sights, museums and parks if those
 * run out. Each is the one nearest to the next point of a spiral from the fix to the rim, so they
 * differ in both distance and direction. No name appears twice.
 * @param {import('./matches.js').Matches} matches
 * @param {(hit: import('./matches.js').Hit) => import('./tile.js').Place} toPlace
 */
export function highlights(matches, count, toPlace) {
  const byName = new Map();
  if (count < 1) return [];

  for (const pool of poolsOf(matches, Math.max(count, SAMPLES_PER_CATEGORY))) {
    const reach = (byName.size + 0.5) / count;
    const x = reach * Math.sin(byName.size * GOLDEN_ANGLE);
    const y = reach * Math.cos(byName.size * GOLDEN_ANGLE);
    const misses = pool.map((point) => (point.x - x) ** 2 + (point.y - y) ** 2);
    const [{ hit }] = pool.splice(misses.indexOf(Math.min(...misses)), 1);
    const place = toPlace(hit);
    if (!byName.has(place.name)) byName.set(place.name, place);
    if (byName.size >= count) break;
  }
  return [...byName.values()];
}
