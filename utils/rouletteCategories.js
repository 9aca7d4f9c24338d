import { FOODS } from '../constants/foods.js';
import { labelKey, lengthProblem, tidyLabel } from './rouletteLabels.js';

/**
 * @typedef {object} RouletteCategory
 * @property {string} id A built-in has its food's id, and the user's own has a UUID.
 * @property {string} label A built-in shows its food's label instead, until it is renamed.
 * @property {string} [emoji]
 * @property {boolean} enabled
 * @property {number} order Its index in the list.
 * @property {boolean} builtIn
 * @property {boolean} [renamed]
 */

/** @typedef {{ id: string, label: string, emoji: string }} FoodChoice A category as it is shown. */

/** @typedef {{ reason: 'empty'|'tooLong'|'duplicate'|'full', twin?: RouletteCategory }} Refusal */

export const MIN_ENABLED = 2;
export const MAX_CATEGORIES = 60;

const PLAIN_EMOJI = '🍽️';
const FOOD_BY_ID = new Map(FOODS.map((food) => [food.id, food]));

/** @type {RouletteCategory[]} */
export const DEFAULT_CATEGORIES = FOODS.filter((food) => food.roulette).map(
  ({ id, label, emoji }, order) => ({
    id,
    label: label.en,
    emoji,
    enabled: true,
    order,
    builtIn: true,
  }),
);

// A built-in that the food table no longer has keeps the label that it was stored with.
const translationsOf = ({ id, builtIn, renamed }) =>
  builtIn && !renamed ? FOOD_BY_ID.get(id)?.label : undefined;

const hasKey = (labels, key) => labels.some((label) => labelKey(label) === key);

function emojiFor(label) {
  const key = labelKey(label);
  return FOODS.find((food) => hasKey(Object.values(food.label), key))?.emoji;
}

/**
 * @param {RouletteCategory} category
 * @param {'en'|'ko'} language
 * @returns {FoodChoice}
 */
export const choiceOf = (category, language) => ({
  id: category.id,
  label: translationsOf(category)?.[language] ?? category.label,
  emoji: category.emoji ?? PLAIN_EMOJI,
});

export const enabledOf = (categories) => categories.filter(({ enabled }) => enabled);

export const canSpin = (categories) => enabledOf(categories).length >= MIN_ENABLED;

/** The list as it is stored, with each `order` set from its place. */
export const numbered = (categories) => categories.map((each, order) => ({ ...each, order }));

/** Whether the two lists hold the same categories, named, switched and ordered alike. */
export function isSameList(one, other) {
  const fields = ['id', 'label', 'emoji', 'enabled', 'renamed'];
  return (
    one.length === other.length &&
    one.every((each, index) => fields.every((field) => each[field] === other[index][field]))
  );
}

/**
 * Why this text cannot label one more category, or null if it can.
 * @param {RouletteCategory[]} others
 * @param {string} text
 * @returns {Refusal | null}
 */
export function refusalOf(others, text) {
  if (others.length >= MAX_CATEGORIES) return { reason: 'full' };
  const reason = lengthProblem(text);
  if (reason) return { reason };
  const key = labelKey(text);
  const twin = others.find((each) =>
    hasKey(Object.values(translationsOf(each) ?? [each.label]), key),
  );
  return twin ? { reason: 'duplicate', twin } : null;
}

/** A new category goes first, where the user who typed it can see it. */
export function withAdded(categories, id, text) {
  const label = tidyLabel(text);
  const added = { id, label, emoji: emojiFor(label), enabled: true, order: 0, builtIn: false };
  return [added, ...categories];
}

const withChange = (categories, id, change) =>
  categories.map((each) => (each.id === id ? { ...each, ...change(each) } : each));

export function withRenamed(categories, id, text) {
  const label = tidyLabel(text);
  return withChange(categories, id, ({ emoji }) => ({
    label,
    emoji: emojiFor(label) ?? emoji,
    renamed: true,
  }));
}

export const withToggled = (categories, id) =>
  withChange(categories, id, ({ enabled }) => ({ enabled: !enabled }));

export const without = (categories, id) => categories.filter((each) => each.id !== id);

/** Moves one category to an index, or as near to it as the list allows. */
export function withMoved(categories, id, index) {
  const moved = categories.filter((each) => each.id === id);
  const others = without(categories, id);
  const place = Math.max(0, index);
  return [...others.slice(0, place), ...moved, ...others.slice(place)];
}
