import { parseArgs } from 'node:util';
import { CATEGORIES } from '../../constants/categories.js';
import { ImportError } from './errors.js';
import { categoryNamed } from './fields.js';
import { DEFAULT_PACK_DIR, resolveTyped } from './paths.js';

export const HELP = `Builds the pack of places that the app bundles.

Usage: npm run places -- [FILE_OR_FOLDER...] [options]

Given files or folders, it packs just those: .osm.pbf, Overpass JSON, GeoJSON, NDJSON
or CSV, plain or gzipped. Given none, it packs the starter places, and the catalogue
in the folder that PLACES_DIR names (by default ../shared/places) if there is one.

Options:
  --out DIR            Where the pack goes (default: assets/pack)
  --category NAME      For rows that state none: ${CATEGORIES.join(', ')}
  --credit TEXT        Whom Settings credits (OpenStreetMap is credited automatically)
  --licence TEXT       The data's licence
  --year YYYY          The year that the data dates from
  --trust-coordinates  Accept valid coordinates that look swapped
  --if-stale           Repeat the pack's last build, if anything in it has changed
  -h, --help           Show this

Examples:
  npm run places -- ~/Downloads/finland-latest.osm.pbf
  npm run places -- markets.csv --category shopping --credit "City of Seoul" --year 2024

The reference is docs/your-own-region.md.`;

const OPTIONS = {
  out: { type: 'string' },
  category: { type: 'string' },
  credit: { type: 'string' },
  licence: { type: 'string' },
  license: { type: 'string' },
  year: { type: 'string' },
  'trust-coordinates': { type: 'boolean' },
  'if-stale': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

/**
 * @typedef {object} Options What the publisher says about the inputs. A pack records these.
 * @property {import('../../constants/categories.js').Category} [category]
 * @property {string} [credit]
 * @property {string} [licence]
 * @property {number} [year]
 * @property {boolean} [trustCoordinates]
 */

const usageError = (message) => new ImportError(`${message}. See: npm run places -- --help`);

function parse(args) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw usageError(error.message.split(/\.\s/)[0]);
  }
}

/** Without `--`, npm takes the options for itself, and the build would ignore them unnoticed. */
function checkNothingSwallowed() {
  const swallowed = ['out', 'category', 'credit', 'licence', 'year', 'if-stale'].find(
    (name) => process.env[`npm_config_${name.replace('-', '_')}`],
  );
  if (swallowed) throw usageError(`npm kept --${swallowed} for itself: put -- before the options`);
}

/**
 * @param {string[]} args
 * @returns {{ help?: boolean, ifStale?: boolean, out: string, paths: string[], options: Options }}
 */
export function readArguments(args) {
  checkNothingSwallowed();
  const { values, positionals } = parse(args);
  const blank = Object.keys(values).find((name) => String(values[name]).trim() === '');
  if (blank) throw usageError(`--${blank} needs a value`);
  if (positionals.includes('')) throw usageError('An input path is empty');

  const category = values.category && categoryNamed(values.category);
  if (values.category && !category) {
    throw usageError(`--category is one of ${CATEGORIES.join(', ')}, not "${values.category}"`);
  }
  if (values.year && !/^(19|20)\d\d$/.test(values.year)) {
    throw usageError(`--year is a year such as 2024, not "${values.year}"`);
  }
  const options = {
    category,
    credit: values.credit,
    licence: values.licence ?? values.license,
    year: values.year && Number(values.year),
    trustCoordinates: values['trust-coordinates'],
  };
  if (positionals.length === 0 && Object.values(options).some(Boolean)) {
    throw usageError('These options describe input files, and no file is given');
  }
  return {
    help: values.help,
    ifStale: values['if-stale'],
    out: values.out ? resolveTyped(values.out) : DEFAULT_PACK_DIR,
    paths: positionals.map(resolveTyped),
    options,
  };
}
