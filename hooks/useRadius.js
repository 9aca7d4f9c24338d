import { useEffect, useRef, useState } from 'react';
import { clampRadius } from '../utils/radius';
import { useSetting } from './useStored';

const DEBOUNCE_MS = 500;

/** `shown` follows the thumb. `searched` catches up half a second after the last release. */
export function useRadius() {
  const [saved, save] = useSetting('radiusKm');
  const [shown, setShown] = useState(saved);
  const [searched, setSearched] = useState(saved);
  const timer = useRef(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function drag(km) {
    clearTimeout(timer.current);
    setShown(clampRadius(km));
  }

  function commit(km, delayMs) {
    drag(km);
    save(clampRadius(km));
    timer.current = setTimeout(() => setSearched(clampRadius(km)), delayMs);
  }

  return {
    shown,
    searched,
    drag,
    release: (km) => commit(km, DEBOUNCE_MS),
    jumpTo: (km) => commit(km, 0),
  };
}
