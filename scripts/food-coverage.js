import { parseArgs } from 'node:util';
import { FOODS } from '../constants/foods.js';
import { openPack } from './pack/openPack.js';
import { packDirOf } from './pack/packDir.js';

const USAGE = `Usage: node scripts/food-coverage.js [--pack DIR]

Prints a Markdown table of how many restaurants each of the roulette's built-in foods finds
within 3 km of five city centres.`;

const CITY_IDS = ['seoul', 'daejeon', 'new-york', 'london', 'tokyo'];
const RADIUS_KM = 3;

const tableRow = (cells) => `| ${cells.join(' | ')} |`;

async function coverageTable(source) {
  const cities = CITY_IDS.flatMap((id) => source.about.cities.filter((city) => city.id === id));
  if (cities.length === 0) throw new Error(`The pack covers none of ${CITY_IDS.join(', ')}.`);

  const countOf = async ({ lat, lng }, keyword) => {
    const query = { lat, lng, radiusKm: RADIUS_KM, categories: ['restaurant'], keyword };
    return (await source.area(query)).from(query).total;
  };
  const lines = [
    tableRow(['Food', ...cities.map((city) => city.name.en)]),
    tableRow(['---', ...cities.map(() => '--:')]),
  ];
  for (const { label } of FOODS.filter((food) => food.roulette)) {
    const counts = await Promise.all(cities.map((city) => countOf(city, label.en)));
    lines.push(tableRow([`${label.en} (${label.ko})`, ...counts]));
  }
  return lines.join('\n');
}

try {
  const { values } = parseArgs({
    options: { pack: { type: 'string' }, help: { type: 'boolean' } },
  });
  console.log(values.help ? USAGE : await coverageTable(openPack(packDirOf(values.pack))));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
