import { parseArgs } from 'node:util';
import { CATEGORIES } from '../../constants/categories.js';
import { isPoint } from '../../utils/geo.js';
import { clampRadius, DEFAULT_RADIUS_KM } from '../../utils/radius.js';
import { SORTS } from '../../utils/ranking.js';
import { packDirOf } from '../pack/packDir.js';

export const USAGE = `Runs the app's own search over a pack.

Usage: npm run -s nearby -- --at=LAT,LNG [options]

Options:
  --at=LAT,LNG        The centre, in degrees. Keep the "=" if LAT is negative
  --radius KM         Rounded and clamped to 1-10, as in the app (default: ${DEFAULT_RADIUS_KM})
  --categories a,b    Of ${CATEGORIES.join(', ')} (default: all)
  --keyword TEXT      A food, a type of place or part of a name
  --sort ORDER        ${SORTS.join(' or ')} (default: distance)
  --limit N           Only the first N places (default: all)
  --pack DIR          The pack to search (default: assets/pack)
  --json              Print an array of places instead of a table
  -h, --help          Show this`;

const OPTIONS = {
  at: { type: 'string' },
  radius: { type: 'string', default: String(DEFAULT_RADIUS_KM) },
  categories: { type: 'string' },
  keyword: { type: 'string' },
  sort: { type: 'string', default: 'distance' },
  limit: { type: 'string' },
  pack: { type: 'string' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};

/** `Number` alone would read "" as 0 and "0x10" as 16. */
const decimal = (text) => (/^\s*[+-]?(\d+\.?\d*|\.\d+)\s*$/.test(text) ? Number(text) : NaN);

function check(isValid, message) {
  if (!isValid) throw new Error(message);
}

function centreOf(at) {
  check(at !== undefined, 'Give the centre as --at=LAT,LNG, such as --at=37.5665,126.978.');
  const [lat, lng, ...extra] = at.split(',').map(decimal);
  check(
    isPoint({ lat, lng }) && extra.length === 0,
    `--at is LAT,LNG, with LAT from -90 to 90 and LNG from -180 to 180, not "${at}".`,
  );
  return { lat, lng };
}

function categoriesOf(list) {
  const categories = list?.split(',').map((name) => name.trim().toLowerCase());
  const unknown = categories?.find((name) => !CATEGORIES.includes(name));
  check(unknown === undefined, `--categories takes ${CATEGORIES.join(', ')}, not "${unknown}".`);
  return categories;
}

/** @throws {Error} With a message for the person who typed the arguments. */
export function readArguments(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { help, radius, keyword, sort, limit, pack, json } = values;
  if (help) return { help };

  const centre = centreOf(values.at);
  check(!Number.isNaN(decimal(radius)), `--radius is a number of kilometres, not "${radius}".`);
  check(SORTS.includes(sort), `--sort is ${SORTS.join(' or ')}, not "${sort}".`);
  check(/^0*[1-9]\d*$/.test(limit ?? '1'), `--limit is a whole number above 0, not "${limit}".`);
  check(pack !== '', '--pack needs a folder.');
  const radiusKm = clampRadius(decimal(radius));
  return {
    query: { ...centre, radiusKm, categories: categoriesOf(values.categories), keyword, sort },
    limit: Number(limit ?? Infinity),
    pack: packDirOf(pack),
    json,
  };
}
