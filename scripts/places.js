import { HELP, readArguments } from './import/args.js';
import { ImportError } from './import/errors.js';
import { catalogueFromEnvironment } from './import/inputs.js';
import { createProgress } from './import/progress.js';
import { planIfStale } from './import/stale.js';

const progress = createProgress();

async function main() {
  const { help, ifStale, out, paths, options } = readArguments(process.argv.slice(2));
  if (help) return progress.log(HELP);

  const catalogue = paths.length === 0 ? catalogueFromEnvironment() : undefined;
  const typed = { paths, catalogue, options };
  const { request, message } = ifStale ? planIfStale(out, typed) : { request: typed };
  if (message) progress.log(message);
  if (!request) return;

  // Loaded late, so that `npm start` is not kept waiting when there is nothing to do.
  const { build } = await import('./import/build.js');
  await build(request, out, progress);
}

try {
  await main();
} catch (error) {
  progress.clear();
  // A system error, such as a full disk, says what happened. Anything else is a bug, with a stack.
  if (!(error instanceof ImportError) && !error.syscall) throw error;
  console.error(`${error.message}\nNo pack was changed.`);
  process.exitCode = 1;
}
