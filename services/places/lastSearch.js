import { rankPlaces } from '../../utils/ranking';

const SAVED_ROWS = 50;

/** Keeps a search's first page. It is measured from the rounded centre, never from the fix. */
export function saveLastSearch(store, search, area) {
  const places = area.from(search, 'distance').first(SAVED_ROWS);
  store.set('lastSearch', { key: JSON.stringify(search), places });
}

/** The saved page, ranked from the fix, if it is of this very search and has anything to show. */
export function readLastSearch(store, search, fix, sort) {
  const saved = store.get('lastSearch');
  if (saved?.key !== JSON.stringify(search)) return null;
  const places = rankPlaces(saved.places, fix, search.radiusKm, sort);
  if (places.length === 0) return null;
  return {
    isPartial: true,
    total: places.length,
    hasRatings: places.some((place) => place.rating !== undefined),
    first: (count) => places.slice(0, count),
    spread: () => places,
    highlights: () => [],
  };
}
