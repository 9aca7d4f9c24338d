import { existsSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPlacesSource } from '../../services/places/placesSource.js';

/** The manifest of a pack on disk, and a reader of its tiles. */
export function readPack(dir) {
  const path = join(dir, 'manifest.json');
  if (!existsSync(path)) {
    throw new Error(`There is no pack in ${dir}. Build one with "npm run places".`);
  }
  try {
    const manifest = JSON.parse(readFileSync(path, 'utf8'));
    return { manifest, readTile: (name) => readFile(join(dir, `${name}.tile`)) };
  } catch (cause) {
    throw new Error(`${path} cannot be read. Rebuild the pack with "npm run places".`, { cause });
  }
}

/**
 * The app's own source, over a pack on disk.
 * @param {string} dir
 * @returns {import('../../services/places/placesSource.js').PlacesSource}
 */
export const openPack = (dir) => createPlacesSource(readPack(dir));
