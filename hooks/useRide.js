import { useEffect, useState } from 'react';
import { onResume } from '../services/appState';
import { haptics } from '../services/haptics';
import { advanceRide, rideAt } from '../utils/breathing';

const SECOND_MS = 1000;
const start = () => ({ elapsedMs: 0, readAt: Date.now() });

/** A minute of breathing that starts on mounting. It renders once a second, and on resuming. */
export function useRide() {
  const [ride, setRide] = useState(start);
  const { phase, secondsLeft } = rideAt(ride.elapsedMs);

  useEffect(() => {
    if (phase === 'done') {
      haptics.action();
      return undefined;
    }
    const readClock = () => setRide(advanceRide(ride, Date.now()));
    const timer = setTimeout(readClock, SECOND_MS - (ride.elapsedMs % SECOND_MS));
    const stopListening = onResume(readClock);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [ride, phase]);

  return { phase, secondsLeft, elapsedMs: ride.elapsedMs, restart: () => setRide(start()) };
}
