import { isAbsolute, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIR = fileURLToPath(new URL('../..', import.meta.url));
export const STARTER_DIR = resolve(PROJECT_DIR, 'data/starter');
export const CITIES_FILE = resolve(PROJECT_DIR, 'data/cities.json');
export const DEFAULT_PACK_DIR = resolve(PROJECT_DIR, 'assets/pack');
export const DEFAULT_CATALOGUE_DIR = resolve(PROJECT_DIR, '../shared/places');

/** npm runs a script in the project's folder, and passes on the one where it was typed. */
const TYPED_IN = (process.env.npm_lifecycle_event === 'places' && process.env.INIT_CWD) || '.';

export const resolveTyped = (path) => resolve(TYPED_IN, path);

/** Whether `path` is `folder` or lies in it. */
export function isWithin(folder, path) {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

const shortenedFrom = (folder, path) => (isWithin(folder, path) && relative(folder, path)) || path;

/** A path as messages show it. */
export const shown = (path) => shortenedFrom(resolve(TYPED_IN), path);

/** A path as a pack records it: one inside the project survives the project's being moved. */
export const toRecorded = (path) => shortenedFrom(PROJECT_DIR, path);
export const fromRecorded = (path) => resolve(PROJECT_DIR, path);
