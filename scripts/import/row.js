import { SKIP } from './errors.js';
import { categoryNamed } from './fields.js';
import { classifyStore } from './koreanStores.js';

const MAX_NAME_LENGTH = 200;
const GAPS = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;
const YES = /^(true|yes|y|1|o|예)$/i;
const CLOSED = /^(closed|permanently.closed|closed.permanently|폐업|휴업|취소|말소)/i;
const NO_VALUE = /^(-|n\/?a|#n\/a|null|nan|none|\\n)?$/i;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const COMPASS = /^([\d.,]+) ?°? ?([NSEW]?)$/i;

/** A value as one line of text. A list, as of cuisines, is joined in OpenStreetMap's way. */
function textOf(value) {
  if (typeof value === 'string') return value.normalize().replace(GAPS, ' ').trim();
  if (Array.isArray(value)) return value.map(textOf).join(';');
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

const MAX_SHARED_TEXTS = 50_000;
const sharedTexts = new Map();

/** Kinds and cuisines repeat across millions of rows, which then hold one copy of each. */
function shared(text) {
  if (sharedTexts.size < MAX_SHARED_TEXTS && !sharedTexts.has(text)) sharedTexts.set(text, text);
  return sharedTexts.get(text) ?? text;
}

/** A number with a decimal point or comma: undefined if there is none, NaN if it is unreadable. */
export function numberOf(value) {
  if (typeof value === 'number') return value;
  const text = textOf(value).normalize('NFKC').replace(/^'/, '').replace('−', '-');
  if (NO_VALUE.test(text)) return undefined;
  const pointed = text.replace(',', '.');
  return DECIMAL.test(pointed) ? Number(pointed) : NaN;
}

/** Decimal degrees, signed or written as `33.86° S`. */
function degreesOf(value) {
  const number = numberOf(value);
  const compass = Number.isNaN(number) && COMPASS.exec(textOf(value));
  if (!compass) return number;
  return numberOf(compass[1]) * (/[SW]/i.test(compass[2]) ? -1 : 1);
}

/** A count is whole, so a separator before three digits groups thousands. */
const countOf = (value) => numberOf(textOf(value).replace(/[.,' ](?=\d{3}(\D|$))/g, ''));

function coordinateFault(lat, lng) {
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return SKIP.noCoordinates;
  if (Number.isNaN(lat) || Number.isNaN(lng)) return SKIP.badCoordinates;
  const [north, east] = [Math.abs(lat), Math.abs(lng)];
  if (north <= 90 && east <= 180) return undefined;
  if (north <= 180 && east <= 90) return SKIP.swapped;
  return north > 360 || east > 360 ? SKIP.projected : SKIP.outOfRange;
}

function nameFault(name) {
  if (name === '') return SKIP.noName;
  if (name.includes('\ufffd')) return SKIP.brokenName;
  return name.length > MAX_NAME_LENGTH ? SKIP.longName : undefined;
}

/** @returns {{ category?: string, cuisine?: string, stated?: string }} */
function classify(fields, kind, defaultCategory) {
  const stated = textOf(fields.category);
  if (stated) return { category: categoryNamed(stated), stated };
  const group = textOf(fields.storeGroup);
  if (!group) return { category: categoryNamed(kind) ?? defaultCategory };
  const storeClass = textOf(fields.storeClass);
  return { ...classifyStore({ group, storeClass, kind }), stated: kind || group };
}

function addRating(row, fields) {
  const rating = numberOf(fields.rating);
  // Lists write 0 for a place that nobody has rated.
  if (rating === undefined || rating === 0) return true;
  const count = countOf(fields.ratingCount);
  const countIsSound = count === undefined || (Number.isSafeInteger(count) && count >= 0);
  if (!(rating > 0 && rating <= 5 && countIsSound)) return false;
  row.rating = rating;
  if (count !== undefined) row.ratingCount = count;
  return true;
}

/**
 * Checks and tidies one place, whatever format it came in.
 * @param {Record<string, unknown>} fields Raw values, by the field names of fields.js.
 * @param {string} [defaultCategory] For a place that states none.
 * @returns {{ row: object, ratingDropped: boolean } | { skip: string, value?: string }}
 */
export function toRow(fields, defaultCategory) {
  const nameEn = textOf(fields.nameEn);
  const nameKo = textOf(fields.nameKo);
  const name = textOf(fields.name) || nameKo || nameEn;
  const kind = textOf(fields.kind);
  const { category, cuisine, stated } = classify(fields, kind, defaultCategory);
  const lat = degreesOf(fields.lat);
  const lng = degreesOf(fields.lng);

  if (stated && !category) return { skip: SKIP.otherCategory, value: stated };
  if (CLOSED.test(textOf(fields.status))) return { skip: SKIP.disused };
  const badName = nameFault(name);
  if (badName) return { skip: badName };
  const badPosition = coordinateFault(lat, lng);
  if (badPosition === SKIP.noCoordinates) return { skip: badPosition };
  if (badPosition) return { skip: badPosition, value: `${fields.lat}, ${fields.lng}` };
  if (!category) return { skip: SKIP.noCategory };

  const branch = textOf(fields.branch);
  const row = { name: name.endsWith(branch) ? name : `${name} ${branch}`, category, lat, lng };
  const cuisines = textOf(fields.cuisine) || cuisine;
  const id = textOf(fields.id);
  if (nameEn) row.nameEn = nameEn;
  if (nameKo) row.nameKo = nameKo;
  if (kind) row.kind = shared(kind);
  if (cuisines) row.cuisine = shared(cuisines);
  if (id) row.id = id;
  if (YES.test(textOf(fields.notable))) row.notable = true;
  return { row, ratingDropped: !addRating(row, fields) };
}
