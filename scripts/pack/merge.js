import { distanceM } from '../../utils/geo.js';
import { foldText } from '../../utils/searchText.js';
import { createNamesakes } from './namesakes.js';

/**
 * @typedef {object} Row One source's record of a place, already validated.
 * @property {string} name
 * @property {string} [nameEn]
 * @property {string} [nameKo]
 * @property {import('../../constants/categories.js').Category} category
 * @property {string} [kind]
 * @property {string} [cuisine]
 * @property {number} lat
 * @property {number} lng
 * @property {boolean} [notable]
 * @property {number} [rating]
 * @property {number} [ratingCount]
 * @property {string} [sourceId]
 *
 * @typedef {Omit<Row, 'sourceId'> & { aliases?: string[] }} MergedPlace
 */

const STARTER = 'starter';
const SPRAWLING = ['park', 'sight', 'museum'];
const NEAR_M = 60;
const FAR_M = 300;

const reachOf = (category) => (SPRAWLING.includes(category) ? FAR_M : NEAR_M);

/** @param {MergedPlace} place */
export const namesOf = ({ name, nameEn, nameKo, aliases = [] }) => [
  ...new Set([name, nameEn, nameKo, ...aliases].filter(Boolean)),
];

const identitiesOf = (place) =>
  namesOf(place).map((name) => `${place.category} ${foldText(name).replaceAll(' ', '') || name}`);

/** Spelt out, so that millions of places share one compact shape. */
const placeOf = (row) => ({
  name: row.name,
  nameEn: row.nameEn,
  nameKo: row.nameKo,
  aliases: undefined,
  category: row.category,
  kind: row.kind,
  cuisine: row.cuisine,
  lat: row.lat,
  lng: row.lng,
  notable: row.notable,
  rating: row.rating,
  ratingCount: row.ratingCount,
});

const joinValues = (a, b) =>
  a && b && a !== b ? [...new Set(`${a};${b}`.split(';'))].join(';') : (a ?? b);

/** `place` keeps its position and its names, and gains whatever else `other` knows. */
function absorb(place, other) {
  place.nameEn ??= other.nameEn;
  place.nameKo ??= other.nameKo;
  const known = new Set(namesOf(place).map(foldText));
  const aliases = namesOf(other).filter((name) => !known.has(foldText(name)));
  if (aliases.length > 0) place.aliases = [...(place.aliases ?? []), ...aliases];

  place.kind = joinValues(place.kind, other.kind);
  place.cuisine = joinValues(place.cuisine, other.cuisine);
  place.notable ||= other.notable;
  const votesOf = ({ rating, ratingCount = 0 }) => (rating === undefined ? -1 : ratingCount);
  if (votesOf(other) > votesOf(place)) {
    place.rating = other.rating;
    place.ratingCount = other.ratingCount;
  }
}

/**
 * Merges rows of one category that share a name, ignoring spaces, and lie close together. A place
 * stays where its first row put it, so a street of namesakes never chains into one.
 */
export function createMerger() {
  const namesakes = createNamesakes();
  const places = [];
  const absorbed = new Set();
  const starters = [];
  const fromStarters = new Set();

  function merge(row, isStarter) {
    const reachM = reachOf(row.category);
    // A starter's position is only known to about 300 m, so its surveyed twin may be that far.
    const isTwin = (place) =>
      !absorbed.has(place) && (!fromStarters.has(place) || distanceM(place, row) <= reachM);
    const identities = identitiesOf(row);
    const twins = identities
      .map((identity) => namesakes.near(identity, row, isStarter ? FAR_M : reachM).find(isTwin))
      .filter(Boolean);

    if (twins.length === 0) {
      const place = placeOf(row);
      places.push(place);
      if (isStarter) fromStarters.add(place);
      for (const identity of identities) namesakes.add(identity, place);
      return;
    }

    // A row with two names can show that two places, each known by one of them, are the same.
    const [place, ...others] = new Set(twins);
    const before = identitiesOf(place);
    for (const other of others.filter((twin) => distanceM(place, twin) <= reachM)) {
      absorb(place, other);
      absorbed.add(other);
    }
    absorb(place, row);
    for (const identity of identitiesOf(place)) {
      if (!before.includes(identity)) namesakes.add(identity, place);
    }
  }

  return {
    /** @param {Row} row */
    add(row) {
      if (row.sourceId === STARTER) starters.push(row);
      else merge(row, false);
    },

    /**
     * Starters go last, so that they never decide the position of a place that others surveyed.
     * @returns {MergedPlace[]}
     */
    finish() {
      for (const row of starters.splice(0)) merge(row, true);
      return places.filter((place) => !absorbed.has(place));
    },
  };
}
