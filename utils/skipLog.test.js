import fc from 'fast-check';
import { URGES } from '../constants/choices.js';
import { KEPT_DAYS, summariseSkips, withSkip } from './skipLog.js';

const logOf = (skips) => skips.reduce((log, [urge, date]) => withSkip(log, urge, date), []);
const dayNumber = (number) => new Date(Date.UTC(2027, 0, number)).toISOString().slice(0, 10);

test('the week is today and the six days before it, across the new year', () => {
  const log = logOf([
    ['smoking', '2026-12-27'],
    ['smoking', '2026-12-28'],
    ['gaming', '2027-01-03'],
    ['smoking', '2027-01-03'],
    ['smoking', '2027-01-03'],
  ]);
  const { days, ...counts } = summariseSkips(log, '2027-01-03');
  expect(counts).toEqual({
    total: 5,
    thisWeek: 4,
    urges: [
      { urge: 'smoking', total: 4, thisWeek: 3 },
      { urge: 'gaming', total: 1, thisWeek: 1 },
    ],
  });
  expect(days.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 3]);
  expect(days.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  expect(days[6].urges).toEqual([
    { urge: 'gaming', count: 1 },
    { urge: 'smoking', count: 2 },
  ]);
});

test('the counts match a plain list of every skip, while the log stays bounded', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...URGES.slice(0, 3)), fc.integer({ min: -1, max: 3 })),
    {
      maxLength: 200,
      size: 'max',
    },
  );
  const property = fc.property(steps, (moves) => {
    // A move of -1 is a flight westward into the day before.
    let latest = 1;
    const skips = moves.map(([urge, move]) => {
      latest += Math.max(0, move);
      return [urge, dayNumber(latest + Math.min(0, move))];
    });
    const log = logOf(skips);
    const summary = summariseSkips(log, dayNumber(latest));
    expect(summary.total).toBe(skips.length);
    expect(summary.thisWeek).toBe(skips.filter(([, date]) => date > dayNumber(latest - 7)).length);
    expect(log.length).toBeLessThanOrEqual(3);
    expect(log.filter(({ days }) => days.length > KEPT_DAYS)).toEqual([]);
  });
  fc.assert(property, { seed: 7 });
});

test('a skip dated after today waits for its day, and counts in all meanwhile', () => {
  const log = logOf([['sleep', '2027-01-07']]);
  expect(summariseSkips(log, '2027-01-06')).toMatchObject({ total: 1, thisWeek: 0 });
  expect(summariseSkips(log, '2027-01-07')).toMatchObject({ total: 1, thisWeek: 1 });
});

test('an urge that the app no longer has is kept, and not shown', () => {
  const log = logOf([
    ['karaoke', '2027-01-06'],
    ['sleep', '2027-01-06'],
  ]);
  expect(log.map(({ urge }) => urge)).toEqual(['karaoke', 'sleep']);
  expect(summariseSkips(log, '2027-01-06')).toMatchObject({ total: 1, urges: [{ urge: 'sleep' }] });
});
