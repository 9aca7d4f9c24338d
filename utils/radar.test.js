import { placeAt, SEOUL } from '../test/places.js';
import { dotAt, plot, ringsWithin } from './radar.js';
import { rankPlaces } from './ranking.js';

const places = rankPlaces(
  [
    placeAt(SEOUL, [1000, 0], 'north', 'cafe'),
    placeAt(SEOUL, [0, -1500], 'west', 'cafe'),
    placeAt(SEOUL, [-2500, 0], 'beyond', 'cafe'),
  ],
  SEOUL,
  3,
  'distance',
);
const dots = plot(places, SEOUL, 2, 100);

test('north is up, distance is to scale, and nothing lies beyond the outer ring', () => {
  expect(dots.map(({ place, x, y }) => [place.name, Math.round(x) + 0, Math.round(y) + 0])).toEqual(
    [
      ['north', 0, -50],
      ['west', -75, 0],
    ],
  );
});

test('a tap finds the nearest dot within reach, or none', () => {
  expect(dotAt(dots, -60, -10, 100).place.name).toBe('west');
  expect(dotAt(dots, 40, 40, 22)).toBeUndefined();
});

test.each([
  [1, [0.5, 1]],
  [3, [1, 2, 3]],
  [5, [2, 5]],
  [10, [3, 6, 10]],
])('a radius of %p km has rings at %p', (radiusKm, rings) => {
  expect(ringsWithin(radiusKm)).toEqual(rings);
});
