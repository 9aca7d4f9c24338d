import {
  choiceOf,
  DEFAULT_CATEGORIES,
  MAX_CATEGORIES,
  refusalOf,
  withAdded,
  withRenamed,
} from './rouletteCategories.js';

const list = withAdded(withAdded(DEFAULT_CATEGORIES, 'a', ' Café  Straße '), 'b', '🍕');

test.each([
  [' rAMEN ', 'duplicate'],
  ['Ｒａｍｅｎ', 'duplicate'],
  ['Ra\u200bmen', 'duplicate'],
  ['라멘', 'duplicate'],
  ['라멘'.normalize('NFD'), 'duplicate'],
  ['CAFE\u0301 STRASSE', 'duplicate'],
  ['🍕', 'duplicate'],
  [' \t', 'empty'],
  ['\u200b\u3164', 'empty'],
  ['x'.repeat(31), 'tooLong'],
  ['🌮'.repeat(30), undefined],
  ['가'.repeat(30).normalize('NFD'), undefined],
  ['.*', undefined],
])('the label %j is refused as %s', (label, reason) => {
  expect(refusalOf(list, label)?.reason).toBe(reason);
});

test('a full list takes no more', () => {
  expect(refusalOf(Array(MAX_CATEGORIES).fill(list[0]), 'Pho')).toEqual({ reason: 'full' });
});

test('a built-in follows the language until it is renamed, which frees both its names', () => {
  expect(choiceOf(DEFAULT_CATEGORIES[0], 'ko').label).toBe('라멘');
  const renamed = withRenamed(DEFAULT_CATEGORIES, 'ramen', 'Tonkotsu');
  expect(choiceOf(renamed[0], 'ko')).toEqual({ id: 'ramen', label: 'Tonkotsu', emoji: '🍜' });
  expect([refusalOf(renamed, 'Ramen'), refusalOf(renamed, '라멘')]).toEqual([null, null]);
});

test('a built-in that the food table has dropped keeps its stored label', () => {
  expect(choiceOf({ ...DEFAULT_CATEGORIES[0], id: 'gone' }, 'ko').label).toBe('Ramen');
});
