import cities from '../data/cities.json';
import { findCities } from './cities.js';

const found = (text) => findCities(cities, text).map(({ name }) => name.en);

test.each([
  ['YORK', 'New York'],
  ['newyork', 'New York'],
  ['뉴요', 'New York'],
  ['ㅂㅅ', 'Busan'],
  ['japan', 'Tokyo'],
])('%s finds %s', (text, city) => {
  expect(found(text)).toContain(city);
  expect(found(text)).not.toContain('London');
});

test('blank text keeps every city, and symbols match none', () => {
  expect(found(' ')).toHaveLength(cities.length);
  expect(found('.*')).toEqual([]);
});
