const IN_MS = 4000;
const OUT_MS = 6000;
const BREATH_MS = IN_MS + OUT_MS;

export const RIDE_SECONDS = 60;
export const RIDE_MS = RIDE_SECONDS * 1000;

/**
 * How full the lungs are, from 0 to 1, slowing at both ends. It also runs on the UI thread.
 * @param {number} elapsedMs
 */
export function fullnessAt(elapsedMs) {
  'worklet';
  const ms = elapsedMs % BREATH_MS;
  const turn = ms < IN_MS ? ms / IN_MS : 1 + (ms - IN_MS) / OUT_MS;
  return (1 - Math.cos(turn * Math.PI)) / 2;
}

/**
 * @param {number} elapsedMs
 * @returns {{ phase: 'in'|'out'|'done', secondsLeft: number }}
 */
export function rideAt(elapsedMs) {
  if (elapsedMs >= RIDE_MS) return { phase: 'done', secondsLeft: 0 };
  return {
    phase: elapsedMs % BREATH_MS < IN_MS ? 'in' : 'out',
    secondsLeft: Math.ceil((RIDE_MS - elapsedMs) / 1000),
  };
}

/**
 * Adds the time since the last reading, so none is lost while the app's timers are paused. A clock
 * that was set back adds nothing.
 * @param {{ elapsedMs: number, readAt: number }} ride
 * @param {number} now
 */
export function advanceRide({ elapsedMs, readAt }, now) {
  return { elapsedMs: Math.min(RIDE_MS, elapsedMs + Math.max(0, now - readAt)), readAt: now };
}
