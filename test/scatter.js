import { CATEGORIES } from '../constants/categories.js';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../utils/geo.js';
import { pickOne } from '../utils/random.js';

/** The point so many metres along a bearing, to seven decimals. It holds at the poles too. */
export function travel(from, bearingDeg, metres) {
  const { sin, cos, asin, atan2 } = Math;
  const [lat, bearing] = [from.lat, bearingDeg].map((degrees) => degrees * RADIANS_PER_DEGREE);
  const arc = metres / EARTH_RADIUS_M;
  const up = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing);
  const out = cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing);
  const lng = from.lng + atan2(sin(arc) * sin(bearing), out) / RADIANS_PER_DEGREE;
  const round = (degrees) => Math.round(degrees * 1e7) / 1e7 + 0;
  return {
    lat: round(asin(Math.min(1, up)) / RADIANS_PER_DEGREE),
    lng: round(((lng + 540) % 360) - 180),
  };
}

/** A point within `reachM` of the centre, more often near it than far. */
export const somewhereNear = (centre, reachM, random) =>
  travel(centre, random() * 360, random() * reachM);

/** Made-up rows named "Spot 0", "Spot 1" and so on, of every category. */
export function scatter(centre, count, reachM, random, more = () => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Spot ${index}`,
    category: pickOne(CATEGORIES, random),
    ...somewhereNear(centre, reachM, random),
    ...more(index),
  }));
}
