/**
 * What a Korean keyword may still become. A keyboard builds each syllable in place (ㅂ, 바, 밥), and
 * holds a consonant as the end of one syllable until a vowel moves it to the next (갑, 가바).
 *
 * Unicode orders syllables by initial, then vowel, then final, so all that an unfinished syllable
 * can grow into is one range of code points.
 * @typedef {{ first: string, last: string }} Range
 */

export const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ';
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';

const FIRST_SYLLABLE = 0xac00;
const PER_VOWEL = FINALS.length;
const PER_INITIAL = VOWELS.length * PER_VOWEL;

/** The last letter, in Unicode's order, that a further key can turn each of these into. */
const GROWS_TO = { ㅗ: 'ㅚ', ㅜ: 'ㅟ', ㅡ: 'ㅢ', ㄱ: 'ㄳ', ㄴ: 'ㄶ', ㄹ: 'ㅀ', ㅂ: 'ㅄ' };

const CLUSTERS = {
  ㄳ: 'ㄱㅅ',
  ㄵ: 'ㄴㅈ',
  ㄶ: 'ㄴㅎ',
  ㄺ: 'ㄹㄱ',
  ㄻ: 'ㄹㅁ',
  ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ',
  ㄾ: 'ㄹㅌ',
  ㄿ: 'ㄹㅍ',
  ㅀ: 'ㄹㅎ',
  ㅄ: 'ㅂㅅ',
};
const CLUSTER = new RegExp(`[${Object.keys(CLUSTERS).join('')}]`, 'g');

const syllableAt = (offset) => String.fromCharCode(FIRST_SYLLABLE + offset);
const range = (first, last) => ({ first: syllableAt(first), last: syllableAt(last) });

/** Undoes a keyboard's joining of two initials typed in a row: ㅄ is ㅂㅅ. */
export function splitClusters(text) {
  return text.replace(CLUSTER, (cluster) => CLUSTERS[cluster]);
}

/** @returns {Range} The syllables that begin with an initial consonant. */
export function syllablesFrom(initial) {
  const first = INITIALS.indexOf(initial) * PER_INITIAL;
  return range(first, first + PER_INITIAL - 1);
}

/**
 * @param {string} letter The last one typed.
 * @returns {Range[][]} Each run of syllables that it may be the start of; none if it is not a
 *   syllable.
 */
export function completionsOf(letter) {
  const offset = letter.charCodeAt(0) - FIRST_SYLLABLE;
  if (offset < 0 || offset >= INITIALS.length * PER_INITIAL) return [];

  const open = offset - (offset % PER_VOWEL);
  if (offset === open) {
    const vowel = VOWELS[(offset % PER_INITIAL) / PER_VOWEL];
    const vowels = 1 + VOWELS.indexOf(GROWS_TO[vowel] ?? vowel) - VOWELS.indexOf(vowel);
    return [[range(open, open + vowels * PER_VOWEL - 1)]];
  }

  const final = FINALS[offset - open];
  const [staying, moving] = CLUSTERS[final] ?? [FINALS[0], final];
  const shortened = open + FINALS.indexOf(staying);
  return [
    [range(offset, open + FINALS.indexOf(GROWS_TO[final] ?? final))],
    [range(shortened, shortened), syllablesFrom(moving)],
  ];
}

/** A test of whether typing on could reach a word. On the way to 라멘 a field holds 라, 람 and 라메. */
export function leadsTo(typed) {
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
