import { HOBBIES } from '../constants/hobby/hobbies';
import { QUESTIONS } from '../constants/hobby/questions';
import { TRAITS } from '../constants/hobby/traits';
import { topMatches, withHobbies } from './hobbyMatch';
import { pickOne, seededRandom } from './random';

test('a match is the cosine of the summed weights and the traits, as a rounded percentage', () => {
  const questions = [
    { options: [{ id: 7, weights: { active: 1, calm: 4 } }] },
    {
      options: [
        { id: 1, weights: { social: 5 } },
        { id: 2, weights: { active: 2 } },
      ],
    },
  ];
  const hobbies = [
    { id: 'unlike', traits: { social: 5 } },
    { id: 'active', traits: { active: 5 } },
    { id: 'both', traits: { active: 1, calm: 1 } },
    { id: 'calm', traits: { calm: 1 } },
  ];
  // The profile is (3, 4), whose length is 5.
  expect(topMatches([7, 2], questions, hobbies)).toEqual([
    { hobbyId: 'both', matchPct: 99 },
    { hobbyId: 'calm', matchPct: 80 },
    { hobbyId: 'active', matchPct: 60 },
  ]);
});

test('over many answer sets, every hobby reaches the top three and none wins over a fifth', () => {
  const random = seededRandom(5);
  const results = Array.from({ length: 2000 }, () =>
    topMatches(QUESTIONS.map(({ options }) => pickOne(options, random).id)),
  );
  const placed = new Set(results.flat().map(({ hobbyId }) => hobbyId));
  const wins = (id) => results.filter(([best]) => best.hobbyId === id).length;
  const ids = HOBBIES.map(({ id }) => id);
  expect(ids.filter((id) => !placed.has(id))).toEqual([]);
  expect(ids.filter((id) => wins(id) > results.length / 5)).toEqual([]);
});

test.each(TRAITS)('someone who always gives the most %s answer gets such a hobby', (trait) => {
  const weight = ({ weights }) => weights[trait] ?? 0;
  const answers = QUESTIONS.map(
    ({ options }) => options.reduce((a, b) => (weight(b) > weight(a) ? b : a)).id,
  );
  const [best] = withHobbies(topMatches(answers));
  expect(best.hobby.traits[trait]).toBeGreaterThanOrEqual(4);
});
