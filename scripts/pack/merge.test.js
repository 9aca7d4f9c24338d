import { SEOUL } from '../../test/places.js';
import { travel } from '../../test/scatter.js';
import { createMerger, namesOf } from './merge.js';

const row = (metres, name, more) => ({
  name,
  category: 'cafe',
  ...travel(SEOUL, 40, metres),
  ...more,
});

function merged(...rows) {
  const merger = createMerger();
  rows.forEach(merger.add);
  return merger.finish();
}

test.each([
  ['cafe', 15, 1],
  ['cafe', 59, 1],
  ['cafe', 61, 2],
  ['restaurant', 400, 2],
  ['shopping', 100, 2],
  ['park', 299, 1],
  ['sight', 299, 1],
  ['museum', 299, 1],
  ['park', 301, 2],
])('a %s and its namesake %d m away make %d', (category, metres, count) => {
  expect(merged(row(0, 'Twin', { category }), row(metres, 'Twin', { category }))).toHaveLength(
    count,
  );
});

test.each([
  ["Mom's Café", 'MOMS CAFE', 1],
  ['김밥 천국', '김밥천국', 1],
  ['Twin', 'Twins', 2],
  ['🦊', '🦁', 2],
])('%s and %s make %d', (first, second, count) => {
  expect(merged(row(0, first), row(5, second))).toHaveLength(count);
});

test('categories stay apart', () => {
  expect(merged(row(0, 'Twin'), row(0, 'Twin', { category: 'shopping' }))).toHaveLength(2);
});

test('the merged place keeps every name, cuisine and mark, and the better-founded rating', () => {
  const places = merged(
    row(0, '누리', { nameEn: 'Nuri', cuisine: 'tea', rating: 5, ratingCount: 2 }),
    row(9, 'Nuri House', { nameKo: '누리', cuisine: 'tea;cake', notable: true }),
    row(20, 'nuri house', { nameEn: 'World', kind: 'tearoom', rating: 4, ratingCount: 80 }),
  );
  expect(places).toMatchObject([
    { ...SEOUL, cuisine: 'tea;cake', kind: 'tearoom', notable: true, rating: 4, ratingCount: 80 },
  ]);
  expect(namesOf(places[0])).toEqual(['누리', 'Nuri', 'Nuri House', 'World']);
});

test('a row with two names joins the places known by each', () => {
  const places = merged(row(0, '누리'), row(10, 'Nuri'), row(20, '누리', { nameEn: 'Nuri' }));
  expect(places).toMatchObject([{ name: '누리', nameEn: 'Nuri' }]);
});

describe('a starter place', () => {
  const starter = (metres) => row(metres, 'Twin', { sourceId: 'starter', notable: true });

  test.each([20, 250])('takes the position of its twin %d m away, though read first', (metres) => {
    expect(merged(starter(metres), row(0, 'Twin'))).toMatchObject([{ ...SEOUL, notable: true }]);
  });

  test('joins only the nearer of two branches', () => {
    const places = merged(starter(150), row(0, 'Twin'), row(200, 'Twin'));
    expect(places.map(({ notable }) => notable)).toEqual([undefined, true]);
  });

  test('stays apart from a branch that is also a starter', () => {
    expect(merged(starter(0), starter(200))).toHaveLength(2);
  });
});

test('a street of namesakes does not chain into one', () => {
  const street = Array.from({ length: 200 }, (_, index) => row(index * 40, 'Twin'));
  expect(merged(...street)).toHaveLength(100);
});

test.each([
  ['the 180th meridian', { lat: -16.8, lng: 179.9999 }, { lat: -16.8, lng: -179.9999 }],
  ['a pole', { lat: 89.9999, lng: 0 }, { lat: 89.9999, lng: 180 }],
])('twins merge across %s', (_, here, there) => {
  expect(merged(row(0, 'Twin'), row(0, 'Twin', here), row(0, 'Twin', there))).toHaveLength(2);
});
