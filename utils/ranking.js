import { distanceM } from './geo.js';
import { clampRadius } from './radius.js';

/** @typedef {'distance'|'suggested'} Sort */

/** @type {Sort[]} */
export const SORTS = ['distance', 'suggested'];

const SCORE_LOST_PER_KM = 0.3;

/**
 * rating × log10(ratingCount + 1) − distanceKm × 0.3. No rating scores 0 on the first part.
 * @param {{ distanceM: number, rating?: number, ratingCount?: number }} place
 */
export function suggestedScore(place) {
  const acclaim = place.rating ? place.rating * Math.log10((place.ratingCount ?? 0) + 1) : 0;
  return acclaim - (place.distanceM / 1000) * SCORE_LOST_PER_KM;
}

const byDistance = (a, b) => a.distanceM - b.distanceM;
const bySuggestion = (a, b) => suggestedScore(b) - suggestedScore(a) || byDistance(a, b);

/**
 * The comparator of a sort. Equal scores go by distance.
 * @param {Sort} sort
 */
export function comparePlaces(sort) {
  return sort === 'suggested' ? bySuggestion : byDistance;
}

/**
 * Measures places again from `fix`, drops those outside the radius, and sorts the rest.
 * @template {import('./geo.js').Point} P
 * @param {P[]} places
 * @param {import('./geo.js').Point} fix
 * @param {number} radiusKm
 * @param {Sort} sort
 * @returns {(P & { distanceM: number })[]}
 */
export function rankPlaces(places, fix, radiusKm, sort) {
  const radiusM = clampRadius(radiusKm) * 1000;
  return places
    .map((place) => ({ ...place, distanceM: distanceM(fix, place) }))
    .filter((place) => place.distanceM <= radiusM)
    .sort(comparePlaces(sort));
}
