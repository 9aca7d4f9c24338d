/**
 * Matches a run of letters against search keys in place, as UTF-8, so that no name is decoded.
 *
 * @typedef {object} Letter What one character of a key may be: within a range, or `also`.
 * @property {string} first
 * @property {string} last Of the same length in UTF-8 as `first` and `also`.
 * @property {string} [also]
 * @property {boolean} [afterSpace] The keyword has a space before it.
 *
 * @typedef {object} Step A Letter, with each character as its bytes read as one number. That keeps
 *   the order of code points, so ranges still hold.
 * @property {number} size
 * @property {number} low
 * @property {number} high
 * @property {number} also
 * @property {boolean} afterSpace
 *
 * @typedef {object} Rules
 * @property {keyof STARTS} start Where a match may begin.
 * @property {boolean} syllabic Each letter is a syllable or a word of its own.
 */

export const SPACE = 0x20;
const encoder = new TextEncoder();

// Short runs straddle two words by chance ("tea" in "Te Amo"); runs of these lengths seldom do.
const SURE_LETTERS = 5;
const SURE_SYLLABLES = 3;

const numberOf = (char) => encoder.encode(char).reduce((number, byte) => number * 256 + byte, 0);
const isDigit = (byte) => byte >= 0x30 && byte <= 0x39;

const STARTS = {
  anywhere: null,
  word: (bytes, at) => at === 0 || bytes[at - 1] <= SPACE,
  number: (bytes, at) => at === 0 || !isDigit(bytes[at - 1]),
};

/**
 * @param {Letter} letter
 * @returns {Step}
 */
export const stepOf = ({ first, last, also = first, afterSpace = false }) => ({
  size: encoder.encode(first).length,
  low: numberOf(first),
  high: numberOf(last),
  also: numberOf(also),
  afterSpace,
});

/**
 * Spaces in the keyword need not be in the key. A space in the key that was not typed is stepped
 * over only if the match ends with a word or is long, and never after one syllable from the end of
 * another word (피자 in 커피 자판기).
 * @param {Step[]} steps
 * @param {Rules} rules
 * @returns {(bytes: Uint8Array, begin: number) => boolean}
 */
export function matcherOf(steps, { start, syllabic }) {
  const count = steps.length;
  const isLong = count >= (syllabic ? SURE_SYLLABLES : SURE_LETTERS);
  const mayStart = STARTS[start];

  return (bytes, begin) => {
    let at = begin;
    let straddles = false;
    for (let index = 0; index < count; index++) {
      const step = steps[index];
      let char = bytes[at++];
      if (char === SPACE && index > 0) {
        if (!step.afterSpace) {
          if (index === 1 && syllabic && !STARTS.word(bytes, begin)) return false;
          straddles = true;
        }
        char = bytes[at++];
      }
      for (let more = step.size; more > 1; more--) char = char * 256 + bytes[at++];
      if (!(char >= step.low && char <= step.high) && char !== step.also) return false;
    }
    if (straddles && !isLong && bytes[at] > SPACE) return false;
    return mayStart === null || mayStart(bytes, begin);
  };
}
