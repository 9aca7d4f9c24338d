import { distanceM, isPoint } from '../../utils/geo.js';

/** How many of a file's places are looked at. */
export const MIRROR_SAMPLE = 200;

const IN_TOWN_M = 25_000;
const NEAR_TOWN_M = 300_000;

/**
 * Where both numbers are under 90, swapped coordinates are still valid: Paris lands off Somalia.
 * They give themselves away by lying far from every known city, and in one when swapped back.
 * @param {{ lat: number, lng: number }[]} points
 * @param {{ name: { en: string }, lat: number, lng: number }[]} cities
 * @returns {string | undefined} The city of the first such point, if most points are such.
 */
export function mirroredCity(points, cities) {
  const cityWithin = (metres, point) =>
    isPoint(point) ? cities.find((city) => distanceM(city, point) <= metres) : undefined;
  const mirrored = points
    .map((point) => ({ point, city: cityWithin(IN_TOWN_M, { lat: point.lng, lng: point.lat }) }))
    .filter(({ point, city }) => city && !cityWithin(NEAR_TOWN_M, point));
  return mirrored.length > points.length / 2 ? mirrored[0].city.name.en : undefined;
}
