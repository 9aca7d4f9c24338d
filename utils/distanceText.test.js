import { formatDistance, formatRadius, walkingMinutes } from './distanceText.js';

test.each([
  [30, 'km', '<0.1 km'],
  [970, 'km', '1.0 km'],
  [9940, 'km', '9.9 km'],
  [9992, 'km', '10 km'],
  [10_000, 'mi', '6.2 mi'],
  [60, 'mi', '<0.1 mi'],
])('%p m in %s reads %s', (metres, unit, text) => {
  expect(formatDistance(metres, unit)).toBe(text);
});

test('a radius has no empty decimal', () => {
  expect([3, 10, 0.5].map((km) => formatRadius(km, 'km'))).toEqual(['3 km', '10 km', '0.5 km']);
  expect([3, 8].map((km) => formatRadius(km, 'mi'))).toEqual(['1.9 mi', '5 mi']);
});

test('only near places have a walking time', () => {
  expect([5, 400, 1600, 2000].map(walkingMinutes)).toEqual([1, 5, 20, null]);
});
