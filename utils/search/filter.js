import { readKeyword } from '../vocabulary.js';
import { findText } from './freeText.js';

/**
 * Turns a search's categories and keyword into a test of whole tiles.
 * @param {{ categories?: string[], keyword?: string | null }} query
 * @param {{ categories: string[], tagNumbers: Map<string, number> }} legend
 * @returns {(tile: import('./tile.js').Tile) => import('./masks.js').Masks}
 */
export function compileFilter({ categories, keyword }, legend) {
  const chosen = legend.categories.filter((category) => categories?.includes(category) ?? true);
  const chosenKey = chosen.join();
  if (!keyword?.trim()) return (tile) => tile.rowsIn(chosen, chosenKey);

  const { tags, isFood } = readKeyword(keyword);
  const numbers = tags.map((tag) => legend.tagNumbers.get(tag)).filter((tag) => tag !== undefined);
  const findNamed = isFood ? (tile) => tile.noRows() : findText(keyword);

  return (tile) => {
    const within = tile.rowsIn(chosen, chosenKey);
    const found = findNamed(tile, within);
    for (const number of numbers) tile.tags.findRows(number, null, within, found);
    return found;
  };
}
