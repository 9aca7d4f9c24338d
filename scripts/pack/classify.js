import { CATEGORIES } from '../../constants/categories.js';
import { FOODS } from '../../constants/foods.js';
import { PLACE_TYPES } from '../../constants/placeTypes.js';
import { foldText } from '../../utils/searchText.js';
import { spellingsOf, squeeze } from '../../utils/termWords.js';
import { isFoodTag, tagOfWord } from '../../utils/vocabulary.js';
import { createPhraseFinder } from './phraseFinder.js';

const SERVES_FOOD = ['restaurant', 'cafe'];

const BRACKETED = /[(（[].*?[)）\]]/g;
const CAMEL_HUMP = /(?<=[a-z])(?=[A-Z])/g;

// A kind such as "김밥/만두/분식" covers several things, and a place may be any one of them.
const ALTERNATIVES = /[/|,ㆍ]/;

const termsOf = (category) => [
  ...(SERVES_FOOD.includes(category) ? FOODS : []),
  ...PLACE_TYPES.filter((type) => type.categories?.includes(category)),
];

function phrasesOf(term) {
  const entries = (role, ...lists) => {
    const value = { term, role };
    return spellingsOf(...lists).flatMap((phrase) => [
      [phrase, value],
      [squeeze(phrase), value],
    ]);
  };
  return [
    ...entries('word', term.words, term.clues),
    ...entries('lead', term.leads),
    ...entries('unless', term.unless),
  ];
}

const covers = (outer, inner) => outer.start <= inner.start && outer.end >= inner.end;

// 닭갈비 is not 갈비, and a "botanical garden" is not any garden: the longer phrase decides.
function overrules(other, match) {
  if (!covers(other, match)) return false;
  return other.value.role === 'unless'
    ? other.value.term === match.value.term
    : !covers(match, other);
}

// "Palace Theatre" is no palace, but "Palace of Westminster" and "Buckingham Palace" are.
function saysWhatItIs({ start, end, value }, text) {
  if (value.role === 'lead') return start === 0;
  return isFoodTag(value.term.id) || end === text.length || text.startsWith(' of ', end);
}

function createReader(category) {
  const terms = termsOf(category);
  const findPhrases = createPhraseFinder(terms.flatMap(phrasesOf));
  const byValue = new Map([
    ...terms.flatMap((term) =>
      spellingsOf(term.words, term.vague).map((word) => [squeeze(word), term]),
    ),
    ...terms.flatMap((term) => (term.kinds ?? []).map((kind) => [squeeze(foldText(kind)), term])),
  ]);

  const matchesIn = (text) =>
    findPhrases(text).filter(
      (match, _index, all) =>
        match.value.role !== 'unless' && !all.some((other) => overrules(other, match)),
    );
  const termOf = (match) => match.value.term;
  const exactly = (value) => byValue.get(squeeze(foldText(value)));

  function readValues(cuisine, kind) {
    const stated = [];
    const possible = [];
    const read = (value, isKind) => {
      const bare = value.slice(value.indexOf('=') + 1);
      const exact = exactly(value) ?? exactly(bare);
      const mentioned = matchesIn(foldText(bare)).map(termOf);
      if (exact) stated.push(exact);
      if (isKind && ALTERNATIVES.test(value)) possible.push(...mentioned);
      else if (!exact) stated.push(...mentioned);
    };
    cuisine.split(/[;,]/).forEach((value) => read(value, false));
    kind.split(';').forEach((value) => read(value, true));
    return { stated, possible };
  }

  const readings = new Map();
  return {
    inName: (text) =>
      matchesIn(text)
        .filter((match) => saysWhatItIs(match, text))
        .map(termOf),
    inValues(cuisine, kind) {
      const key = `${cuisine}\n${kind}`;
      if (!readings.has(key)) readings.set(key, readValues(cuisine, kind));
      return readings.get(key);
    },
  };
}

const READERS = new Map(CATEGORIES.map((category) => [category, createReader(category)]));

const isWithin = (term, wider) => term.within?.includes(wider.id) ?? false;

function finest(terms) {
  const narrowest = terms.filter((term) => !terms.some((other) => isWithin(other, term)));
  return narrowest.find((term) => !term.broad) ?? narrowest[0];
}

// The source's word stands, unless the name says the same thing more exactly.
function chooseLabel({ stated, possible }, named) {
  const bySource = finest(stated);
  if (!bySource) return finest(named);
  const refines = (term) =>
    isWithin(term, bySource) ||
    (bySource.broad && !term.broad) ||
    (possible.includes(term) && !isWithin(bySource, term));
  return finest(named.filter(refines)) ?? bySource;
}

/**
 * Decides which foods and types find a place, and which one its row shows.
 *
 * @param {{names: string[], category: string, kind?: string, cuisine?: string}} place
 *   `kind` and `cuisine` may hold several values joined with `;`.
 * @returns {{tags: string[], label: string | null}} The label is null when nothing finer than the
 *   category is known.
 */
export function classifyPlace({ names, category, kind, cuisine }) {
  const reader = READERS.get(category);
  const values = reader.inValues(cuisine ?? '', kind ?? '');
  const tags = new Set([category]);
  const named = [];

  for (const name of names) {
    const whole = foldText(name);
    const wholeTag = tagOfWord(whole);
    if (isFoodTag(wholeTag)) tags.add(wholeTag);

    const plain = name.replace(BRACKETED, ' ').replace(CAMEL_HUMP, ' ');
    named.push(...reader.inName(whole));
    if (plain !== name) named.push(...reader.inName(foldText(plain)));
  }

  for (const term of [...values.stated, ...named]) {
    tags.add(term.id);
    term.within?.forEach((id) => tags.add(id));
  }
  const label = chooseLabel(values, named)?.id ?? null;
  if (category === 'cafe' && !isFoodTag(label)) tags.add('coffee');
  return { tags: [...tags], label };
}
