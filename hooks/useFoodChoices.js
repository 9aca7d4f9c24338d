import { useMemo } from 'react';
import { useLanguage } from '../context/TypeContext';
import { choiceOf, enabledOf } from '../utils/rouletteCategories';
import { useStored } from './useStored';

/**
 * The user's enabled roulette categories, in order and in the current language. Never fewer than two.
 * @returns {import('../utils/rouletteCategories').FoodChoice[]}
 */
export function useFoodChoices() {
  const [categories] = useStored('rouletteCategories');
  const language = useLanguage();
  return useMemo(
    () => enabledOf(categories).map((category) => choiceOf(category, language)),
    [categories, language],
  );
}
