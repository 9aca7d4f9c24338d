import { HOBBIES } from './hobbies';
import { QUESTIONS } from './questions';
import { TRAITS } from './traits';

const OPTIONS = QUESTIONS.flatMap((question) => question.options);
const repeats = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('there are ten questions, each with two to four options', () => {
  expect(QUESTIONS.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  for (const { options } of QUESTIONS) {
    expect([2, 3, 4]).toContain(options.length);
    expect(repeats(options.map(({ id }) => id))).toEqual([]);
  }
});

test('there are at least thirty hobbies, no two alike', () => {
  expect(HOBBIES.length).toBeGreaterThanOrEqual(30);
  expect(repeats(HOBBIES.map(({ id }) => id))).toEqual([]);
  expect(repeats(HOBBIES.map(({ traits }) => TRAITS.map((key) => traits[key]).join()))).toEqual([]);
});

test('every option and hobby scores from 1 to 5 on some known traits', () => {
  const all = [...OPTIONS.map(({ weights }) => weights), ...HOBBIES.map(({ traits }) => traits)];
  for (const scores of all) {
    expect(scores).not.toEqual({});
    for (const [trait, score] of Object.entries(scores)) {
      expect(TRAITS).toContain(trait);
      expect([1, 2, 3, 4, 5]).toContain(score);
    }
  }
});

test('everything is written once, in English and in Korean', () => {
  const texts = [
    ...[...QUESTIONS, ...OPTIONS].map(({ text }) => text),
    ...HOBBIES.flatMap(({ name, reason }) => [name, reason]),
  ];
  for (const { en, ko } of texts) {
    expect(en).toMatch(/^[^가-힣]+$/);
    expect(ko).toMatch(/[가-힣]/);
  }
  expect(repeats(texts.flatMap(({ en, ko }) => [en, ko]))).toEqual([]);
});
