import { isComplete, NO_TAPS, withTap } from './tapStreak';

/** Whether a first tap, and one after each gap, end in a complete streak. */
function completes(gaps) {
  let now = 1_000_000;
  return isComplete(
    gaps.reduce((streak, gap) => withTap(streak, (now += gap)), withTap(NO_TAPS, now)),
  );
}

test.each([
  ['seven taps at once', [0, 0, 0, 0, 0, 0], true],
  ['seven taps exactly 1.5 s apart', [1500, 1500, 1500, 1500, 1500, 1500], true],
  ['six taps', [100, 100, 100, 100, 100], false],
  ['seven taps with one longer gap', [100, 100, 1501, 100, 100, 100], false],
  ['seven taps, the first of them late', [100, 1501, 100, 100, 100, 100, 100, 100], true],
  ['seven taps while the clock is put back', [100, 100, -60_000, 100, 100, 100], false],
])('%s', (_name, gaps, expected) => {
  expect(completes(gaps)).toBe(expected);
});
