const TAPS_NEEDED = 7;
const MAX_GAP_MS = 1500;

/** @typedef {{ count: number, lastAt: number }} TapStreak */

/** @type {TapStreak} */
export const NO_TAPS = { count: 0, lastAt: 0 };

/**
 * A tap after too long a gap, or after the clock was put back, is the first of a new streak.
 * @param {TapStreak} streak
 * @param {number} now In milliseconds.
 * @returns {TapStreak}
 */
export function withTap({ count, lastAt }, now) {
  const follows = now >= lastAt && now - lastAt <= MAX_GAP_MS;
  return { count: follows ? count + 1 : 1, lastAt: now };
}

export const isComplete = (streak) => streak.count === TAPS_NEEDED;
