import { createEmitter } from '../../utils/emitter';
import { decode, encode } from './codec';
import { RECORDS } from './schema';

const KEY_PREFIX = 'picker/';
export const RETRY_MS = 5000;

/**
 * Everything that the app remembers: loaded once, then read synchronously and written through.
 * @param {{ getItem: Function, setItem: Function }} disk AsyncStorage, or anything like it.
 */
export function createStore(disk) {
  const names = Object.keys(RECORDS);
  const values = Object.fromEntries(names.map((name) => [name, RECORDS[name].initial]));
  // A record is never written before it has been read, so a failed read cannot lose it.
  const unread = new Set(names);
  const unsaved = new Set();
  const changes = createEmitter();
  const saveFailures = createEmitter();
  let isSaving = false;
  let isFailing = false;
  let retryTimer;

  /** Resolves to whether the stored text was whole. */
  async function read(name) {
    const text = await disk.getItem(KEY_PREFIX + name);
    const { value, isWhole } =
      text === null ? { value: values[name], isWhole: true } : decode(RECORDS[name], text);
    if (!isWhole) {
      await disk.setItem(`${KEY_PREFIX}set-aside/${name}/${Date.now()}`, text);
      unsaved.add(name);
    }
    values[name] = value;
    unread.delete(name);
    return isWhole;
  }

  async function save() {
    if (isSaving) return;
    isSaving = true;
    clearTimeout(retryTimer);
    const failed = new Set();
    // Iterating a Set also visits what is added meanwhile, so the newest value is written last.
    for (const name of unsaved) {
      unsaved.delete(name);
      try {
        await disk.setItem(KEY_PREFIX + name, encode(values[name]));
      } catch {
        failed.add(name);
      }
    }
    failed.forEach((name) => unsaved.add(name));
    isSaving = false;
    if (failed.size > 0) {
      retryTimer = setTimeout(save, RETRY_MS);
      if (!isFailing) saveFailures.emit();
    }
    isFailing = failed.size > 0;
  }

  return {
    /**
     * Reads the records that have not been read yet. It never rejects.
     * @returns {Promise<{ isComplete: boolean, hasSetAside: boolean }>}
     */
    async load() {
      const outcomes = await Promise.allSettled([...unread].map(read));
      changes.emit();
      save();
      return {
        isComplete: unread.size === 0,
        hasSetAside: outcomes.some(({ value }) => value === false),
      };
    },

    get: (name) => values[name],

    /** @param {unknown | ((current: unknown) => unknown)} next */
    set(name, next) {
      const value = typeof next === 'function' ? next(values[name]) : next;
      if (value === values[name]) return;
      values[name] = value;
      changes.emit();
      if (unread.has(name)) return;
      unsaved.add(name);
      save();
    },

    subscribe: changes.subscribe,

    /** Called once when writes start to fail. They are retried until they succeed. */
    onSaveFailure: saveFailures.subscribe,
  };
}
