import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CATEGORIES } from '../constants/categories';
import { distanceM } from '../utils/geo';
import cities from './cities.json';
import sources from './starter/sources.json';

const STARTER = path.join(__dirname, 'starter');
const FOOD = ['restaurant', 'cafe'];
// Jeju's places span the island.
const REACH_KM = { jeju: 50, busan: 30 };
const DEFAULT_REACH_KM = 20;

const text = expect.stringMatching(/^\S(.*\S)?$/);
const english = expect.stringMatching(/^[ -~À-ž]+$/);
const korean = expect.stringMatching(/[가-힣]/);
const within = (limit) => ({ asymmetricMatch: (n) => Number.isFinite(n) && Math.abs(n) <= limit });
const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);

const starters = readdirSync(STARTER)
  .filter((file) => file.endsWith('.ndjson'))
  .map((file) => ({
    cityId: path.basename(file, '.ndjson'),
    places: readFileSync(path.join(STARTER, file), 'utf8')
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  }));

describe('cities', () => {
  test('each has an id, a position, and its name and country in both languages', () => {
    for (const city of cities) {
      expect(city).toEqual({
        id: expect.stringMatching(/^[a-z]+(-[a-z]+)*$/),
        name: { en: english, ko: korean },
        country: { en: english, ko: korean },
        lat: within(90),
        lng: within(180),
      });
    }
  });

  test('no two share an id, a name or a position', () => {
    expect(repeats(cities.map(({ id }) => id))).toEqual([]);
    expect(repeats(cities.flatMap(({ name }) => [name.en, name.ko]))).toEqual([]);
    expect(repeats(cities.map(({ lat, lng }) => `${lat},${lng}`))).toEqual([]);
  });

  test('those with starter places come first', () => {
    const first = cities.slice(0, starters.length).map(({ id }) => id);
    expect(first[0]).toBe('seoul');
    expect(first.sort()).toEqual(starters.map(({ cityId }) => cityId).sort());
  });
});

describe.each(starters)('starter places in $cityId', ({ cityId, places }) => {
  test('each has both names, a cuisine if it serves food, and no rating or other field', () => {
    for (const place of places) {
      expect(place).toEqual({
        id: expect.stringMatching(new RegExp(`^starter:${cityId}(-[a-z0-9]+)+$`)),
        name: text,
        nameEn: english,
        nameKo: korean,
        category: expect.any(String),
        kind: expect.stringMatching(/^[a-z]+=[a-z_]+$/),
        ...(FOOD.includes(place.category) && {
          cuisine: expect.stringMatching(/^[a-z_]+(;[a-z_]+)*$/),
        }),
        lat: within(90),
        lng: within(180),
        notable: true,
      });
    }
  });

  test('no two share an id or a name', () => {
    expect(repeats(places.map(({ id }) => id))).toEqual([]);
    expect(repeats(places.map(({ name }) => name))).toEqual([]);
  });

  test('each lies near the city centre', () => {
    const centre = cities.find(({ id }) => id === cityId);
    const reachM = (REACH_KM[cityId] ?? DEFAULT_REACH_KM) * 1000;
    expect(places.filter((place) => distanceM(centre, place) > reachM)).toEqual([]);
  });

  test('they cover exactly the six categories', () => {
    expect(new Set(places.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  });
});

test('the starter places are credited as model-written and approximate', () => {
  expect(sources).toEqual({
    starter: {
      title: text,
      attribution: 'Model-written, with approximate positions',
      licence: text,
      year: expect.any(Number),
      area: text,
    },
  });
});
