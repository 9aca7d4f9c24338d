import { useMemo, useState } from 'react';

const PAGE = 50;

/**
 * The rows built so far, a page more with each `loadMore`. A new `listKey` starts over.
 * @param {{ first: (count: number) => object[] } | null} results
 * @param {string} listKey
 */
export function usePagedRows(results, listKey) {
  const [paging, setPaging] = useState({ listKey, count: PAGE });
  if (paging.listKey !== listKey) setPaging({ listKey, count: PAGE });
  const count = paging.listKey === listKey ? paging.count : PAGE;
  const rows = useMemo(() => results?.first(count) ?? [], [results, count]);

  function loadMore() {
    if (results && count < results.total) setPaging({ listKey, count: count + PAGE });
  }

  return [rows, loadMore];
}
