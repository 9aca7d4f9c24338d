import { CATEGORIES } from '../../constants/categories.js';
import { createMemorySource, packInMemory } from '../../test/memorySource.js';
import { BUSAN, OPEN_SEA, placeAt, SEOUL } from '../../test/places.js';
import { scatter, somewhereNear, travel } from '../../test/scatter.js';
import { roundCentre } from '../../utils/geo.js';
import { pickOne, seededRandom } from '../../utils/random.js';
import { rankPlaces, SORTS } from '../../utils/ranking.js';
import { createPlacesSource } from './placesSource.js';

const names = (places) => places.map(({ name }) => name);
const lines = (places) => places.map(({ name, distanceM }) => `${name} ${distanceM}`);

async function expectBruteForce(source, rows, fix, { radiusKm, categories, sort }) {
  const wanted = rows.filter(({ category }) => categories?.includes(category) ?? true);
  const expected = rankPlaces(wanted, fix, radiusKm, sort);
  const area = await source.area({ ...roundCentre(fix), radiusKm, categories });
  const results = area.from(fix, sort);
  expect(results.total).toBe(expected.length);
  expect(lines(results.first(7))).toEqual(lines(expected.slice(0, 7)));
  expect(lines(results.first(Infinity)).join()).toBe(lines(expected).join());
}

describe('against brute force', () => {
  test.each([
    ['Seoul', SEOUL, 4500],
    ['the equator at Greenwich', { lat: 0, lng: 0 }, 600],
    ['the 180th meridian', { lat: -16.8, lng: 180 }, 2500],
    ['the far north', { lat: 89.88, lng: -179.9 }, 600],
    ['the North Pole', { lat: 90, lng: 0 }, 2500],
    ['the South Pole', { lat: -90, lng: 77 }, 600],
  ])('around %s', async (_, centre, count) => {
    const random = seededRandom(count);
    const rating = () =>
      random() < 0.6
        ? { rating: 1 + random() * 4, ratingCount: Math.floor(random() ** 4 * 900) }
        : {};
    const rows = scatter(centre, count, 16_000, random, rating);
    const source = createMemorySource(rows);

    await expectBruteForce(source, rows, centre, { radiusKm: 10, sort: 'distance' });
    for (let round = 0; round < 12; round++) {
      await expectBruteForce(source, rows, somewhereNear(centre, 14_000, random), {
        radiusKm: 1 + Math.floor(random() * 10),
        categories: round % 2 ? CATEGORIES.filter(() => random() < 0.5) : undefined,
        sort: pickOne(SORTS, random),
      });
    }
  });

  test('where a circle just touches a tile, from a fix that is off its centre', async () => {
    const rows = scatter(SEOUL, 4500, 3000, seededRandom(2));
    const pack = packInMemory(rows);
    const source = createPlacesSource(pack);
    expect(pack.manifest.tiles).toHaveLength(3);

    for (const { box } of pack.manifest.tiles) {
      for (const [side, bearing] of [180, 0, 270, 90].entries()) {
        const edge = rows.find((row) => (side < 2 ? row.lat : row.lng) === box[side]);
        await expectBruteForce(source, rows, travel(edge, bearing, 999.9), { radiusKm: 1 });
      }
    }
  });

  test.each([0, 45, 80, 89.95])('five centimetres decide at the rim, at %d° north', async (lat) => {
    const centre = { lat, lng: 179.97 };
    const rows = Array.from({ length: 144 }, (_, index) => ({
      name: `${index % 2 ? 'In' : 'Out'} ${index}`,
      category: 'cafe',
      ...travel(centre, index * 2.5, 10_000 + (index % 2 ? -0.05 : 0.05)),
    }));
    const found = await createMemorySource(rows).search({ ...centre, radiusKm: 10 });
    expect(names(found).sort()).toEqual(names(rows.filter((_, index) => index % 2)).sort());
  });
});

describe('search', () => {
  const rows = [
    { name: 'B', category: 'cafe', lat: 37.5765, lng: 126.978 },
    { name: 'A', category: 'park', lat: 37.5665, lng: 126.989 },
    { name: 'Across', category: 'sight', lat: -16.8, lng: -179.995 },
    ...[2400, 2900, 9900, 10_500].map((m) => placeAt(SEOUL, [m, 0], `At ${m}`, 'shopping')),
  ];
  const source = createMemorySource(rows);
  const metres = async (query) => (await source.search(query)).map((p) => Math.round(p.distanceM));

  test('orders by true distance, not by degrees', async () => {
    expect(await metres({ ...SEOUL, radiusKm: 2 })).toEqual([970, 1112]);
  });

  test('reaches across the 180th meridian', async () => {
    expect(await metres({ lat: -16.8, lng: 179.995, radiusKm: 2 })).toEqual([1064]);
  });

  test.each([
    [0, 1],
    [11, 5],
    [2.6, 4],
    [NaN, 4],
    [undefined, 4],
  ])('clamps a radius of %s', async (radiusKm, count) =>
    expect(await source.search({ ...SEOUL, radiusKm })).toHaveLength(count),
  );

  test('gives the first list again after a wider one', async () => {
    const ids = async (radiusKm) => (await source.search({ ...SEOUL, radiusKm })).map((p) => p.id);
    const [first, wider, again] = [await ids(3), await ids(10), await ids(3)];
    expect(again).toEqual(first);
    expect(new Set(wider).size).toBe(5);
  });

  test('finds nothing for no categories', async () => {
    expect(await source.search({ ...SEOUL, radiusKm: 10, categories: [] })).toEqual([]);
  });

  test('refuses a position that is not one, and a fix far from its area', async () => {
    await expect(source.search({ lat: NaN, lng: 0, radiusKm: 1 })).rejects.toThrow('latitude');
    const area = await source.area({ ...SEOUL, radiusKm: 1 });
    expect(() => area.from(BUSAN)).toThrow(RangeError);
  });

  test('returns all that a row gave', async () => {
    const row = {
      ...{ name: "L'ÉTÉ & co", nameEn: 'The Summer', nameKo: '여름', category: 'restaurant' },
      ...{ lat: -33.8567844, lng: 151.2152967, rating: 4.35, ratingCount: 70_000, notable: true },
    };
    const only = createMemorySource([{ ...row, cuisine: 'ramen' }]);
    expect(await only.search({ ...row, radiusKm: 1 })).toStrictEqual([
      {
        ...row,
        id: expect.any(String),
        label: 'ramen',
        distanceM: 0,
        source: 'fallback',
        fetchedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      },
    ]);
  });

  test.each([
    [{ ...SEOUL, categories: ['shopping'] }, 'At 2400', true, true],
    [{ ...SEOUL, keyword: '9900' }, 'At 9900', true, true],
    [{ ...SEOUL, keyword: '10500' }, undefined, true, true],
    [{ ...SEOUL, categories: ['museum'] }, undefined, true, false],
    [OPEN_SEA, undefined, false, false],
  ])('explains an empty list for %j', async (query, name, hasPlaces, hasCategories) => {
    const { nearest, ...coverage } = await source.explainEmpty({ ...query, radiusKm: 1 });
    expect(nearest?.name).toBe(name);
    expect(coverage).toEqual({ hasPlaces, hasCategories });
  });
});

describe('the stand-in', () => {
  const query = { ...SEOUL, radiusKm: 1 };
  const source = createMemorySource([placeAt(SEOUL, [0, 0], 'Here', 'cafe')]);
  afterEach(() => jest.useRealTimers());

  test('can be offline or empty, and recover', async () => {
    source.behave({ offline: true });
    await expect(source.search(query)).rejects.toThrow('offline');
    source.behave({ empty: true });
    expect(await source.search(query)).toEqual([]);
    source.behave();
    expect(names(await source.search(query))).toEqual(['Here']);
  });

  test('can be slow, and be overtaken', async () => {
    jest.useFakeTimers();
    const answered = [];
    source.behave({ delayMs: 800 });
    source.area(query).then(() => answered.push('slow'));
    source.behave();
    source.area(query).then(() => answered.push('quick'));
    await jest.advanceTimersByTimeAsync(799);
    expect(answered).toEqual(['quick']);
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toEqual(['quick', 'slow']);
  });
});
