import { useState } from 'react';
import { CATEGORIES } from '../constants/categories';
import { useSetting } from './useStored';

const fromRoute = (params) => ({
  params,
  keyword: params?.keyword ?? '',
  isTyped: false,
  borrowed: params?.categories,
  view: params?.view ?? 'list',
  hasMap: params?.view === 'map',
});

/**
 * The keyword, chips and view of Places. Another screen can lend all three through the route;
 * lent chips never touch the saved ones, which return when the keyword is cleared.
 * @param {{ keyword?: string, categories?: string[], view?: 'list'|'radar'|'map' }} [params]
 */
export function usePlaceFilters(params) {
  const [saved, save] = useSetting('categories');
  const [state, setState] = useState(() => fromRoute(params));
  if (state.params !== params) setState(fromRoute(params));
  const update = (changes) => setState((current) => ({ ...current, ...changes }));

  const chosen = state.borrowed ?? saved;
  const reset = () => update({ keyword: '', isTyped: true, borrowed: undefined, hasMap: false });
  const isRadar = state.view === 'radar';

  return {
    keyword: state.keyword,
    /** Whether the keyword came from the keyboard rather than from the route. */
    isTyped: state.isTyped,
    // In one fixed order, so that the same chips always make the same cache key.
    categories: CATEGORIES.filter((category) => chosen.includes(category)),
    isBorrowed: state.borrowed !== undefined,
    view: isRadar ? 'radar' : 'list',
    hasMap: state.hasMap && !isRadar,
    setKeyword: (keyword) => (keyword === '' ? reset() : update({ keyword, isTyped: true })),
    setCategories: (next) => (state.borrowed ? update({ borrowed: next }) : save(next)),
    setView: (view) => update({ view }),
    reset,
  };
}
