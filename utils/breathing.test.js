import { advanceRide, fullnessAt, rideAt } from './breathing.js';

test.each([
  [0, 'in', 60],
  [3999, 'in', 57],
  [4000, 'out', 56],
  [10_000, 'in', 50],
  [59_999, 'out', 1],
  [60_000, 'done', 0],
])('after %i ms the phase is %s, with %i s left', (elapsedMs, phase, secondsLeft) => {
  expect(rideAt(elapsedMs)).toEqual({ phase, secondsLeft });
});

test('the orb swells exactly while the cue is to breathe in', () => {
  for (let ms = 0; ms < 60_000; ms += 250) {
    expect([ms, fullnessAt(ms + 250) > fullnessAt(ms)]).toEqual([ms, rideAt(ms).phase === 'in']);
  }
  expect([0, 4000, 60_000].map(fullnessAt)).toEqual([0, 1, 0]);
});

test('time away counts, up to the minute', () => {
  const ride = { elapsedMs: 5000, readAt: 100_000 };
  expect(advanceRide(ride, 130_000).elapsedMs).toBe(35_000);
  expect(advanceRide(ride, 9_000_000).elapsedMs).toBe(60_000);
});

test('a clock that is set back neither rewinds nor stalls the ride', () => {
  const setBack = advanceRide({ elapsedMs: 5000, readAt: 9_000_000 }, 100_000);
  expect(advanceRide(setBack, 101_000).elapsedMs).toBe(6000);
});
