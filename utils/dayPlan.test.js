import fc from 'fast-check';
import { drawSteps, withPlan } from './dayPlan';
import { seededRandom } from './random';

const TODAY = '2027-01-06';
const some = (count) =>
  Array.from({ length: count }, (_, n) => ({ id: `id${n}`, label: `Label ${n}`, emoji: '🍜' }));

function drawPlans(count, foods, random) {
  const choices = { eat: some(foods), go: some(5), do: some(30) };
  let plans = [];
  for (let n = 0; n < count; n += 1) {
    plans = withPlan(plans, TODAY, drawSteps(choices, plans, TODAY, random));
  }
  return plans;
}

test('a day’s three plans share no step, as far as the foods allow', () => {
  const differ = (seed, foods) => {
    const plans = drawPlans(3, foods, seededRandom(seed));
    const [eaten, visited, done] = [0, 1, 2].map((n) => plans.map(({ steps }) => steps[n].id));
    expect(new Set(eaten).size).toBe(Math.min(3, foods));
    expect(eaten[2]).not.toBe(eaten[1]);
    expect(new Set(visited).size).toBe(3);
    expect(new Set(done).size).toBe(3);
  };
  fc.assert(fc.property(fc.integer(), fc.integer({ min: 2, max: 6 }), differ), { seed: 1 });
});

test('a new day forgets the plans of the last, and may repeat them', () => {
  const choices = { eat: some(2), go: some(2), do: some(2) };
  const first = drawSteps(choices, [], TODAY, () => 0);
  const plans = withPlan([], TODAY, first);
  expect(drawSteps(choices, plans, '2027-01-07', () => 0)).toEqual(first);
  expect(withPlan(plans, '2027-01-07', first)).toEqual([
    {
      date: '2027-01-07',
      index: 1,
      steps: ['eat', 'go', 'do'].map((kind) => ({ kind, id: 'id0', label: 'Label 0' })),
    },
  ]);
});

test('no more than three plans are kept, even if the day’s count was lost', () => {
  expect(drawPlans(3, 4, seededRandom(1)).map(({ index }) => index)).toEqual([1, 2, 3]);
  const plans = drawPlans(5, 4, seededRandom(1));
  expect(plans).toHaveLength(3);
  expect(Math.max(...plans.map(({ index }) => index))).toBe(3);
});
