import { basename } from 'node:path';
import { ImportError } from './errors.js';
import { readBytes, readHead } from './text.js';

const EXTENSION = /\.(ndjson|jsonl|geojsonl|geojson|json|csv|tsv|osm\.pbf|pbf)(\.gz)?$/i;

const SUPPORTED = 'This command reads .osm.pbf, Overpass JSON, GeoJSON, NDJSON and CSV.';

/** What people download by mistake, by its first bytes. */
const UNSUPPORTED = [
  [/^PK\x03\x04/, 'a zip archive or an Excel workbook. Unzip it, or save the sheet as CSV'],
  [/^\xd0\xcf\x11\xe0/, 'an Excel workbook. Save the sheet as CSV'],
  [/^BZh\d/, 'a bzip2 archive. Download the .osm.pbf instead'],
  [/^\x00\x00\x27\x0a/, 'a shapefile. Convert it to GeoJSON'],
  [/^SQLite format/, 'a GeoPackage or SQLite database. Convert it to GeoJSON'],
  [
    /^(\xef\xbb\xbf)?\s*<(!doctype html|html)|<!doctype html/i,
    'a web page. Download the file again',
  ],
  [/^(\xef\xbb\xbf)?\s*<(\?xml|osm|kml|gpx)/i, 'XML. Convert it, or export JSON instead'],
];

export const unknownFormat = (what) =>
  new ImportError(`unknown format${what ? `: this is ${what}` : ''}. ${SUPPORTED}`);

/** Whether a file in an input folder is named like one that holds places. */
export const hasDataExtension = (name) => EXTENSION.test(name);

/** A file's name without folder or extensions: its key in sources.json. */
export const stemOf = (path) => basename(path).replace(EXTENSION, '');

/** Whether the text opens with a one-line object that is a place, and not a list of places. */
function opensWithRecord(head) {
  try {
    const { features, elements } = JSON.parse(head.trimStart().split(/[\r\n]/, 1)[0]);
    return !Array.isArray(features ?? elements);
  } catch {
    return false;
  }
}

async function firstBytes(path) {
  for await (const chunk of readBytes(path)) return chunk.toString('latin1', 0, 256);
  return '';
}

/**
 * Tells a file's format from its content, and from its name where the content leaves it open.
 * @returns {Promise<'pbf' | 'ndjson' | 'json' | 'csv'>}
 */
export async function detectFormat(path) {
  const magic = await firstBytes(path);
  if (magic === '') throw new ImportError('the file is empty.');
  if (magic.startsWith('OSMHeader', 6)) return 'pbf';
  const known = UNSUPPORTED.find(([pattern]) => pattern.test(magic));
  if (known) throw unknownFormat(known[1]);
  const isUtf16 = /^(\xff\xfe|\xfe\xff)/.test(magic);
  const controlBytes = magic.match(/[\x00-\x08\x0e-\x1f]/g)?.length ?? 0;
  if (!isUtf16 && controlBytes > magic.length / 32) throw unknownFormat('not text');

  const extension = EXTENSION.exec(path)?.[1].toLowerCase() ?? '';
  if (['csv', 'tsv'].includes(extension)) return 'csv';
  const head = await readHead(path);
  if (/^\s*\[/.test(head)) return 'json';
  if (['ndjson', 'jsonl', 'geojsonl'].includes(extension)) return 'ndjson';
  if (/^\s*\{/.test(head)) return opensWithRecord(head) ? 'ndjson' : 'json';
  return 'csv';
}
