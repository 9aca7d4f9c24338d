import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { onResume } from '../services/appState';
import { locate } from '../services/location';
import { useSetting } from './useStored';

const LOCATING = { status: 'locating' };
// Indoors or underground, a fix this recent is better than an error in place of the list.
const STILL_GOOD_MS = 15 * 60 * 1000;

/**
 * The centre of the search: a browsed city, or the device's position, which is read again whenever
 * the screen comes back into view. The exact position lives only in this hook's memory.
 */
export function useWhereabouts() {
  const { places } = useServices();
  const [cityId, setCityId] = useSetting('cityId');
  const city = places.about.cities.find(({ id }) => id === cityId);
  const [device, setDevice] = useState(LOCATING);
  const latest = useRef(null);

  const refresh = useCallback(
    async ({ mayAsk = false } = {}) => {
      if (city) return;
      const request = locate({ mayAsk });
      latest.current = request;
      const found = await request;
      if (latest.current !== request) return;
      const at = Date.now();
      const isStillGood = (last) => last.status === 'found' && at - last.at < STILL_GOOD_MS;
      setDevice((last) => (found.status === 'lost' && isStillGood(last) ? last : { ...found, at }));
    },
    [city],
  );

  useFocusEffect(
    useCallback(() => {
      refresh();
      return onResume(refresh);
    }, [refresh]),
  );

  const startOver = (options) => {
    setDevice(LOCATING);
    refresh(options);
  };

  return {
    ...(city ? { status: 'found', fix: city, accuracyM: 0 } : device),
    city,
    refresh,
    retry: () => startOver(),
    ask: () => startOver({ mayAsk: true }),
    /** Null goes back to the device's position. */
    browse(id) {
      if (id) setDevice(LOCATING);
      setCityId(id);
    },
  };
}
