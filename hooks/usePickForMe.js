import { useRef, useState } from 'react';

/** "Pick for me": no place comes twice until all the current results have come once. */
export function usePickForMe(results) {
  const [place, setPlace] = useState(null);
  const offered = useRef(new Set());

  function pick() {
    let next = results.pick(Math.random, offered.current);
    if (!next) {
      // A new round, which still doesn't open with the place that closed the last.
      const last = [...offered.current].slice(results.total > 1 ? -1 : Infinity);
      next = results.pick(Math.random, new Set(last));
      offered.current = new Set();
    }
    offered.current.add(next.id);
    setPlace(next);
  }

  const canPick = results?.total > 0 && !results.isPartial;
  if (place && !canPick) setPlace(null);
  return { place, canPick, pick, close: () => setPlace(null) };
}
