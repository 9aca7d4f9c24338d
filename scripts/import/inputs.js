import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ImportError } from './errors.js';
import { hasDataExtension } from './format.js';
import { DEFAULT_CATALOGUE_DIR, resolveTyped, shown, STARTER_DIR } from './paths.js';

export const SOURCES_FILE = 'sources.json';

/**
 * @typedef {object} Request What to pack: the publisher's own `paths`, or the default inputs.
 * @property {string[]} paths Empty for the default inputs.
 * @property {string} [catalogue] The folder that PLACES_DIR named.
 * @property {import('./args.js').Options} options
 */

export const catalogueFromEnvironment = () =>
  process.env.PLACES_DIR ? resolveTyped(process.env.PLACES_DIR) : undefined;

const isFolder = (path) => statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;

function listFolder(folder) {
  const names = readdirSync(folder)
    .filter((name) => !name.startsWith('.') && name !== SOURCES_FILE && !/^readme/i.test(name))
    .sort();
  const isData = (name) => hasDataExtension(name) && !isFolder(join(folder, name));
  const pathsOf = (list) => list.map((name) => join(folder, name));
  return {
    files: pathsOf(names.filter(isData)),
    passedOver: pathsOf(names.filter((name) => !isData(name))),
  };
}

function listPath(path) {
  if (!existsSync(path)) throw new ImportError(`${shown(path)}: there is no such file or folder.`);
  if (!isFolder(path)) {
    if (statSync(path).isFile()) return { files: [path], passedOver: [] };
    throw new ImportError(`${shown(path)}: this is a pipe or a device. Save it to a file first.`);
  }
  const listing = listFolder(path);
  if (listing.files.length > 0) return listing;
  throw new ImportError(
    `${shown(path)}: this folder has no .osm.pbf, .json, .geojson, .ndjson or .csv file.`,
  );
}

function defaultInputs(catalogue = DEFAULT_CATALOGUE_DIR) {
  const starter = listPath(STARTER_DIR);
  const listing = isFolder(catalogue) ? listFolder(catalogue) : undefined;
  return listing?.files.length > 0
    ? [[starter, listing], `the starter places and the catalogue in ${shown(catalogue)}`]
    : [[starter], `the starter places (there is no catalogue in ${shown(catalogue)})`];
}

/**
 * @param {Request} request
 * @returns {{ files: string[], passedOver: string[], description: string }}
 */
export function listInputs({ paths, catalogue }) {
  const [listings, description] =
    paths.length > 0
      ? [paths.map(listPath), paths.map(shown).join(', ')]
      : defaultInputs(catalogue);
  const files = [...new Set(listings.flatMap((listing) => listing.files))];
  const passedOver = listings.flatMap((listing) => listing.passedOver);
  return { files, passedOver: passedOver.filter((path) => !files.includes(path)), description };
}
