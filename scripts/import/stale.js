import { existsSync } from 'node:fs';
import { listInputs } from './inputs.js';
import { holdsAnything, isComplete } from './packFolder.js';
import { fromRecorded, isWithin, shown } from './paths.js';
import { readRecord, recordOf, requestOf } from './record.js';

/** An input that the publisher chose, and that is no longer there. */
function missingInput(record, { paths, catalogue }) {
  const chosen = catalogue ? [catalogue] : paths;
  return record.files
    .map(({ path }) => fromRecorded(path))
    .find((file) => chosen.some((path) => isWithin(path, file)) && !existsSync(file));
}

/**
 * Decides what an automatic build does. It repeats the last build, and never trades a pack for one
 * with fewer of the publisher's own inputs.
 * @param {string} out
 * @param {import('./inputs.js').Request} typed What the command line and PLACES_DIR ask for.
 * @returns {{ request?: import('./inputs.js').Request, message?: string }} With no `request`, the
 *   pack stays.
 */
export function planIfStale(out, typed) {
  if (!holdsAnything(out)) return { request: typed };
  const keep = (why) => ({
    message: `Keeping the pack in ${shown(out)}: ${why}. To replace it, run npm run places.`,
  });
  const record = readRecord(out);
  const hasTypedPaths = typed.paths.length > 0;
  if (!record) return hasTypedPaths ? { request: typed } : keep('it has no record of its inputs');

  const request = hasTypedPaths ? typed : requestOf(record);
  if (request.paths.length === 0) request.catalogue = typed.catalogue ?? request.catalogue;
  const missing = !hasTypedPaths && missingInput(record, request);
  if (missing) return keep(`it cannot be rebuilt, since ${shown(missing)} is gone`);

  const current = recordOf(request, listInputs(request).files);
  const differs = (part) => JSON.stringify(current[part]) !== JSON.stringify(record[part]);
  const rebuild = (why) => ({ request, message: `Rebuilding the pack: ${why}.` });
  if (['paths', 'options', 'files'].some(differs)) return rebuild('its inputs have changed');
  if (differs('code')) return rebuild('the code that builds it has changed');
  if (!isComplete(out)) return rebuild('it is incomplete');
  return { message: `The pack in ${shown(out)} is up to date.` };
}
