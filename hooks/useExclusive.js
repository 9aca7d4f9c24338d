import { useRef, useState } from 'react';

/**
 * Runs one asynchronous task at a time, so that a double tap does its work once.
 * @returns {[boolean, (task: () => Promise<unknown>) => Promise<unknown>]}
 */
export function useExclusive() {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(task) {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    setIsBusy(true);
    return task().finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return [isBusy, run];
}
