import { getChoseong, romanize } from 'es-hangul';
import { INITIALS } from '../../utils/search/hangul.js';
import { codeOfInitial, keyOf, NAME_END } from '../../utils/search/keys.js';
import { namesOf } from './merge.js';

const SYLLABLES = /[가-힣]+/g;
const HANGUL = new RegExp(`[가-힣${INITIALS}]`);
const NOT_INITIALS = new RegExp(`[^${INITIALS} ]+`, 'g');
const INITIAL = new RegExp(`[${INITIALS}]`, 'g');

const oneLine = (name) => (name ? name.replace(/\s{2,}|[^\S ]/g, ' ').trim() : '');

// Working out a pronunciation is the slowest step of a build, and chains repeat their words.
const readings = new Map();
const MOST_READINGS = 200_000;

function readingOf(word) {
  if (!readings.has(word)) {
    if (readings.size === MOST_READINGS) readings.clear();
    const reading = romanize(word);
    readings.set(word, reading[0].toUpperCase() + reading.slice(1));
  }
  return readings.get(word);
}

/** The name with its Hangul in the Revised Romanization, as pronounced; empty if it has none. */
function romanisedOf(name) {
  const composed = name.normalize('NFC');
  const romanised = composed.replace(SYLLABLES, (word, at) => {
    const before = /[A-Za-z]/.test(composed[at - 1] ?? '') ? ' ' : '';
    const after = /[A-Za-z]/.test(composed[at + word.length] ?? '') ? ' ' : '';
    return before + readingOf(word) + after;
  });
  return romanised === composed ? '' : romanised;
}

/** One byte for each syllable. Other text becomes a dot, which no match can pass. */
const initialsOf = (key) =>
  key.replace(SYLLABLES, getChoseong).replace(NOT_INITIALS, '.').replace(INITIAL, codeOfInitial);

function lines(texts) {
  const used = texts.slice(0, texts.findLastIndex(Boolean) + 1);
  return used.map((text) => text + NAME_END).join('');
}

/**
 * A place's share of the three text columns.
 * @param {import('./merge.js').MergedPlace} place
 * @param {string[]} unlisted Its cuisines and kinds that no tag stands for, to be found as text.
 * @returns {{ keys: string, shown: string, initials: string, romanised: string }}
 */
export function rowText(place, unlisted) {
  const [name, nameEn, nameKo] = [place.name, place.nameEn, place.nameKo].map(oneLine);
  const names = namesOf(place).map(oneLine);
  const spoken = names.map(romanisedOf);
  const romanised = nameEn ? '' : spoken[0];

  const slots = [name, romanised, nameEn, nameKo];
  const slotKeys = slots.map((text) => text && keyOf(text));
  const unshown = [...names, ...spoken, ...unlisted].filter(
    (text) => text && !slots.includes(text),
  );
  const keys = [
    ...slotKeys,
    ...new Set(unshown.map(keyOf).filter((key) => !slotKeys.includes(key))),
  ];

  return {
    keys: lines(keys),
    shown: lines(slots.map((text, slot) => (text === slotKeys[slot] ? '' : text))),
    initials: lines([...new Set(keys.filter((key) => HANGUL.test(key)).map(initialsOf))]),
    romanised,
  };
}
