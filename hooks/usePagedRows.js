import { useDeferredValue, useState } from 'react';

const PAGE = 50;
const NO_ROWS = [];

/**
 * The rows built so far, a page more with each `loadMore`. A new `listKey` starts over.
 * @param {{ total: number, first: (count: number) => object[] } | null} results
 * @param {string} listKey
 */
export function usePagedRows(results, listKey) {
  const [paging, setPaging] = useState({ listKey, count: PAGE });
  if (paging.listKey !== listKey) setPaging({ listKey, count: PAGE });
  // New rows are drawn in slices, after whatever answered the user's touch.
  const shown = useDeferredValue(results);
  const rows = shown?.total > 0 ? shown.first(paging.count) : NO_ROWS;

  function loadMore() {
    if (paging.count < results?.total) setPaging({ listKey, count: paging.count + PAGE });
  }

  return [results?.total > 0 ? rows : NO_ROWS, loadMore];
}
