/**
 * Matches a run of letters against search keys in place, as UTF-8, so that no name is decoded.
 *
 * @typedef {object} Letter What one character of a key may be: within a range, or `also`.
 * @property {string} first
 * @property {string} last Of the same length in UTF-8 as `first` and `also`.
 * @property {string} [also]
 * @property {boolean} [afterSpace] The keyword has a space before it.
 *
 * @typedef {object} Pattern
 * @property {number[]} anchors Every match holds one of these bytes...
 * @property {(bytes: Uint8Array, at: number) => boolean} accept ...and this judges each of them.
 */

const SPACE = 0x20;
const encoder = new TextEncoder();

// Short runs straddle two words by chance ("tea" in "Te Amo"); runs of these lengths seldom do.
const SURE_LETTERS = 5;
const SURE_SYLLABLES = 3;

/** A character's bytes as one number, which keeps the order of code points. */
const numberOf = (char) => encoder.encode(char).reduce((number, byte) => number * 256 + byte, 0);
const isDigit = (byte) => byte >= 0x30 && byte <= 0x39;
const atWordStart = (bytes, at) => at === 0 || bytes[at - 1] <= SPACE;

const STARTS = {
  anywhere: null,
  word: atWordStart,
  number: (bytes, at) => at === 0 || !isDigit(bytes[at - 1]),
};

/** The byte that says most about a letter: the last, or for a range the one before it. */
function anchorsOf({ size, low, high, also }) {
  if (low === high && also === low) return { offset: size - 1, anchors: [low % 256] };
  const anchors = new Set([(also >> 8) & 0xff]);
  for (let lead = low >> 8; lead <= high >> 8; lead++) {
    if ((lead & 0xc0) === 0x80) anchors.add(lead & 0xff);
  }
  return { offset: size - 2, anchors: [...anchors] };
}

/**
 * Spaces in the keyword need not be in the key. A space in the key that was not typed is stepped
 * over only if two letters, or the start of a word, come before it, and the match then either ends
 * with a word or is long.
 *
 * @param {Letter[]} letters The first is one character, or a range of Hangul.
 * @param {{ start: keyof STARTS, syllabic: boolean }} rules Where a match may begin, and whether
 *   each letter is a syllable or word of its own.
 * @returns {Pattern}
 */
export function compilePattern(letters, { start, syllabic }) {
  const steps = letters.map(({ first, last, also = first, afterSpace = false }) => ({
    size: encoder.encode(first).length,
    low: numberOf(first),
    high: numberOf(last),
    also: numberOf(also),
    afterSpace,
  }));
  const count = steps.length;
  const isLong = count >= (syllabic ? SURE_SYLLABLES : SURE_LETTERS);
  const mayStart = STARTS[start];
  const { offset, anchors } = anchorsOf(steps[0]);

  function matchesFrom(bytes, begin) {
    let at = begin;
    let straddles = false;
    for (let index = 0; index < count; index++) {
      const step = steps[index];
      if (index > 0 && bytes[at] === SPACE) {
        if (!step.afterSpace) {
          if (index === 1 && syllabic && !atWordStart(bytes, begin)) return false;
          straddles = true;
        }
        at++;
      }
      let char = bytes[at++];
      for (let more = step.size; more > 1; more--) char = char * 256 + bytes[at++];
      if (!(char >= step.low && char <= step.high) && char !== step.also) return false;
    }
    if (straddles && !isLong && bytes[at] > SPACE) return false;
    return mayStart === null || mayStart(bytes, begin);
  }

  return { anchors, accept: shortcut(steps, offset, mayStart, matchesFrom) };
}

/** Most anchors are false, and the byte beside them shows it at a fraction of the cost. */
function shortcut(steps, offset, mayStart, matchesFrom) {
  const [first, second] = steps;
  if (first.size > 1) {
    if (offset < first.size - 1) return (bytes, at) => matchesFrom(bytes, at - offset);
    const before = Math.floor(first.low / 256) % 256;
    return (bytes, at) => bytes[at - 1] === before && matchesFrom(bytes, at - offset);
  }
  if (second === undefined) return mayStart;
  if (second.size > 1) return matchesFrom;
  const { low, also } = second;
  return (bytes, at) => {
    const next = bytes[at + 1];
    return (next === low || next === also || next === SPACE) && matchesFrom(bytes, at);
  };
}
