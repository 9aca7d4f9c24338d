// Made-up places for tests, shared by Jest and the browser tests. None of them exists.
import { CATEGORIES } from '../constants/categories.js';
import { seededRandom } from '../utils/random.js';

export const SEOUL = { lat: 37.5665, lng: 126.978 };
export const BUSAN = { lat: 35.1796, lng: 129.0756 };
export const PARIS = { lat: 48.8566, lng: 2.3522 };
export const OPEN_SEA = { lat: 30, lng: -40 };

const DEGREES_PER_M = 1 / 111_195;

/** A place so many metres north and east of `centre`. */
export function placeAt(centre, [northM, eastM], name, category, more = {}) {
  const round = (degrees) => Number(degrees.toFixed(5));
  const lat = round(centre.lat + northM * DEGREES_PER_M);
  const lng = round(centre.lng + (eastM * DEGREES_PER_M) / Math.cos((centre.lat * Math.PI) / 180));
  return { name, category, lat, lng, ...more };
}

export const NAMED_PLACES = [
  placeAt(SEOUL, [30, 0], "Tom & Jerry's (강남점) #1", 'cafe'),
  placeAt(SEOUL, [0, 140], 'Ramen Ichi', 'restaurant', { cuisine: 'ramen' }),
  placeAt(SEOUL, [-260, 0], '하카타라멘', 'restaurant'),
  placeAt(SEOUL, [0, -380], 'Sacramento Grill', 'restaurant'),
  placeAt(SEOUL, [470, 0], 'Ramen Bowl Shop', 'shopping'),
  placeAt(SEOUL, [0, 560], 'Sample Green', 'park', { kind: 'leisure=park' }),
  placeAt(SEOUL, [1500, 0], '시험궁', 'sight', { nameEn: 'Sample Palace', notable: true }),
  placeAt(SEOUL, [-2400, 0], 'Sample Museum', 'museum', { notable: true }),
  placeAt(SEOUL, [0, 6400], 'Taco Loco', 'restaurant'),
  placeAt(BUSAN, [200, 0], 'Harbour Noodles', 'restaurant', { rating: 3.1, ratingCount: 4 }),
  placeAt(BUSAN, [900, 0], 'Seaside Coffee', 'cafe', { rating: 4.8, ratingCount: 950 }),
  placeAt(PARIS, [4300, 0], 'Chez Exemple', 'restaurant'),
];

/** Numbered places between 1.1 and 9.9 km from the middle of Seoul. */
export function crowd(count) {
  const random = seededRandom(7);
  return Array.from({ length: count }, (_, index) => {
    const metres = 1100 + random() * 8800;
    const angle = random() * 2 * Math.PI;
    const offset = [metres * Math.cos(angle), metres * Math.sin(angle)];
    return placeAt(SEOUL, offset, `Spot ${index + 1}`, CATEGORIES[index % CATEGORIES.length]);
  });
}

export const BROWSER_PLACES = [...NAMED_PLACES, ...crowd(400)];

/** A few metres off the middle of Seoul, with digits that would give it away in storage. */
export const BROWSER_FIX = { lat: 37.5665123, lng: 126.9780123 };
