import { readArguments, USAGE } from './nearby/args.js';
import { tableOf } from './nearby/table.js';
import { openPack } from './pack/openPack.js';

async function run() {
  const { help, query, limit, pack, json } = readArguments(process.argv.slice(2));
  if (help) return USAGE;
  const results = (await openPack(pack).area(query)).from(query, query.sort);
  const places = results.first(limit);
  return json ? JSON.stringify(places) : tableOf(places, results.total, query.radiusKm);
}

// A reader such as `head` may leave before the list ends, which is no fault.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  console.log(await run());
} catch (error) {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
}
