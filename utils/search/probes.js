import { matcherOf, SPACE, stepOf } from './pattern.js';

/**
 * The engine finds one byte far faster than script can, so a search jumps between the occurrences
 * of some byte that every match holds, and looks closely only there.
 *
 * @typedef {(bytes: Uint8Array, at: number) => boolean} Accept
 * @typedef {{ anchors: number[], accept: Accept | null }} Probe Every match holds one of `anchors`
 *   at a position that `accept` allows. With no `accept`, every anchor is a match.
 */

/** The rarest byte of a long keyword is seldom much rarer than the rarest of its start. */
const LETTERS_TRIED = 6;
/** Three-byte characters begin with this byte or a higher one. */
const FIRST_WIDE_LEAD = 0xe0;

const isTrailing = (byte) => (byte & 0xc0) === 0x80;
const isExact = (step) => step.low === step.high && step.low === step.also;
const byteOf = (step, offset) => Math.floor(step.low / 256 ** (step.size - 1 - offset)) % 256;

/** Steps back over `count` characters and any spaces among them. */
function rewind(bytes, from, count) {
  let at = from;
  for (let left = count; left > 0; left--) {
    if (bytes[--at] === SPACE) at--;
    while (isTrailing(bytes[at])) at--;
  }
  return at;
}

// Most anchors are false. In each kind of probe, a byte beside the anchor shows that cheaply.

/** A probe for each trailing byte of a character of several. */
function wideProbes(step, index, matches) {
  return Array.from({ length: step.size - 1 }, (_, trailing) => {
    const offset = trailing + 1;
    const side = offset === step.size - 1 ? -1 : 1;
    const beside = byteOf(step, offset + side);
    return {
      anchors: [byteOf(step, offset)],
      accept: (bytes, at) =>
        bytes[at + side] === beside && matches(bytes, rewind(bytes, at - offset, index)),
    };
  });
}

function narrowProbe(steps, index, matches) {
  const anchors = [steps[index].low];
  const side = index + 1 < steps.length ? 1 : -1;
  const neighbour = steps[index + side];
  const closely = index === 0 ? matches : (bytes, at) => matches(bytes, rewind(bytes, at, index));
  if (neighbour?.size !== 1) return { anchors, accept: closely };

  const { low, also } = neighbour;
  const accept = (bytes, at) => {
    const byte = bytes[at + side];
    return (byte === low || byte === also || byte === SPACE) && closely(bytes, at);
  };
  return { anchors, accept };
}

/** For ranges of Hangul, whose three-byte characters run through a few middle bytes. */
function rangeProbe(choices, index, matches) {
  const pairs = new Set();
  for (const { low, high, also } of choices) {
    pairs.add(also >> 8);
    for (let pair = low >> 8; pair <= high >> 8; pair++) {
      if (isTrailing(pair & 0xff)) pairs.add(pair);
    }
  }
  const least = Math.min(...choices.map(({ low, also }) => Math.min(low, also)));
  const most = Math.max(...choices.map(({ high }) => high));
  const accept = (bytes, at) => {
    if (bytes[at - 1] < FIRST_WIDE_LEAD) return false;
    const char = (bytes[at - 1] << 16) | (bytes[at] << 8) | bytes[at + 1];
    return char >= least && char <= most && matches(bytes, rewind(bytes, at - 1, index));
  };
  return { anchors: [...new Set([...pairs].map((pair) => pair & 0xff))], accept };
}

/**
 * @param {import('./pattern.js').Letter[]} stem The letters that are certain. The first is one
 *   character, or a range of Hangul.
 * @param {import('./pattern.js').Letter[][]} endings What may follow them: at most two choices.
 * @param {import('./pattern.js').Rules} rules
 * @returns {Probe[]} Any one of them finds every match.
 */
export function probesOf(stem, endings, rules) {
  const steps = stem.map(stepOf);
  const readings =
    endings.length > 0 ? endings.map((end) => [...steps, ...end.map(stepOf)]) : [steps];
  const [one, other] = readings.map((reading) => matcherOf(reading, rules));
  const matches = other ? (bytes, at) => one(bytes, at) || other(bytes, at) : one;

  const [first] = readings[0];
  if (readings[0].length === 1 && first.size === 1 && rules.start === 'anywhere') {
    return [{ anchors: [first.low], accept: null }];
  }
  const probes = steps.slice(0, LETTERS_TRIED).flatMap((step, index) => {
    if (step.size === 1) return isExact(step) ? narrowProbe(steps, index, matches) : [];
    return isExact(step) ? wideProbes(step, index, matches) : rangeProbe([step], index, matches);
  });
  const unfinished = endings.map(([letter]) => stepOf(letter));
  return endings.length > 0 ? [...probes, rangeProbe(unfinished, steps.length, matches)] : probes;
}
