import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORIES } from '../../constants/categories.js';
import { encodeTile } from './encodeTile.js';
import { layOutPack } from './layOut.js';
import { createMerger } from './merge.js';

/** Below this, starting threads takes longer than the work. */
const FEWEST_TILES_FOR_THREADS = 8;

async function encodeAll(groups) {
  if (groups.length < FEWEST_TILES_FOR_THREADS) return groups.map(encodeTile);
  const { encodeInParallel } = await import('./encodePool.js');
  return encodeInParallel(groups);
}

/** Metro finds assets through literal `require` calls; each runs only when its tile is wanted. */
const moduleOf = (manifest) =>
  [
    '// Written by "npm run places".',
    "export const manifest = require('./manifest.json');",
    'export const tiles = {',
    ...manifest.tiles.map(({ name }) => `  ${name}: () => require('./${name}.tile'),`),
    '};',
    '',
  ].join('\n');

/** Collects rows, and writes them as a pack: see docs/pack-format.md. */
export function createPacker() {
  let merger = createMerger();
  let rowCount = 0;

  return {
    /** @param {import('./merge.js').Row} row */
    add(row) {
      merger.add(row);
      rowCount++;
    },

    /**
     * Ends the packer's work.
     * @param {string} dir An empty folder.
     * @param {object} [options]
     * @param {object[]} [options.sources] The credits that Settings lists.
     * @param {object} [options.inputs] Kept beside the pack, and out of the app's bundle.
     * @param {object[]} [options.cities] Only those that the pack covers are kept.
     * @param {(status: string) => void} [options.onProgress]
     */
    async write(dir, { sources, inputs = {}, cities, onProgress } = {}) {
      const places = merger.finish();
      // Its index is as large as the places themselves, and is of no more use.
      merger = null;

      const { groups, manifest, list } = layOutPack(places, { sources, cities });
      for await (const tile of await encodeAll(groups)) {
        await writeFile(join(dir, `${list(tile)}.tile`), tile.bytes);
        onProgress?.(`tile ${manifest.tiles.length} of ${groups.length}`);
      }
      await writeFile(join(dir, 'manifest.json'), JSON.stringify(manifest));
      await writeFile(join(dir, 'index.js'), moduleOf(manifest));
      await writeFile(join(dir, 'inputs.json'), JSON.stringify(inputs, null, 2));

      const byCategory = Object.fromEntries(CATEGORIES.map((category) => [category, 0]));
      for (const { category } of places) byCategory[category]++;
      return {
        places: places.length,
        merged: rowCount - places.length,
        byCategory,
        tiles: groups.length,
        bytes: manifest.tiles.reduce((sum, tile) => sum + tile.bytes, 0),
      };
    },
  };
}
