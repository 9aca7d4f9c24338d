import { foldText } from '../../utils/searchText.js';
import { spellingsOf, squeeze } from '../../utils/termWords.js';
import { tagOfWord } from '../../utils/vocabulary.js';

/**
 * @typedef {import('../../constants/foods.js').Term} Term
 *
 * @typedef {object} Reading
 * @property {Term[]} stated What the source says of the place, cuisine first.
 * @property {Term[]} possible What its kind leaves open, for the name to settle.
 * @property {string[]} unlisted Values that are no keyword for any term.
 */

// A kind such as "김밥/만두/분식" covers several things, and a place may be any one of them.
const ALTERNATIVES = /[/|,ㆍ]/;

const CATCH_ALL = /^(other|기타|그 외)/i;

const withoutKey = (value) => value.slice(value.indexOf('=') + 1);
const isUnlisted = (value) => value.trim() && !CATCH_ALL.test(value) && !tagOfWord(foldText(value));
const keyOf = (value) => squeeze(foldText(value));

/**
 * Reads the `cuisine` and `kind` that a source gives a place.
 *
 * @param {Term[]} terms Those to look for.
 * @param {(folded: string) => Term[]} findMentions
 * @returns {(cuisine: string, kind: string) => Reading}
 */
export function createValueReader(terms, findMentions) {
  const keyed = (valuesOf) =>
    terms.flatMap((term) => valuesOf(term).map((value) => [keyOf(value), term]));
  // Later entries win.
  const termByValue = new Map([
    ...keyed(({ label }) => [label.en, label.ko]),
    ...keyed(({ words, vague }) => spellingsOf(words, vague)),
    ...keyed(({ kinds = [] }) => kinds),
  ]);

  function readValue(value, isOpen) {
    const exact = termByValue.get(keyOf(value)) ?? termByValue.get(keyOf(withoutKey(value)));
    const mentioned = findMentions(foldText(withoutKey(value)));
    const certain = isOpen ? [] : mentioned;
    return { stated: exact ? [exact] : certain, possible: isOpen ? mentioned : [] };
  }

  function read(cuisine, kind) {
    const cuisines = cuisine.split(/[;,]/);
    const kinds = kind.split(';');
    const parts = [
      ...cuisines.map((value) => readValue(value, false)),
      ...kinds.map((value) => readValue(value, ALTERNATIVES.test(value))),
    ];
    const stated = parts.flatMap((part) => part.stated);
    // Kinds run from wide to fine, and one is worth its bytes only when nothing else is known.
    const lastKind = stated.length > 0 || ALTERNATIVES.test(kinds.at(-1)) ? '' : kinds.at(-1);
    return {
      stated,
      possible: parts.flatMap((part) => part.possible),
      unlisted: [...cuisines, lastKind].map(withoutKey).filter(isUnlisted),
    };
  }

  // A million rows share a few thousand values.
  const readings = new Map();
  return (cuisine, kind) => {
    const key = `${cuisine}\n${kind}`;
    if (!readings.has(key)) readings.set(key, read(cuisine, kind));
    return readings.get(key);
  };
}
