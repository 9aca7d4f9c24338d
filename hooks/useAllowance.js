import { useServices } from '../context/ServicesContext';
import { allowanceOn, withUse } from '../utils/allowance';
import { localDay } from '../utils/calendar';
import { useToday } from './useClock';
import { isSupporter, useIsSupporter } from './usePurchase';
import { useStored } from './useStored';

/**
 * Today's uses of a limited feature.
 * @param {import('../utils/allowance').Feature} feature
 */
export function useAllowance(feature) {
  const { store } = useServices();
  const [usage] = useStored('usage');
  const allowance = allowanceOn(usage, feature, useToday(), useIsSupporter());

  /**
   * Runs `action` and spends one use, or returns false at the limit. An action that throws
   * spends nothing. It reads the store and the clock afresh, never the last render.
   * @param {() => void} action
   */
  function spend(action) {
    const state = [feature, localDay(new Date()), isSupporter(store.get('purchase'))];
    if (allowanceOn(store.get('usage'), ...state).left === 0) return false;
    action();
    store.set('usage', (current) => withUse(current, ...state));
    return true;
  }

  return { ...allowance, spend };
}
