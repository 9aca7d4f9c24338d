import { createMemorySource } from '../../test/memorySource.js';
import { placeAt, SEOUL } from '../../test/places.js';
import { scatter, travel } from '../../test/scatter.js';
import { bearingDeg } from '../geo.js';
import { seededRandom } from '../random.js';

async function resultsOf(rows, query = {}) {
  return (await createMemorySource(rows).area({ ...SEOUL, radiusKm: 10, ...query })).from(SEOUL);
}
const distinct = (places, of) => new Set(places.map(of)).size;
const idOf = ({ id }) => id;
const quarterOf = (place) => Math.floor(bearingDeg(SEOUL, place) / 90);

describe('first', () => {
  test('pages to the last row, keeping earlier rows as they were', async () => {
    const results = await resultsOf(scatter(SEOUL, 500, 9000, seededRandom(1)));
    const page = results.first(50);
    results
      .first(100)
      .slice(0, 50)
      .forEach((place, at) => expect(place).toBe(page[at]));
    expect(results.first(10)).toEqual(page.slice(0, 10));
    expect(distinct(results.first(550), idOf)).toBe(500);
  });

  test('orders places on one spot the same way, whatever the page size', async () => {
    const rows = scatter(SEOUL, 200, 0, seededRandom(1));
    const [paged, whole] = [await resultsOf(rows), await resultsOf(rows)];
    for (let count = 1; count < 200; count += 7) paged.first(count);
    expect(paged.first(200).map(idOf)).toEqual(whole.first(200).map(idOf));
  });
});

test('hasRatings speaks of the matches, not of the pack', async () => {
  const rows = [
    placeAt(SEOUL, [0, 0], 'Plain', 'cafe'),
    placeAt(SEOUL, [5000, 0], 'Rated', 'cafe', { rating: 4, ratingCount: 0 }),
  ];
  expect((await resultsOf(rows, { radiusKm: 1 })).hasRatings).toBe(false);
  expect((await resultsOf(rows)).hasRatings).toBe(true);
});

test('with no matches, every view is empty', async () => {
  const results = await resultsOf([]);
  expect([results.first(9), results.spread(9), results.highlights(9)]).toEqual([[], [], []]);
  expect(results.pick(Math.random)).toBeNull();
});

describe('spread', () => {
  test('is every match when they fit, even on one spot', async () => {
    const results = await resultsOf(scatter(SEOUL, 40, 0, seededRandom(1)));
    expect(distinct(results.spread(40), idOf)).toBe(40);
  });

  test('thins a crowd, and keeps the lone places around it', async () => {
    const lone = [10, 100, 200, 300].map((bearing) => ({
      ...{ name: `Lone ${bearing}`, category: 'park' },
      ...travel(SEOUL, bearing, 9500),
    }));
    const results = await resultsOf([...scatter(SEOUL, 3000, 5000, seededRandom(1)), ...lone]);
    const dots = results.spread(100);
    expect(distinct(dots, idOf)).toBe(100);
    expect(dots.filter(({ name }) => name.startsWith('Lone'))).toHaveLength(4);
    for (const max of [0, 1, 2, 7]) expect(results.spread(max)).toHaveLength(max);
  });
});

describe('highlights', () => {
  test('are notable, and vary in category, distance and direction', async () => {
    const rows = scatter(SEOUL, 1500, 10_000, seededRandom(1), (at) => ({ notable: at % 3 === 0 }));
    const places = (await resultsOf(rows)).highlights(6);
    expect(places.filter(({ notable }) => notable)).toHaveLength(6);
    expect(distinct(places, ({ category }) => category)).toBe(6);
    expect(distinct(places, ({ distanceM }) => Math.floor(distanceM / 3334))).toBe(3);
    expect(distinct(places, quarterOf)).toBeGreaterThanOrEqual(3);
  });

  test('fill up with sights, museums and parks, and repeat no name', async () => {
    const results = await resultsOf([
      placeAt(SEOUL, [100, 0], 'Ordinary', 'cafe'),
      placeAt(SEOUL, [200, 0], 'Green', 'park'),
      placeAt(SEOUL, [4000, 0], 'Green', 'park'),
      placeAt(SEOUL, [300, 0], 'Hall', 'museum'),
      placeAt(SEOUL, [9000, 0], 'Famous', 'restaurant', { notable: true }),
    ]);
    expect(results.highlights(6).map(({ name }) => name)).toEqual(['Famous', 'Hall', 'Green']);
  });
});

describe('pick', () => {
  test('does not repeat until the choices run out', async () => {
    const random = seededRandom(1);
    const results = await resultsOf(scatter(SEOUL, 150, 9000, random));
    const seen = new Set(['an id from elsewhere']);
    for (let left = 150; left > 0; left--) seen.add(results.pick(random, seen).id);
    expect(seen.size).toBe(151);
    expect(results.pick(random, seen)).toBeNull();
  });

  test('favours near places, and can give any', async () => {
    const random = seededRandom(1);
    const results = await resultsOf(scatter(SEOUL, 20, 9000, random));
    const picks = Array.from({ length: 2000 }, () => results.pick(random, new Set()));
    const nearHalf = new Set(results.first(10).map(idOf));
    expect(distinct(picks, idOf)).toBe(20);
    expect(picks.filter(({ id }) => nearHalf.has(id)).length).toBeGreaterThan(1500);
  });
});
