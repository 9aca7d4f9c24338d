import { readKeyword } from '../vocabulary.js';
import { findText } from './freeText.js';
import { addRows } from './masks.js';

/** Reading names costs more than measuring blocks, so blocks out of reach are dropped first. */
function nearCircle(tile, masks, circle) {
  const { nearestM } = circle.gauge(tile.frame);
  const near = masks.slice();
  for (let block = 0; block < near.length; block++) {
    if (nearestM(tile.boxes, block * 4) < 0) near[block] = 0;
  }
  return near;
}

/**
 * Turns a search's categories and keyword into a test of whole tiles.
 * @param {{ categories?: string[], keyword?: string | null }} query
 * @param {{ categories: string[], tagNumbers: Map<string, number> }} legend
 * @param {import('./gauge.js').Circle} circle Rows outside it may be left out, or kept.
 * @returns {(tile: import('./tile.js').Tile) => import('./masks.js').Masks}
 */
export function compileFilter({ categories, keyword }, legend, circle) {
  const chosen = legend.categories.filter((category) => categories?.includes(category) ?? true);
  const chosenKey = chosen.join();
  if (!keyword?.trim()) return (tile) => tile.rowsIn(chosen, chosenKey);

  const { tags, isFood } = readKeyword(keyword);
  const numbers = tags.map((tag) => legend.tagNumbers.get(tag)).filter((tag) => tag !== undefined);
  // A place is not tagged with its own category, since the masks already say it.
  const wholeCategories = chosen.filter((category) => tags.includes(category));
  const findNamed = isFood ? null : findText(keyword);

  return (tile) => {
    const within = tile.rowsIn(chosen, chosenKey);
    const found = findNamed ? findNamed(tile, nearCircle(tile, within, circle)) : tile.noRows();
    for (const number of numbers) tile.tags.findRows(number, null, within, found);
    for (const category of wholeCategories) addRows(found, tile.flags[category]);
    return found;
  };
}
