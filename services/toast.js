import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 4000;
let latest = null;

/** Draws the latest toast for the time that it has left, as when its modal closes under it. */
export function redrawToast() {
  const visibilityTime = latest ? latest.until - Date.now() : 0;
  if (visibilityTime > 0) Toast.show({ text1: latest.message, visibilityTime });
}

export function showToast(message) {
  latest = { message, until: Date.now() + VISIBLE_MS };
  redrawToast();
  AccessibilityInfo.announceForAccessibility(message);
}
