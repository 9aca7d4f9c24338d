import { INITIALS, leadsTo, splitClusters } from './search/hangul.js';
import { foldText } from './searchText.js';
import { squeeze } from './termWords.js';

/**
 * The cities whose name or country, in either language, has a word that starts with the text.
 * Korean matches key by key, and by initial consonants.
 * @template {{ name: { en: string, ko: string }, country: { en: string, ko: string } }} City
 * @param {City[]} cities
 * @returns {City[]}
 */
export function findCities(cities, text) {
  if (text.trim() === '') return cities;
  const typed = splitClusters(squeeze(foldText(text)));
  if (typed === '') return [];
  const hasInitials = (name) =>
    [...typed].every((key, at) => INITIALS.includes(key) && leadsTo(key)(name.charAt(at)));
  const canReach = leadsTo(typed);
  const matches = (label) =>
    foldText(label)
      .split(' ')
      .map((_, start, words) => words.slice(start).join(''))
      .some((tail) => canReach(tail) || hasInitials(tail));
  return cities.filter(({ name, country }) =>
    [name.en, name.ko, country.en, country.ko].some(matches),
  );
}
