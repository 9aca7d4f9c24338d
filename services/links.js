export { canOpenURL, openSettings, openURL } from 'expo-linking';

/** How long a toast needs before another app covers it. */
export const PAUSE_BEFORE_LEAVING_MS = 1500;
