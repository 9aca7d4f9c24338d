/** Korea's national store list (상가(상권)정보) files each store under a group, a class and a kind. */

const FOOD_GROUP = '음식';
const RETAIL_GROUP = '소매';

const CAFES = /카페|커피|비알코올|빵|제과|아이스크림|빙수/;

/** Bars, staff canteens, caterers and rice-cake workshops are not places to go for a meal. */
const NOT_EATERIES = /주점|생맥주|구내 ?식당$|출장|이동 ?음식|배달|한과/;

/** Shops that people browse, as opposed to grocers, pharmacies and trade suppliers. */
const BROWSING_SHOPS =
  /백화점|종합 소매|의류|한복|신발|가방|액세서리|귀금속|화장품|기념품|예술품|서점|문구|음반|장난감|운동용품/;

const CUISINES = {
  한식: 'korean',
  중식: 'chinese',
  일식: 'japanese',
  서양식: 'western',
  동남아시아: 'asian',
};

/**
 * @param {{ group: string, storeClass: string, kind: string }} store
 * @returns {{ category?: import('../../constants/categories.js').Category, cuisine?: string }}
 */
export function classifyStore({ group, storeClass, kind }) {
  const finest = kind || storeClass;
  if (group === RETAIL_GROUP && BROWSING_SHOPS.test(finest)) return { category: 'shopping' };
  if (group !== FOOD_GROUP || NOT_EATERIES.test(finest) || storeClass.includes('주점')) return {};
  if (CAFES.test(finest)) return { category: 'cafe' };
  return { category: 'restaurant', cuisine: CUISINES[storeClass] };
}
