import { isTimeForOutings } from './outing.js';

test.each([
  [0, 0, false],
  [5, 59, false],
  [6, 0, true],
  [20, 59, true],
  [21, 0, false],
])('at %i:%i, going somewhere is suggested: %s', (hour, minute, expected) => {
  expect(isTimeForOutings(new Date(2027, 0, 6, hour, minute))).toBe(expected);
});
