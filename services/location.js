import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { within } from '../utils/timing';

/**
 * @typedef {{ status: 'locating'|'unasked'|'off'|'lost' }
 *   | { status: 'denied', canAskAgain: boolean }
 *   | { status: 'found', fix: import('../utils/geo').Point, accuracyM: number }} Whereabouts
 */

// Together these stay under ten seconds.
const FIX_TIMEOUT_MS = 8000;
const LAST_KNOWN_TIMEOUT_MS = 1000;
const LAST_KNOWN_MAX_AGE_MS = 5 * 60 * 1000;

// With "approximate location" the system blurs the fix by about this much, whatever it reports.
const BLURRED_ACCURACY_M = 3000;

function readPosition() {
  const current = Location.getCurrentPositionAsync({
    // Android's balanced mode leaves GPS off, and so may find nothing without a network.
    accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    maximumAge: 0,
  });
  return within(FIX_TIMEOUT_MS, current).catch(() =>
    within(
      LAST_KNOWN_TIMEOUT_MS,
      Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS }),
    ),
  );
}

/**
 * Finds the user, or says why not. It never rejects, and shows a dialog only if `mayAsk`.
 * @returns {Promise<Whereabouts>}
 */
export async function locate({ mayAsk }) {
  try {
    // iOS reports "denied" while location is off for the whole phone, so this comes first.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'off' };
    const { status, canAskAgain, ios, android } = mayAsk
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (status === 'undetermined') return { status: 'unasked' };
    if (status === 'denied') return { status: 'denied', canAskAgain };

    const position = await readPosition();
    if (!position) return { status: 'lost' };
    const { latitude, longitude, accuracy } = position.coords;
    const isBlurred = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    return {
      status: 'found',
      fix: { lat: latitude, lng: longitude },
      accuracyM: Math.max(accuracy ?? 0, isBlurred ? BLURRED_ACCURACY_M : 0),
    };
  } catch {
    return { status: 'lost' };
  }
}
