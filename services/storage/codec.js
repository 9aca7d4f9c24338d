import * as v from 'valibot';
import { STORAGE_VERSION } from './schema';

export const encode = (data) => JSON.stringify({ version: STORAGE_VERSION, data });

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(STORAGE_VERSION), data: v.unknown() }),
);

/** One bad field of an object, or item of a list, doesn't cost the user the others. */
function salvage({ shape, initial }, data) {
  if (shape.type === 'array' && Array.isArray(data)) {
    const items = data.filter((item) => v.is(shape.item, item));
    return v.parse(v.fallback(shape, initial), items);
  }
  if (shape.type === 'object') {
    const fields = Object.entries(shape.entries).map(([name, field]) => [
      name,
      v.parse(v.fallback(field, initial[name]), data?.[name]),
    ]);
    return Object.fromEntries(fields);
  }
  return initial;
}

/**
 * @param {import('./schema').StoredRecord} record
 * @param {string} text As found in storage.
 * @returns {{ value: unknown, isWhole: boolean }} Always a value of the record's shape.
 */
export function decode(record, text) {
  const opened = v.safeParse(envelope, text);
  if (!opened.success) return { value: record.initial, isWhole: false };
  const parsed = v.safeParse(record.shape, opened.output.data);
  if (parsed.success) return { value: parsed.output, isWhole: true };
  return { value: salvage(record, opened.output.data), isWhole: false };
}
