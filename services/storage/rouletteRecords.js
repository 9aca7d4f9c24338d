import * as v from 'valibot';
import { canSpin, DEFAULT_CATEGORIES, MAX_CATEGORIES } from '../../utils/rouletteCategories';
import { lengthProblem } from '../../utils/rouletteLabels';
import { count } from './fields';

const category = v.object({
  id: v.string(),
  label: v.pipe(
    v.string(),
    v.check((label) => lengthProblem(label) === null),
  ),
  emoji: v.optional(v.string()),
  enabled: v.boolean(),
  order: count,
  builtIn: v.boolean(),
  renamed: v.optional(v.boolean()),
});

export const ROULETTE_RECORDS = {
  // Whatever is read can be spun, so no screen has to allow for a list that cannot.
  rouletteCategories: {
    shape: v.pipe(
      v.array(category),
      v.maxLength(MAX_CATEGORIES),
      v.check(canSpin),
      v.check((list) => new Set(list.map(({ id }) => id)).size === list.length),
      v.sortItems((one, other) => one.order - other.order),
    ),
    initial: DEFAULT_CATEGORIES,
  },
  // A copy, so that the result outlives an edit of the list.
  lastSpin: { shape: v.nullable(category), initial: null },
};
