import { disassemble } from 'es-hangul';

import { FOODS } from '../constants/foods.js';
import { PLACE_TYPES } from '../constants/placeTypes.js';
import { foldText } from './searchText.js';
import { spellingsOf, squeeze } from './termWords.js';

/** Every food and type of place, by id. */
export const TERMS = new Map([...FOODS, ...PLACE_TYPES].map((term) => [term.id, term]));

/** @type {string[]} */
export const TAGS = [...TERMS.keys()];

const FOOD_IDS = new Set(FOODS.map(({ id }) => id));

// What people add to a food without changing what they want: "Thai food", "라멘 맛집".
const FILLERS =
  'food, restaurant, place, shop, cuisine, 집, 맛집, 가게, 식당, 음식, 음식점, 요리, 전문점';

// One key press starts too many words to say anything about what is wanted.
const MIN_KEYS = 2;

/** @returns {{en: string, ko: string} | undefined} */
export const tagLabel = (id) => TERMS.get(id)?.label;

let index;

// Built on first use, to stay out of the app's start-up.
function getIndex() {
  if (index) return index;
  const tagByWord = new Map();
  const add = (id, ...lists) => {
    for (const word of spellingsOf(...lists).map(squeeze)) {
      if (!tagByWord.has(word)) tagByWord.set(word, id);
    }
  };
  TERMS.forEach(({ id, words, vague }) => add(id, words, vague));
  TERMS.forEach(({ id, label }) => add(id, label.en, label.ko));
  index = {
    tagByWord,
    typed: [...tagByWord].map(([word, id]) => ({ keys: disassemble(word), id })),
    fillers: spellingsOf(FILLERS).map(disassemble),
  };
  return index;
}

/**
 * The food or type that this text is a word for, if any.
 *
 * @param {string} folded
 * @returns {string | undefined}
 */
export const tagOfWord = (folded) => getIndex().tagByWord.get(squeeze(folded));

/** @param {string | undefined} id */
export const isFoodTag = (id) => FOOD_IDS.has(id);

// Compares key presses, since on the way to 라멘 the field holds 라, 람 and 라메.
function tagsWhileTyping(folded) {
  const { typed, fillers } = getIndex();
  const pressed = disassemble(squeeze(folded));
  if (pressed.length < MIN_KEYS) return [];
  const fillerFollows = ({ keys, id }) =>
    pressed.startsWith(keys) &&
    isFoodTag(id) &&
    fillers.some((filler) => filler.startsWith(pressed.slice(keys.length)));
  const matches = typed.filter((word) => word.keys.startsWith(pressed) || fillerFollows(word));
  return [...new Set(matches.map(({ id }) => id))];
}

/**
 * What a keyword asks for. A place matches if it has one of `tags` or, unless `isFood`, if the
 * keyword matches one of its names as free text.
 *
 * @param {string} text
 * @returns {{ tags: string[], isFood: boolean }}
 */
export function readKeyword(text) {
  const folded = foldText(text);
  const tag = tagOfWord(folded);
  return { tags: tag ? [tag] : tagsWhileTyping(folded), isFood: isFoodTag(tag) };
}
