import { FOODS } from '../constants/foods.js';
import { PLACE_TYPES } from '../constants/placeTypes.js';
import { completionsOf, INITIALS, syllablesFrom } from './search/hangul.js';
import { foldText } from './searchText.js';
import { spellingsOf, squeeze } from './termWords.js';

const TERMS = new Map([...FOODS, ...PLACE_TYPES].map((term) => [term.id, term]));

/** The id of every food and type of place. */
export const TAGS = [...TERMS.keys()];

const FOOD_IDS = new Set(FOODS.map(({ id }) => id));

// What people add to a food without changing what they want: "Thai food", "라멘 맛집".
const FILLERS = spellingsOf(
  'food, restaurant, place, shop, cuisine, 집, 맛집, 가게, 식당, 음식, 음식점, 요리, 전문점',
);

// One key press starts too many words to say anything about what is wanted.
const UNDER_TWO_KEYS = /^[^가-힣]?$/;

/** @returns {{en: string, ko: string} | undefined} */
export const tagLabel = (id) => TERMS.get(id)?.label;

let tagByWord;

// Built on first use, to stay out of the app's start-up.
function allWords() {
  if (tagByWord) return tagByWord;
  tagByWord = new Map();
  const add = (id, ...lists) => {
    for (const word of spellingsOf(...lists).map(squeeze)) {
      if (!tagByWord.has(word)) tagByWord.set(word, id);
    }
  };
  TERMS.forEach(({ id, words, vague }) => add(id, words, vague));
  TERMS.forEach(({ id, label }) => add(id, label.en, label.ko));
  return tagByWord;
}

/**
 * The food or type that this text is a word for, if any.
 *
 * @param {string} folded
 * @returns {string | undefined}
 */
export const tagOfWord = (folded) => allWords().get(squeeze(folded));

/** @param {string | undefined} id */
export const isFoodTag = (id) => FOOD_IDS.has(id);

/** A test of whether typing on could reach a word. On the way to 라멘 a field holds 라, 람 and 라메. */
function leadsTo(typed) {
  const [stem, last] = [typed.slice(0, -1), typed.slice(-1)];
  const endings = INITIALS.includes(last) ? [[syllablesFrom(last)]] : completionsOf(last);
  const fits = (word) => (range, offset) => {
    const letter = word[stem.length + offset];
    return letter >= range.first && letter <= range.last;
  };
  return (word) =>
    word.startsWith(stem) &&
    (word.startsWith(typed) || endings.some((ranges) => ranges.every(fits(word))));
}

function tagsWhileTyping(typed) {
  if (UNDER_TWO_KEYS.test(typed)) return [];
  const canReach = leadsTo(typed);
  const tags = new Set();
  allWords().forEach((id, word) => {
    if (typed.length > 1 && word[0] !== typed[0]) return;
    if (canReach(word) || (isFoodTag(id) && FILLERS.some((filler) => canReach(word + filler)))) {
      tags.add(id);
    }
  });
  return [...tags];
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
  return { tags: tag ? [tag] : tagsWhileTyping(squeeze(folded)), isFood: isFoodTag(tag) };
}
