import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CATEGORIES } from '../../constants/categories.js';
import { buildPack } from './buildPack.js';
import { createMerger } from './merge.js';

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

      const { manifest, tileCount, tiles } = buildPack(places, { sources, cities });
      for (const [name, bytes] of tiles) {
        await writeFile(join(dir, `${name}.tile`), bytes);
        onProgress?.(`tile ${manifest.tiles.length} of ${tileCount}`);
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
        tiles: tileCount,
        bytes: manifest.tiles.reduce((sum, tile) => sum + tile.bytes, 0),
      };
    },
  };
}
