import { useSyncExternalStore } from 'react';
import { onResume } from '../services/appState';
import { localDay } from '../utils/calendar';

const MINUTE_MS = 60_000;

// Ticking on the minute catches midnight exactly, and a changed clock or time zone soon after.
function subscribe(onTick) {
  let timer;
  const schedule = () => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = () => {
    onTick();
    schedule();
  };
  schedule();
  const stopListening = onResume(onTick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

/**
 * Renders again when something about the time changes, whether the app is open or resumed.
 * @template {string|number|boolean} T
 * @param {(now: Date) => T} select
 * @returns {T}
 */
export const useClock = (select) => useSyncExternalStore(subscribe, () => select(new Date()));

export const useToday = () => useClock(localDay);
