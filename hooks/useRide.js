import { useEffect, useState } from 'react';
import { onResume } from '../services/appState';
import { haptics } from '../services/haptics';
import { advanceRide, RIDE_MS, rideAt } from '../utils/breathing';

const SECOND_MS = 1000;

/** Reports the time gone by on each second and on resuming. Returns the way to stop early. */
function timeRide(report) {
  let ride = { elapsedMs: 0, readAt: Date.now() };
  let timer = setTimeout(readClock, SECOND_MS);
  const stopListening = onResume(readClock);

  function stop() {
    clearTimeout(timer);
    stopListening();
  }

  function readClock() {
    clearTimeout(timer);
    ride = advanceRide(ride, Date.now());
    report(ride.elapsedMs);
    if (ride.elapsedMs < RIDE_MS) {
      timer = setTimeout(readClock, SECOND_MS - (ride.elapsedMs % SECOND_MS));
    }
  }

  return stop;
}

/** A minute of breathing that starts on mounting. */
export function useRide() {
  const [elapsedMs, setElapsedMs] = useState(0);
  const { phase, secondsLeft } = rideAt(elapsedMs);
  const isDone = phase === 'done';

  useEffect(() => {
    if (!isDone) return timeRide(setElapsedMs);
    haptics.action();
    return undefined;
  }, [isDone]);

  return { phase, secondsLeft, elapsedMs, restart: () => setElapsedMs(0) };
}
