// On the web, expo-linking says yes to every scheme and replaces the app's own tab.
export const canOpenURL = async (url) => url.startsWith('https:');

export async function openURL(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}

export async function openSettings() {
  throw new Error('A page cannot open the browser’s settings');
}

/** Browsers block a new tab that comes much more than a second after the tap. */
export const PAUSE_BEFORE_LEAVING_MS = 900;
