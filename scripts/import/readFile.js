import { stat } from 'node:fs/promises';
import { CATEGORIES } from '../../constants/categories.js';
import { ImportError, SKIP } from './errors.js';
import { detectFormat } from './format.js';
import { MIRROR_SAMPLE, mirroredCity } from './mirrored.js';
import { readCsv } from './readers/csv.js';
import { readJson } from './readers/json.js';
import { readNdjson } from './readers/ndjson.js';
import { readPbf } from './readers/pbf.js';
import { toRow } from './row.js';
import { count, Tally } from './tally.js';

/**
 * @typedef {object} Sink Where a reader puts what it finds.
 * @property {(fields: object, where: number | string) => void} add
 * @property {(reason: string, where: number | string) => void} skip
 * @property {(credit: import('./sources.js').Credit) => void} credit
 * @property {(bytesOnDisk: number, pass?: number, passes?: number) => void} progress
 *
 * @typedef {(path: string, sink: Sink) => Promise<void>} Reader
 */

const FORMATS = {
  ndjson: { read: readNdjson, unit: 'line' },
  csv: { read: readCsv, unit: 'line' },
  json: { read: readJson, unit: 'item' },
  pbf: { read: readPbf },
};

/** A file that is wrong throughout is refused after this many rows, and not at its end. */
const EARLY_CHECK_ROWS = 20_000;

const SWAP_ADVICE = 'Swap them: latitude is lat or y, and GeoJSON puts longitude first.';

/** Faults that belong to the file, and not to its rows, once they outnumber the sound rows. */
const FILE_FAULTS = {
  [SKIP.swapped]: SWAP_ADVICE,
  [SKIP.projected]: 'Convert them to WGS84 (EPSG:4326), with QGIS or ogr2ogr.',
  [SKIP.badCoordinates]: 'Write them as decimal degrees, such as 37.5665.',
  [SKIP.brokenName]: 'Export the file again as UTF-8.',
  [SKIP.noCategory]: `Add a category column, or pass --category with one of ${CATEGORIES.join(', ')}.`,
};

function checkForFileFault(skipped, kept) {
  const soundPositions = kept + skipped.rowsWith(SKIP.noCategory);
  for (const [reason, advice] of Object.entries(FILE_FAULTS)) {
    const rows = skipped.rowsWith(reason);
    if (rows <= (reason === SKIP.noCategory ? kept : soundPositions)) continue;
    throw new ImportError(
      `${reason} in ${count(rows, 'row')} (${skipped.examplesOf(reason)}). ${advice}`,
    );
  }
}

/**
 * Reads one input of any format, and hands on each sound row.
 * @param {string} path
 * @param {object} context
 * @param {import('./args.js').Options} context.options
 * @param {object[]} context.cities
 * @param {(row: object) => void} context.onRow
 * @param {(fraction: number) => void} context.onProgress
 * @returns {Promise<{ kept: number, skipped: Tally, unrated: Tally, found?: object }>} `found` is
 *   the credit that the file itself implies.
 */
export async function readFile(path, { options, cities, onRow, onProgress }) {
  const { read, unit } = FORMATS[await detectFormat(path)];
  const { size } = await stat(path);
  const result = { kept: 0, skipped: new Tally(unit), unrated: new Tally(unit) };
  const { skipped, unrated } = result;
  const sample = [];

  await read(path, {
    add(fields, where) {
      const { row, ratingDropped, skip, value } = toRow(fields, options.category);
      if (skip) {
        skipped.add(skip, where, value);
        if (skipped.total === EARLY_CHECK_ROWS && result.kept === 0) checkForFileFault(skipped, 0);
        return;
      }
      if (ratingDropped) unrated.add('not 0 to 5 with a whole count', where);
      if (sample.length < MIRROR_SAMPLE) sample.push({ lat: row.lat, lng: row.lng });
      result.kept += 1;
      onRow(row);
    },
    skip: (reason, where) => skipped.add(reason, where),
    credit(credit) {
      result.found = { ...result.found, ...credit };
    },
    progress: (bytes, pass = 0, passes = 1) => onProgress((pass + bytes / size) / passes),
  });

  checkForFileFault(skipped, result.kept);
  if (result.kept === 0) {
    const reasons = skipped.total > 0 ? ` Skipped ${skipped.lines().join('; ')}.` : '';
    throw new ImportError(`it has no places.${reasons}`);
  }
  const city = !options.trustCoordinates && mirroredCity(sample, cities);
  if (city) {
    throw new ImportError(
      `latitude and longitude look swapped: the other way round, its places lie in ${city}. ${SWAP_ADVICE} If they are right, pass --trust-coordinates.`,
    );
  }
  return result;
}
