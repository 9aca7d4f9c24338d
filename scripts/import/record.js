import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import * as v from 'valibot';
import { RECORD_FILE } from './packFolder.js';
import { CITIES_FILE, fromRecorded, PROJECT_DIR, toRecorded } from './paths.js';
import { sourcesFileBeside } from './sources.js';

const RECORD = v.object({
  paths: v.array(v.string()),
  catalogue: v.optional(v.string()),
  options: v.looseObject({}),
  files: v.array(v.object({ path: v.string(), size: v.number(), modified: v.number() })),
  code: v.string(),
});

/** @typedef {v.InferOutput<typeof RECORD>} BuildRecord What a pack was built from, and by. */

const IMPORTED = /(?:^(?:import|export|\}).* from |await import\()'([^']+)'/gm;

/** A hash of the command, of every module and table that it imports, and of its libraries. */
function hashCode() {
  const hash = createHash('sha256').update(readFileSync(CITIES_FILE));
  const modules = new Set([join(PROJECT_DIR, 'scripts/places.js')]);
  for (const path of modules) {
    const source = readFileSync(path, 'utf8');
    hash.update(source);
    for (const [, name] of source.matchAll(IMPORTED)) {
      const imported = name.startsWith('.')
        ? resolve(dirname(path), name)
        : join(PROJECT_DIR, 'node_modules', name, 'package.json');
      if (existsSync(imported)) modules.add(imported);
    }
  }
  return hash.digest('hex');
}

/**
 * @param {import('./inputs.js').Request} request
 * @param {string[]} files
 * @returns {BuildRecord}
 */
export function recordOf({ paths, catalogue, options }, files) {
  const sourceLists = [...new Set(files.map(sourcesFileBeside))].filter(existsSync);
  return {
    paths: paths.map(toRecorded),
    catalogue: catalogue && toRecorded(catalogue),
    options,
    files: [...files, ...sourceLists].map((path) => {
      const { size, mtimeMs } = statSync(path);
      return { path: toRecorded(path), size, modified: mtimeMs };
    }),
    code: hashCode(),
  };
}

/** @returns {BuildRecord | undefined} Nothing, for a pack whose record is missing or damaged. */
export function readRecord(dir) {
  try {
    return v.parse(RECORD, JSON.parse(readFileSync(join(dir, RECORD_FILE), 'utf8')));
  } catch {
    return undefined;
  }
}

/** @returns {import('./inputs.js').Request} */
export const requestOf = ({ paths, catalogue, options }) => ({
  paths: paths.map(fromRecorded),
  catalogue: catalogue && fromRecorded(catalogue),
  options,
});
