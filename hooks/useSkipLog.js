import { useMemo } from 'react';
import { summariseSkips } from '../utils/skipLog';
import { useToday } from './useClock';
import { useStored } from './useStored';

/** The urges that the user has skipped, as `summariseSkips` gives them, and a way to forget all. */
export function useSkipLog() {
  const [log, setLog] = useStored('skips');
  const today = useToday();
  const summary = useMemo(() => summariseSkips(log, today), [log, today]);
  return { ...summary, clear: () => setLog([]) };
}
