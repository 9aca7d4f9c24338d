import { comparePlaces, rankPlaces, suggestedScore } from './ranking.js';

test('the score is rating × log10(count + 1) − km × 0.3', () => {
  expect(suggestedScore({ rating: 4.5, ratingCount: 99, distanceM: 2000 })).toBeCloseTo(8.4, 12);
});

test.each([{}, { rating: 5 }, { ratingCount: 99 }])('%j scores on distance alone', (rating) => {
  expect(suggestedScore({ ...rating, distanceM: 2000 })).toBe(-0.6);
});

test('equal scores go by distance', () => {
  const far = { rating: 3, ratingCount: 9, distanceM: 10_000 };
  const near = { distanceM: 0 };
  expect(suggestedScore(far)).toBe(suggestedScore(near));
  expect([far, near].sort(comparePlaces('suggested'))).toEqual([near, far]);
});

test('a stored page is measured again from the fix, and cut to the radius', () => {
  const page = [
    { name: 'Outside', lat: 0.02, lng: 0, distanceM: 1 },
    { name: 'Liked', lat: 0.008, lng: 0, distanceM: 2, rating: 4, ratingCount: 50 },
    { name: 'Near', lat: 0.001, lng: 0, distanceM: 3 },
  ];
  const ranked = (sort) =>
    rankPlaces(page, { lat: 0, lng: 0 }, 1, sort).map((p) => [p.name, Math.round(p.distanceM)]);
  expect(ranked('distance')).toEqual([
    ['Near', 111],
    ['Liked', 890],
  ]);
  expect(ranked('suggested')).toEqual([
    ['Liked', 890],
    ['Near', 111],
  ]);
});
