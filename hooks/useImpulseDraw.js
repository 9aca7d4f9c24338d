import { poolOf } from '../constants/impulse';
import { useServices } from '../context/ServicesContext';
import { drawMessage } from '../utils/impulseDraw';

/**
 * Gives the function that draws the next message and remembers having shown it.
 * @returns {(choice: { urge: string, intensity: string }) => import('../constants/impulse').ImpulseMessage}
 */
export function useImpulseDraw() {
  const { store } = useServices();
  return ({ urge, intensity }) => {
    const drawn = drawMessage(poolOf(urge, intensity), store.get('impulseHistory'), Math.random);
    store.set('impulseHistory', drawn.histories);
    return drawn.message;
  };
}
