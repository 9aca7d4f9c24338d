import { FOODS } from './foods.js';
import { PLACE_TYPES } from './placeTypes.js';

const TERMS = [...FOODS, ...PLACE_TYPES];
const idsOf = (terms) => terms.map(({ id }) => id);

describe('the vocabulary', () => {
  it('has at least 60 foods, and no id twice', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(60);
    expect(new Set(idsOf(TERMS)).size).toBe(TERMS.length);
  });

  it('labels everything in both languages, and gives each food an emoji', () => {
    const isLabelled = ({ label }) => /^[A-Z]/.test(label.en) && /^[가-힣]/.test(label.ko);
    expect(TERMS.filter((term) => !isLabelled(term))).toEqual([]);
    expect(FOODS.filter(({ emoji }) => !/^\p{Emoji}/u.test(emoji))).toEqual([]);
  });

  it('gives each searchable food a Japanese word', () => {
    const wordless = FOODS.filter(
      ({ words, vague }) => words && !/[ぁ-ヿ一-鿿]/.test(words + vague),
    );
    expect(idsOf(wordless)).toEqual([]);
  });

  it('refers only to terms that exist', () => {
    const known = idsOf(TERMS);
    const referred = TERMS.flatMap(({ within = [], sumOf = [] }) => [...within, ...sumOf]);
    expect(referred.filter((id) => !known.includes(id))).toEqual([]);
  });

  it('starts the roulette with 16 foods, leaving tacos for the user to add', () => {
    const builtIn = idsOf(FOODS.filter((food) => food.roulette));
    expect(builtIn).toHaveLength(16);
    expect(builtIn).toContain('ramen');
    expect(builtIn).not.toContain('tacos');
  });
});
