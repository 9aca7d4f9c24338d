import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo calls an outside host every minute to see whether it answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOffline)` now and on each change. Returns the way to stop. */
export const watchOffline = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false));
