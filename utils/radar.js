import { bearingDeg, RADIANS_PER_DEGREE } from './geo.js';

/**
 * Where each place lies on a radar, north up, with the user at (0, 0) and the radius at `reach`.
 * Places beyond the radius are left out.
 * @template {{ lat: number, lng: number, distanceM: number }} Place
 * @param {Place[]} places
 * @returns {{ place: Place, x: number, y: number }[]}
 */
export function plot(places, centre, radiusKm, reach) {
  const radiusM = radiusKm * 1000;
  return places
    .filter((place) => place.distanceM <= radiusM)
    .map((place) => {
      const angle = bearingDeg(centre, place) * RADIANS_PER_DEGREE;
      const length = (place.distanceM / radiusM) * reach;
      return { place, x: length * Math.sin(angle), y: -length * Math.cos(angle) };
    });
}

/** The dot nearest to a tap, if one lies within `tolerance`. */
export function dotAt(dots, x, y, tolerance) {
  const gap = (dot) => Math.hypot(dot.x - x, dot.y - y);
  return dots.filter((dot) => gap(dot) <= tolerance).sort((a, b) => gap(a) - gap(b))[0];
}

/** Two or three rings at round distances, in km. The last is the radius itself. */
export function ringsWithin(radiusKm) {
  const step = [0.5, 1, 2, 3].find((each) => radiusKm / each <= 3.5);
  const inner = [1, 2, 3].map((ring) => ring * step).filter((km) => km <= radiusKm - step * 0.6);
  return [...inner, radiusKm];
}
