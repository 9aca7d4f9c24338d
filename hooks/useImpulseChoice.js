import { URGES } from '../constants/choices';
import { useStored } from './useStored';

/** The urge and intensity last chosen. The urge is null until there is one. */
export function useImpulseChoice() {
  const [choice, setChoice] = useStored('impulseChoice');
  return {
    urge: URGES.includes(choice.urge) ? choice.urge : null,
    intensity: choice.intensity,
    setUrge: (urge) => setChoice((current) => ({ ...current, urge })),
    setIntensity: (intensity) => setChoice((current) => ({ ...current, intensity })),
  };
}
