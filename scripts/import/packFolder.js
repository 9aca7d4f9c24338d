import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { ImportError } from './errors.js';
import { shown } from './paths.js';

export const RECORD_FILE = 'inputs.json';
const INDEX_FILES = [RECORD_FILE, 'manifest.json', 'index.js'];
const DESKTOP_LITTER = ['.DS_Store', 'Thumbs.db', 'desktop.ini'];

const isTile = (name) => name.endsWith('.tile');

const entriesOf = (dir) =>
  existsSync(dir)
    ? readdirSync(dir, { withFileTypes: true }).filter(({ name }) => !DESKTOP_LITTER.includes(name))
    : [];

export const holdsAnything = (dir) => entriesOf(dir).length > 0;

const hasAll = (dir, names) => names.every((name) => existsSync(join(dir, name)));

/** Whether every file that the app bundles is there. */
export function isComplete(dir) {
  try {
    const { tiles } = JSON.parse(readFileSync(join(dir, 'manifest.json'), 'utf8'));
    return hasAll(dir, ['index.js', ...tiles.map(({ name }) => `${name}.tile`)]);
  } catch {
    return false;
  }
}

/** Refuses a destination whose replacement would delete anything but a pack. */
export function checkReplaceable(dir) {
  const refuse = (why) => {
    throw new ImportError(`${shown(dir)} is not a pack: ${why}. Give --out a new or empty folder.`);
  };
  if (existsSync(dir) && !statSync(dir).isDirectory()) refuse('it is a file');
  const entries = entriesOf(dir);
  const isOwn = ({ name }) => isTile(name) || INDEX_FILES.includes(name);
  const foreign = entries.find((entry) => !entry.isFile() || !isOwn(entry));
  if (foreign) refuse(`it holds ${foreign.name}`);
  // Any project may have an index.js or a manifest.json, so those alone prove nothing.
  const isPack = entries.some(({ name }) => isTile(name)) || hasAll(dir, INDEX_FILES);
  if (entries.length > 0 && !isPack) refuse('it has no tiles');
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

const remove = (dir) => rmSync(dir, { recursive: true, force: true });

/** Clears away the drafts of builds that were interrupted. */
function removeAbandonedDrafts(prefix) {
  for (const name of readdirSync(dirname(prefix))) {
    const pid = name.startsWith(basename(prefix)) && name.slice(basename(prefix).length);
    if (/^\d+$/.test(pid) && (Number(pid) === process.pid || !isRunning(Number(pid)))) {
      remove(prefix + pid);
    }
  }
}

/**
 * Has `write` fill a folder beside the pack, and swaps the two only when it has succeeded.
 * @template T
 * @param {string} out
 * @param {(dir: string) => Promise<T>} write
 * @returns {Promise<T>}
 */
export async function replacePack(out, write) {
  const dir = existsSync(out) ? realpathSync(out) : out;
  const draftPrefix = `${dir}.pack-draft-`;
  const draft = draftPrefix + process.pid;
  const previous = `${dir}.pack-previous-${process.pid}`;
  mkdirSync(dirname(dir), { recursive: true });
  removeAbandonedDrafts(draftPrefix);
  mkdirSync(draft);
  try {
    const result = await write(draft);
    checkReplaceable(dir);
    if (existsSync(dir)) renameSync(dir, previous);
    renameSync(draft, dir);
    remove(previous);
    return result;
  } finally {
    if (existsSync(previous) && !existsSync(dir)) renameSync(previous, dir);
    remove(draft);
  }
}
