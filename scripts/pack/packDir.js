import { resolve } from 'node:path';
import { DEFAULT_PACK_DIR } from '../import/paths.js';

/** The folder that a command's `--pack` names, from where the command was typed. */
export function packDirOf(typed) {
  if (typed === undefined) return DEFAULT_PACK_DIR;
  const { npm_lifecycle_event: script, INIT_CWD: typedIn } = process.env;
  return resolve(['nearby', 'bench'].includes(script) ? typedIn : '.', typed);
}
