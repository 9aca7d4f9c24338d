import fc from 'fast-check';
import { allowanceOn, withBonus, withUse } from './allowance.js';

const TODAY = '2027-01-06';
const LIMITS = { roulette: 5, impulse: 3, hobby: 2, course: 3 };
const usedUp = (feature) => [{ feature, date: TODAY, used: LIMITS[feature], bonus: 0 }];

test.each(Object.entries(LIMITS))('%s counts down from %i a day', (feature, limit) => {
  let usage = [];
  for (let used = 0; used <= limit; used += 1) {
    const allowance = allowanceOn(usage, feature, TODAY, false);
    expect(allowance).toEqual({ used, left: limit - used, total: limit });
    usage = withUse(usage, feature, TODAY, false);
  }
});

describe.each(['roulette', 'impulse', 'hobby'])('%s, used up', (feature) => {
  test('gets one more use from a bonus, for that day only', () => {
    const usage = withBonus(usedUp(feature), feature, TODAY);
    expect(allowanceOn(usage, feature, TODAY, false).left).toBe(1);
    expect(allowanceOn(usage, feature, '2027-01-07', false).left).toBe(LIMITS[feature]);
  });

  test('has no limit for a supporter, who owes nothing after a refund', () => {
    const usage = withUse(usedUp(feature), feature, TODAY, true);
    expect(allowanceOn(usage, feature, TODAY, true).left).toBe(Infinity);
    expect(allowanceOn(withBonus(usage, feature, TODAY), feature, TODAY, false).left).toBe(1);
  });
});

describe('the hidden plan', () => {
  test('takes no bonus, not even one found in storage', () => {
    expect(withBonus(usedUp('course'), 'course', TODAY)).toEqual(usedUp('course'));
    const stored = [{ ...usedUp('course')[0], bonus: 4 }];
    expect(allowanceOn(stored, 'course', TODAY, false).left).toBe(0);
  });

  test('counts and caps supporters too', () => {
    expect(allowanceOn(withUse([], 'course', TODAY, true), 'course', TODAY, true).left).toBe(2);
    expect(allowanceOn(usedUp('course'), 'course', TODAY, true).left).toBe(0);
  });
});

test.each(['2027-01-07', '2027-01-05'])('on %s the counter starts afresh', (date) => {
  expect(withUse(usedUp('impulse'), 'impulse', date, false)).toEqual([
    { feature: 'impulse', date, used: 1, bonus: 0 },
  ]);
});

test('features never touch each other, and each keeps one counter', () => {
  const features = Object.keys(LIMITS);
  const step = fc.tuple(
    fc.constantFrom(withUse, withBonus),
    fc.constantFrom(...features),
    fc.constantFrom(TODAY, '2027-01-07'),
  );
  const play = (steps) =>
    steps.reduce((usage, [act, feature, date]) => act(usage, feature, date, false), []);
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    for (const feature of features) {
      const alone = play(steps.filter((each) => each[1] === feature));
      expect(play(steps).filter((counter) => counter.feature === feature)).toEqual(alone);
      expect(alone.length).toBeLessThanOrEqual(1);
    }
  });
  fc.assert(property, { seed: 3 });
});
