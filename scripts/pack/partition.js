import quickselect from 'quickselect';
import { RADIANS_PER_DEGREE } from '../../utils/geo.js';

const byLat = (a, b) => a.lat - b.lat;
const byLng = (a, b) => a.lng - b.lng;

/** @returns {number[]} South, north, west and east of some points. */
export function boxOf(points) {
  const box = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng } of points) {
    if (lat < box[0]) box[0] = lat;
    if (lat > box[1]) box[1] = lat;
    if (lng < box[2]) box[2] = lng;
    if (lng > box[3]) box[3] = lng;
  }
  return box;
}

/**
 * Cuts points into compact groups by halving across the longer side. Every group but the last has
 * exactly `size` points, and neighbours in the list are neighbours on the ground.
 * @template {import('../../utils/geo.js').Point} P
 * @param {P[]} points Reordered in place.
 * @returns {P[][]}
 */
export function partition(points, size) {
  if (points.length <= size) return points.length > 0 ? [points] : [];
  const [south, north, west, east] = boxOf(points);
  const width = (east - west) * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const cut = Math.ceil(Math.ceil(points.length / size) / 2) * size;
  quickselect(points, cut, 0, points.length - 1, width > north - south ? byLng : byLat);
  return [points.slice(0, cut), points.slice(cut)].flatMap((half) => partition(half, size));
}
