import { completionsOf, INITIALS, syllablesFrom } from './hangul.js';
import { codeOfInitial, foldForSearch } from './keys.js';
import { addRows } from './masks.js';
import { probesOf } from './probes.js';

/**
 * @typedef {import('./masks.js').Masks} Masks
 * @typedef {(tile: import('./tile.js').Tile, within: Masks) => Masks} Finder Gives the rows of
 *   `within` that match, as masks of its own.
 */

// These scripts put no space between words, so a match may begin inside a run of them.
const UNSPACED =
  /[\p{Script=Hangul}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー\p{Script=Thai}]/u;
const ONLY_INITIALS = new RegExp(`^[${INITIALS} ]+$`);
// Twelve-key Korean keyboards show these dots while a vowel is being drawn.
const VOWEL_STROKES = /[ㆍᆢᆞ]{1,2}$/;

const exactly = (char) => ({ first: char, last: char });

/** @returns {import('./pattern.js').Letter} */
function letterOf(char, index) {
  if (INITIALS.includes(char)) return { ...syllablesFrom(char), also: char };
  if (char < 'a' || char > 'z') return exactly(char);
  // In a key, a capital is the start of a Latin word.
  return index === 0 ? exactly(char.toUpperCase()) : { ...exactly(char), also: char.toUpperCase() };
}

function lettersOf(phrase, toLetter) {
  return phrase
    .split(' ')
    .flatMap((word, wordIndex) =>
      [...word].map((char, index) => ({ char, afterSpace: wordIndex > 0 && index === 0 })),
    )
    .map(({ char, afterSpace }, index) => ({ ...toLetter(char, index), afterSpace }));
}

function rulesOf(phrase) {
  const [first] = phrase;
  if (UNSPACED.test(first)) return { start: 'anywhere', syllabic: true };
  if (/[a-z]/.test(first)) return { start: 'anywhere', syllabic: false };
  return { start: /\d/.test(first) ? 'number' : 'word', syllabic: false };
}

/**
 * @param {'keys'|'initials'|'shown'} name
 * @param {import('./probes.js').Probe[]} probes Each tile uses the one that is rarest in it.
 * @returns {Finder}
 */
function finderOf(name, probes) {
  return (tile, within) => {
    const column = tile[name];
    const hits = probes.map((probe) =>
      probe.anchors.reduce((sum, anchor) => sum + (column.counts[anchor] ?? 0), 0),
    );
    const { anchors, accept } = probes[hits.indexOf(Math.min(...hits))];
    const found = tile.noRows();
    for (const anchor of anchors) column.findRows(anchor, accept, within, found);
    return found;
  };
}

/** @returns {Finder} */
function findPhrase(phrase, isBeingTyped) {
  const rules = rulesOf(phrase);
  if (ONLY_INITIALS.test(phrase)) {
    const codes = lettersOf(phrase, (initial) => exactly(codeOfInitial(initial)));
    return finderOf('initials', probesOf(codes, [], rules));
  }

  const letters = lettersOf(phrase, letterOf);
  const completions = isBeingTyped ? completionsOf(phrase[phrase.length - 1]) : [];
  if (completions.length === 0) return finderOf('keys', probesOf(letters, [], rules));
  const { afterSpace } = letters.pop();
  const endings = completions.map(([first, ...rest]) => [{ ...first, afterSpace }, ...rest]);
  return finderOf('keys', probesOf(letters, endings, rules));
}

/**
 * Keys hold no symbols, so a keyword of nothing else is looked for, as it stands, in the names.
 * @returns {Finder}
 */
function findSymbols(symbols) {
  const needle = new TextEncoder().encode(symbols);
  const end = needle.length - 1;
  const accept = (bytes, at) => needle.every((byte, index) => bytes[at - end + index] === byte);
  return finderOf('shown', [{ anchors: [needle[end]], accept }]);
}

/**
 * Finds the rows with a name that holds the keyword, however it is spaced, or that hold each of
 * its words in any order. Until a space follows it, the last Korean syllable may be unfinished.
 * @param {string} keyword Not blank.
 * @returns {Finder}
 */
export function findText(keyword) {
  const phrase = foldForSearch(keyword.replace(VOWEL_STROKES, '')) || foldForSearch(keyword);
  if (phrase === '') return findSymbols(keyword.trim().replace(/\s+/g, ' '));

  const isBeingTyped = !/\s$/.test(keyword);
  const findWhole = findPhrase(phrase, isBeingTyped);
  const words = phrase.split(' ');
  if (words.length === 1) return findWhole;

  // Longest first: it leaves the fewest rows for the others to look through.
  const wordFinders = words
    .map((word, index) => ({ word, isLast: index === words.length - 1 }))
    .sort((a, b) => b.word.length - a.word.length)
    .map(({ word, isLast }) => findPhrase(word, isLast && isBeingTyped));
  return (tile, within) =>
    addRows(
      findWhole(tile, within),
      wordFinders.reduce((rows, findWord) => findWord(tile, rows), within),
    );
}
