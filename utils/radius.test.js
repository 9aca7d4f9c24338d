import { clampRadius } from './radius.js';

test.each([
  [0, 1],
  [11, 10],
  [2.6, 3],
  [NaN, 3],
  ['far', 3],
  [undefined, 3],
  [7, 7],
])('a radius of %p becomes %p', (given, expected) => {
  expect(clampRadius(given)).toBe(expected);
});
