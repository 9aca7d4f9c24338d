import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { defaultMapsUrl, mapsLink } from '../utils/mapsUrls';
import { wait } from '../utils/timing';
import { canOpenURL, openURL, PAUSE_BEFORE_LEAVING_MS } from './links';

async function tryLink({ url, probe }) {
  try {
    if (!(await canOpenURL(probe))) return false;
    await openURL(url);
    return true;
  } catch {
    return false;
  }
}

/**
 * Opens a place in the chosen maps app, or else in the default one. Rejects if neither opens.
 * @param {import('../utils/mapsUrls').Destination} place
 * @param {'default'|'google'|'naver'} app
 * @param {(reason: 'missing'|'notCovered') => void} onFallback Called in time to be read.
 */
export async function openInMaps(place, app, onFallback) {
  if (app !== 'default') {
    const { appId } = Constants.expoConfig.extra;
    const link = mapsLink(app, place, { platform: Platform.OS, appId });
    if (link && (await tryLink(link))) return;
    onFallback(link ? 'missing' : 'notCovered');
    await wait(PAUSE_BEFORE_LEAVING_MS);
  }
  await openURL(defaultMapsUrl(place, Platform.OS));
}

/** Google's map crashes Android when it mounts without a key. The web never has one. */
export const hasGoogleMap = () => Constants.expoConfig.extra.hasMapKey[Platform.OS] === true;
