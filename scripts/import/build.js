import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { CATEGORIES } from '../../constants/categories.js';
import { createPacker } from '../pack/packer.js';
import { ImportError } from './errors.js';
import { listInputs } from './inputs.js';
import { checkReplaceable, replacePack } from './packFolder.js';
import { CITIES_FILE, shown } from './paths.js';
import { readFile } from './readFile.js';
import { recordOf } from './record.js';
import { assignSources, describeSources } from './sources.js';
import { count } from './tally.js';

const percent = (fraction) => `${Math.floor(fraction * 100)}%`;

function fileReport(path, { kept, skipped, unrated }) {
  return [
    `  ${basename(path)}: ${count(kept, 'row')}`,
    ...skipped.lines().map((line) => `    skipped ${line}`),
    ...unrated.lines().map((line) => `    rating left out of ${line}`),
  ].join('\n');
}

function closingReport({ out, results, sources, counts, seconds }) {
  const skipped = results.reduce((sum, result) => sum + result.skipped.total, 0);
  const uncredited = sources.filter(({ attribution, licence }) => !attribution || !licence);
  const lines = [
    `Packed ${count(counts.places, 'place')} into ${shown(out)}`,
    `  ${CATEGORIES.map((name) => `${name} ${count(counts.byCategory[name] ?? 0)}`).join(', ')}`,
    `  ${count(counts.merged, 'duplicate')} merged, ${count(skipped, 'row')} skipped`,
    `  ${count(counts.tiles, 'tile')}, ${(counts.bytes / 1e6).toFixed(1)} MB, ${seconds.toFixed(1)} s`,
  ];
  if (uncredited.length > 0) {
    const titles = uncredited.map(({ title }) => title).join(', ');
    lines.push(
      `No credit or licence for ${titles}. Before publishing, add --credit and --licence.`,
    );
  }
  return lines.join('\n');
}

/**
 * Reads the inputs, and replaces the pack in `out` with theirs.
 * @param {import('./inputs.js').Request} request
 * @param {string} out
 * @param {ReturnType<import('./progress.js').createProgress>} progress
 */
export async function build(request, out, progress) {
  const started = Date.now();
  checkReplaceable(out);
  const { files, passedOver, description } = listInputs(request);
  // Taken before reading, so that a file which changes meanwhile leaves the pack stale.
  const inputs = recordOf(request, files);
  const cities = JSON.parse(readFileSync(CITIES_FILE, 'utf8'));
  const packer = createPacker();

  progress.log(`Reading ${description}`);
  for (const path of passedOver)
    progress.log(`  ${basename(path)}: not read, as it is not named like a data file`);
  const results = [];
  for (const [path, source] of assignSources(files)) {
    const result = await readFile(path, {
      options: request.options,
      cities,
      onRow(row) {
        row.sourceId = source.id;
        packer.add(row);
      },
      onProgress: (fraction) => progress.status(`  ${percent(fraction)} of ${basename(path)}`),
    }).catch((error) => {
      throw error instanceof ImportError
        ? new ImportError(`${shown(path)}: ${error.message}`)
        : error;
    });
    progress.log(fileReport(path, result));
    results.push({ ...result, source });
  }

  progress.log('Merging duplicates and writing tiles');
  const sources = describeSources(results, request.options);
  const onProgress = (step) => progress.status(`  ${step}`);
  const counts = await replacePack(out, (dir) =>
    packer.write(dir, { sources, inputs, cities, onProgress }),
  );
  const seconds = (Date.now() - started) / 1000;
  progress.log(closingReport({ out, results, sources, counts, seconds }));
}
