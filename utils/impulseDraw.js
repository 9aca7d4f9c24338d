import { pickOne } from './random.js';

/**
 * A pool is the messages of one urge at one intensity, and a round shows each of them once.
 * @typedef {object} Round
 * @property {string[]} current The ids shown in this round, oldest first.
 * @property {string[]} previous The last few of the round before.
 *
 * @typedef {object} ImpulseHistory
 * @property {string} urge
 * @property {string[]} lastMessageIds The urge's last five at any intensity, oldest first.
 * @property {Record<string, Round>} rounds By intensity.
 */

const RECENT_COUNT = 5;
const NEW_ROUND = { current: [], previous: [] };

const latest = (ids) => ids.slice(-RECENT_COUNT);

/** The candidates that are not among `shown` or, when all are, the one shown longest ago. */
function avoiding(candidates, shown) {
  const lastShownAt = candidates.map((id) => shown.lastIndexOf(id));
  const earliest = Math.min(...lastShownAt);
  return candidates.filter((_, index) => lastShownAt[index] === earliest);
}

/** Forgets ids that the pool no longer has, and starts the next round once this one is complete. */
function openRound(round, ids) {
  const current = round.current.filter((id) => ids.includes(id));
  const isComplete = ids.every((id) => current.includes(id));
  return isComplete ? { current: [], previous: latest(current) } : { ...round, current };
}

/**
 * Draws a message at random, keeping clear of three things, in this order:
 *
 * 1. The urge's last five, at whatever intensity.
 * 2. What this round has shown.
 * 3. The pool's own last five. Without this, a spell at another intensity would push the end of a
 *    round out of the first list, and the next round could open with the very same message.
 *
 * The first never forces a repeat within a round: anything shown in this round is more recent than
 * anything still to come in it, so it leaves the last five later.
 *
 * @param {import('../constants/impulse').ImpulseMessage[]} pool At least one.
 * @param {ImpulseHistory[]} histories
 * @param {import('./random.js').Random} random
 * @returns {{ message: import('../constants/impulse').ImpulseMessage, histories: ImpulseHistory[] }}
 */
export function drawMessage(pool, histories, random) {
  if (pool.length === 0) throw new RangeError('There is no message to draw');
  const [{ urge, intensity }] = pool;
  const history = histories.find((each) => each.urge === urge);
  const { lastMessageIds = [], rounds = {} } = history ?? {};
  const ids = pool.map((message) => message.id);
  const { current, previous } = openRound(rounds[intensity] ?? NEW_ROUND, ids);

  const toAvoid = [lastMessageIds, current, latest([...previous, ...current])];
  const id = pickOne(toAvoid.reduce(avoiding, ids), random);

  const round = { current: [...current.filter((other) => other !== id), id], previous };
  return {
    message: pool[ids.indexOf(id)],
    histories: [
      ...histories.filter((other) => other !== history),
      {
        urge,
        lastMessageIds: latest([...lastMessageIds, id]),
        rounds: { ...rounds, [intensity]: round },
      },
    ],
  };
}
