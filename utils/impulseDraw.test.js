import fc from 'fast-check';
import { INTENSITIES } from '../constants/choices.js';
import { drawMessage } from './impulseDraw.js';
import { seededRandom } from './random.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 16, numRuns: 150 });

const poolOf = (size, intensity = 'spicy', urge = 'gaming') =>
  Array.from({ length: size }, (_, index) => ({
    id: `${urge}-${intensity}-${index}`,
    urge,
    intensity,
  }));
const idsOf = (messages) => messages.map(({ id }) => id);
const times = (count, pool) => Array(count).fill(pool);

/** Draws from each pool in turn, passing the history through JSON as a restart would. */
function drawAll(pools, seed, histories = []) {
  const random = seededRandom(seed);
  const shown = pools.map((pool) => {
    const drawn = drawMessage(pool, histories, random);
    histories = JSON.parse(JSON.stringify(drawn.histories));
    return drawn.message;
  });
  return { shown, histories };
}

/** Runs of draws that hop between the pools of two urges, each pool of a size of its own. */
const visits = (minSize) =>
  fc
    .tuple(
      fc.array(fc.integer({ min: minSize, max: 20 }), { minLength: 4, maxLength: 4 }),
      fc.array(fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 9 })), { maxLength: 40, size: 'max' }),
    )
    .map(([sizes, runs]) => {
      const pools = [
        ...INTENSITIES.map((intensity, index) => poolOf(sizes[index], intensity)),
        poolOf(sizes[3], 'mild', 'sleep'),
      ];
      return runs.flatMap(([index, length]) => times(length, pools[index]));
    });

const shownFrom = (pool, shown) => idsOf(shown.filter((message) => pool.includes(message)));

test('a pool of any size is shown whole before anything repeats, round after round', () => {
  holds(visits(1), fc.integer(), (pools, seed) => {
    const { shown } = drawAll(pools, seed);
    expect(shown.every((message, index) => pools[index].includes(message))).toBe(true);
    for (const pool of new Set(pools)) {
      const ids = shownFrom(pool, shown);
      for (let start = 0; start < ids.length; start += pool.length) {
        const round = ids.slice(start, start + pool.length);
        expect(new Set(round).size).toBe(round.length);
      }
    }
  });
});

test('none of the urge’s last five is drawn, unless all are and it is the oldest', () => {
  holds(visits(1), fc.integer(), (pools, seed) => {
    const { shown } = drawAll(pools, seed);
    const wrong = shown.filter((message, index) => {
      const lastFive = shown
        .slice(0, index)
        .filter(({ urge }) => urge === message.urge)
        .slice(-5);
      const pool = pools[index];
      if (pool.some((other) => !lastFive.includes(other))) return lastFive.includes(message);
      return pool.some((other) => lastFive.lastIndexOf(other) < lastFive.lastIndexOf(message));
    });
    expect(wrong).toEqual([]);
  });
});

test('five others of its pool come between two showings, whatever was drawn elsewhere', () => {
  holds(visits(6), fc.integer(), (pools, seed) => {
    const { shown } = drawAll(pools, seed);
    for (const pool of new Set(pools)) {
      const ids = shownFrom(pool, shown);
      const early = ids.filter((id, index) => ids.slice(0, index).slice(-5).includes(id));
      expect(early).toEqual([]);
    }
  });
});

test.each([1, 2, 3, 4, 5])('a pool of %i goes round in its first order', (size) => {
  const ids = idsOf(drawAll(times(3 * size, poolOf(size)), size).shown);
  expect(ids.slice(size)).toEqual(ids.slice(0, -size));
});

test('any message may come first, and the next round has a new order', () => {
  const pool = poolOf(16);
  const orders = Array.from({ length: 320 }, (_, seed) => drawAll(times(32, pool), seed).shown);
  const firsts = pool.map((message) => orders.filter(([first]) => first === message).length);
  expect(Math.min(...firsts)).toBeGreaterThan(8);
  expect(Math.max(...firsts)).toBeLessThan(36);
  const isReplayed = (order) => order.slice(16).every((message, index) => message === order[index]);
  expect(orders.filter(isReplayed)).toEqual([]);
});

test('after an update that drops and adds messages, the round finishes with the unseen', () => {
  const all = poolOf(24);
  const some = fc.subarray(all, { minLength: 1 });
  holds(some, some, fc.nat(), fc.integer(), (before, after, draws, seed) => {
    const earlier = drawAll(times(draws % before.length, before), seed);
    const unseen = after.filter((message) => !earlier.shown.includes(message));
    const { shown } = drawAll(times(unseen.length, after), seed, earlier.histories);
    expect(idsOf(shown).sort()).toEqual(idsOf(unseen).sort());
  });
});

test('whatever ids were stored, the last five are respected and stale ones are dropped', () => {
  const pool = poolOf(8);
  const known = idsOf(pool);
  const ids = (maxLength) => fc.array(fc.constantFrom(...known, 'gone', 'lost'), { maxLength });
  holds(ids(5), ids(20), ids(5), fc.integer(), (lastMessageIds, current, previous, seed) => {
    const stored = { urge: 'gaming', lastMessageIds, rounds: { spicy: { current, previous } } };
    const { shown, histories } = drawAll([pool], seed, [stored]);
    expect(pool).toContain(shown[0]);
    expect(lastMessageIds).not.toContain(shown[0].id);
    expect(known).toEqual(expect.arrayContaining(histories[0].rounds.spicy.current));
  });
});

test('the history stays small, and holds the last five in order', () => {
  const { shown, histories } = drawAll(times(1000, poolOf(16)), 1);
  const ids = idsOf(shown);
  expect(histories).toEqual([
    {
      urge: 'gaming',
      lastMessageIds: ids.slice(-5),
      rounds: { spicy: { current: ids.slice(-8), previous: ids.slice(-13, -8) } },
    },
  ]);
});

test('an empty pool is an error', () => {
  expect(() => drawMessage([], [], Math.random)).toThrow('There is no message to draw');
});
