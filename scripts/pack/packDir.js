import { resolve } from 'node:path';
import { DEFAULT_PACK_DIR } from '../import/paths.js';

/** The folder that a command's `--pack` names, from where the command was typed. */
export function packDirOf(typed) {
  if (typed === undefined) return DEFAULT_PACK_DIR;
  const isRunByNpm = ['nearby', 'bench'].includes(process.env.npm_lifecycle_event);
  return resolve(isRunByNpm ? process.env.INIT_CWD : '.', typed);
}
