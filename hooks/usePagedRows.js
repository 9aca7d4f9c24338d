import { useState } from 'react';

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
  const rows = results?.total > 0 ? results.first(paging.count) : NO_ROWS;

  function loadMore() {
    if (paging.count < results?.total) setPaging({ listKey, count: paging.count + PAGE });
  }

  return [rows, loadMore];
}
