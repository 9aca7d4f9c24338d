import { foldText } from '../../utils/searchText.js';
import { spellingsOf, squeeze } from '../../utils/termWords.js';
import { isFoodTag } from '../../utils/vocabulary.js';
import { createPhraseFinder } from './phraseFinder.js';

/** @typedef {import('../../constants/foods.js').Term} Term */

const BRACKETED = /[(（[].*?[)）\]]/g;
const CAMEL_HUMP = /(?<=[a-z])(?=[A-Z])/g;

// A branch is named for where it stands, not what it sells: "이디야 곱창골목점". A 전문점 is a specialist.
const BRANCH = / \S+(?<!전문|専門)[점店]$/;

const isSpaceOrEdge = (char) => char === undefined || char === ' ';

/** Where in a name each list of a term counts. */
const COUNTS = {
  unless: () => true,
  chains: ({ start, end }, text) => start === 0 && /^[ \d]*$/.test(text.slice(end)),
  leads: ({ start }) => start === 0,
  vague: ({ start, end }, text) =>
    text[start] > 'z' && isSpaceOrEdge(text[start - 1]) && isSpaceOrEdge(text[end]),
  words: () => true,
  clues: () => true,
};

function phrasesOf(term) {
  return Object.keys(COUNTS).flatMap((list) => {
    const value = { term, list };
    return spellingsOf(term[list])
      .flatMap((phrase) => [phrase, squeeze(phrase)])
      .map((phrase) => [phrase, value]);
  });
}

const lengthOf = ({ start, end }) => end - start;

// Of two phrases that share letters the longer is meant: 닭갈비 is not 갈비, nor 에스프레소바 소바.
function overrules(other, match) {
  if (other.start >= match.end || other.end <= match.start) return false;
  const { term, list } = other.value;
  if (list === 'unless') {
    return term === match.value.term && other.start <= match.start && other.end >= match.end;
  }
  if (list === 'chains') return match.value.list !== 'chains';
  return lengthOf(other) > lengthOf(match);
}

// "Palace Theatre" is no palace, but "Buckingham Palace" and "Palace of Westminster" are.
const saysWhatItIs = ({ end, value }, text) =>
  value.list === 'leads' || end === text.length || text.startsWith(' of ', end);

/**
 * @param {Term[]} terms Those to look for.
 * @returns {{ inText: (folded: string) => Term[], inName: (name: string, folded: string) => Term[] }}
 *   Terms come in the order of their mention.
 */
export function createNameReader(terms) {
  const findPhrases = createPhraseFinder(terms.flatMap(phrasesOf));

  const matchesIn = (text) =>
    findPhrases(text)
      .filter((match) => COUNTS[match.value.list](match, text))
      .filter(
        (match, _index, all) =>
          match.value.list !== 'unless' && !all.some((other) => overrules(other, match)),
      );
  const termOf = (match) => match.value.term;
  const inText = (text) => matchesIn(text).map(termOf);

  function foodsIn(text) {
    const foods = (part) => inText(part).filter(({ id }) => isFoodTag(id));
    const beforeBranch = BRANCH.test(text) ? foods(text.replace(BRANCH, '')) : [];
    return beforeBranch.length > 0 ? beforeBranch : foods(text);
  }

  const typesIn = (text) =>
    matchesIn(text)
      .filter((match) => !isFoodTag(termOf(match).id) && saysWhatItIs(match, text))
      .map(termOf);

  function inName(name, folded) {
    const main = name.replace(BRACKETED, ' ');
    const text = main === name ? folded : foldText(main);
    // A food may also hide in brackets, or in a name run together like "SushiGo".
    const opened = name.replace(CAMEL_HUMP, ' ');
    const hidden = opened === main ? [] : foodsIn(foldText(opened));
    return [...foodsIn(text), ...hidden, ...typesIn(text)];
  }

  return { inText, inName };
}
