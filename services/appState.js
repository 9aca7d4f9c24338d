import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground. Returns the way to stop. */
export function onResume(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
