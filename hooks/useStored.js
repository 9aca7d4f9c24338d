import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** Like `useState`, for a record of the storage schema. */
export function useStored(name) {
  const { store } = useServices();
  const value = useSyncExternalStore(store.subscribe, () => store.get(name));
  const setValue = useCallback((next) => store.set(name, next), [store, name]);
  return [value, setValue];
}

/** Like `useState`, for one setting. Changes to the others cause no render. */
export function useSetting(name) {
  const { store } = useServices();
  const value = useSyncExternalStore(store.subscribe, () => store.get('settings')[name]);
  const setValue = useCallback(
    (next) => store.set('settings', (settings) => ({ ...settings, [name]: next })),
    [store, name],
  );
  return [value, setValue];
}
