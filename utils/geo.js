/** @typedef {{ lat: number, lng: number }} Point WGS84 degrees. */

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** No point is farther than this from its `roundCentre`: half a thousandth of a degree each way. */
export const CENTRE_MARGIN_M = 80;

/**
 * Great-circle distance in metres, by the haversine formula.
 * @param {Point} a
 * @param {Point} b
 */
export function distanceM(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = north * north + narrowing * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}

/**
 * The direction to set off in, clockwise from true north, in [0, 360).
 * @param {Point} from
 * @param {Point} to
 */
export function bearingDeg(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const turn = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(turn) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/**
 * The point to three decimals: the finest form of a location that may be cached or stored.
 * @param {Point} point
 * @returns {Point}
 */
export function roundCentre({ lat, lng }) {
  // Adding zero turns -0 into 0, so that equal centres make equal cache keys.
  return { lat: Math.round(lat * 1000) / 1000 + 0, lng: Math.round(lng * 1000) / 1000 + 0 };
}

/** Whether a value is a position on Earth. */
export function isPoint(point) {
  return (
    Number.isFinite(point?.lat) &&
    Number.isFinite(point.lng) &&
    Math.abs(point.lat) <= 90 &&
    Math.abs(point.lng) <= 180
  );
}
