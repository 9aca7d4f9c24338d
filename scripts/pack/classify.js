import { CATEGORIES } from '../../constants/categories.js';
import { FOODS } from '../../constants/foods.js';
import { PLACE_TYPES } from '../../constants/placeTypes.js';
import { foldText } from '../../utils/searchText.js';
import { isFoodTag, tagOfWord } from '../../utils/vocabulary.js';
import { createNameReader } from './nameReader.js';
import { createValueReader } from './valueReader.js';

const SERVES_FOOD = ['restaurant', 'cafe'];
const SUMS = FOODS.filter((food) => food.sumOf);

function createReaders(category) {
  const terms = [
    ...(SERVES_FOOD.includes(category) ? FOODS : []),
    ...PLACE_TYPES.filter((type) => type.categories?.includes(category)),
  ];
  const { inName, inText } = createNameReader(terms);
  return { readName: inName, readValues: createValueReader(terms, inText) };
}

const READERS = new Map(CATEGORIES.map((category) => [category, createReaders(category)]));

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
 * @returns {{tags: string[], label: string | null, unlisted: string[]}} `label` is null when nothing
 *   finer than the category is known. `unlisted` holds the stated values that no keyword leads to
 *   through a tag, to be searched as text.
 */
export function classifyPlace({ names, category, kind, cuisine }) {
  const { readName, readValues } = READERS.get(category);
  const values = readValues(cuisine ?? '', kind ?? '');
  const folded = names.map(foldText);
  const named = names.flatMap((name, index) => readName(name, folded[index]));
  const label = chooseLabel(values, named)?.id ?? null;

  const tags = new Set([category]);
  for (const term of [...values.stated, ...named]) {
    tags.add(term.id);
    term.within?.forEach((id) => tags.add(id));
  }
  for (const { id, sumOf } of SUMS) {
    if (sumOf.every((part) => tags.has(part))) tags.add(id);
  }
  if (category === 'cafe' && !isFoodTag(label)) tags.add('coffee');

  // A food keyword is not matched against names, yet a shop called "Toast" must be found by its name.
  for (const tag of folded.map(tagOfWord).filter(isFoodTag)) tags.add(tag);
  return { tags: [...tags], label, unlisted: values.unlisted };
}
