import { FOODS } from '../constants/foods.js';
import { PLACE_TYPES } from '../constants/placeTypes.js';
import { completionsOf, leadsTo } from './search/hangul.js';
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

let wordsByFirstLetter;

/**
 * Built on first use, to stay out of the app's start-up.
 * @returns {Map<string, Map<string, string>>} For each first letter, its words and their tags.
 */
function wordIndex() {
  if (wordsByFirstLetter) return wordsByFirstLetter;
  wordsByFirstLetter = new Map();
  const add = (id, ...lists) => {
    for (const word of spellingsOf(...lists).map(squeeze)) {
      if (!wordsByFirstLetter.has(word[0])) wordsByFirstLetter.set(word[0], new Map());
      const words = wordsByFirstLetter.get(word[0]);
      if (!words.has(word)) words.set(word, id);
    }
  };
  TERMS.forEach(({ id, words, vague }) => add(id, words, vague));
  TERMS.forEach(({ id, label }) => add(id, foldText(label.en), foldText(label.ko)));
  return wordsByFirstLetter;
}

/**
 * The food or type that this text is a word for, if any.
 *
 * @param {string} folded
 * @returns {string | undefined}
 */
export const tagOfWord = (folded) => wordIndex().get(folded[0])?.get(squeeze(folded));

/** @param {string | undefined} id */
export const isFoodTag = (id) => FOOD_IDS.has(id);

/** A lone syllable may yet change, so the word could start with any that it can become. */
function firstLettersOf(typed) {
  if (typed.length > 1) return [typed[0]];
  return completionsOf(typed).flatMap(([{ first, last }]) => {
    const [from, to] = [first.charCodeAt(0), last.charCodeAt(0)];
    return Array.from({ length: to - from + 1 }, (_, step) => String.fromCharCode(from + step));
  });
}

function tagsWhileTyping(typed) {
  if (UNDER_TWO_KEYS.test(typed)) return [];
  const canReach = leadsTo(typed);
  const canReachWithFiller = (word) =>
    word.length <= typed.length && FILLERS.some((filler) => canReach(word + filler));
  const tags = new Set();
  for (const letter of firstLettersOf(typed)) {
    wordIndex()
      .get(letter)
      ?.forEach((id, word) => {
        if (canReach(word) || (isFoodTag(id) && canReachWithFiller(word))) tags.add(id);
      });
  }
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
