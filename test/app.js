// Drives the whole app in Jest, as a user would. Importing it turns on fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createLocalAds } from '../services/ads';
import { createLocalBilling } from '../services/billing';
import { translators } from '../services/i18n';
import { createQueryClient } from '../services/queryClient';
import { createStore } from '../services/storage/store';
import { createDisk, device } from './device';
import { createMemorySource } from './memorySource';
import { NAMED_PLACES } from './places';
import { storedEntries } from './stored';

for (const translator of Object.values(translators)) {
  translator.options.parseMissingKeyHandler = (key) => {
    throw new Error(`No ${translator.language} string for ${key}`);
  };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));

/** Lets time pass, and everything that was due in it happen. */
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Each round lets the effects of the last one's render run. */
export async function settle() {
  for (let round = 0; round < 4; round += 1) await pass(5);
}

/**
 * Starts the app. Any service may be replaced; the rest are stand-ins in memory.
 * @param {object} [options]
 * @param {Record<string, unknown>} [options.stored] Records already on the disk, by name.
 */
export async function launch({ stored, disk = createDisk(storedEntries(stored)), ...given } = {}) {
  const lasting = {
    places: given.places ?? createMemorySource(NAMED_PLACES),
    ads: createLocalAds(),
    billing: createLocalBilling(disk),
    ...given,
  };
  const services = { ...lasting, store: createStore(disk), queryClient: createQueryClient() };
  const { unmount } = render(<App services={services} />);
  await settle();
  return {
    ...services,
    disk,
    /** Quits, and starts again with the same disk. */
    relaunch(changes) {
      unmount();
      return launch({ disk, ...lasting, ...changes });
    },
  };
}

export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const openTab = (name) => tap(name, 'tab');

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Brings the app back from the background. */
export async function resume() {
  act(() => device.appStateListeners.forEach((listener) => listener('active')));
  await settle();
}

export async function setConnected(isConnected) {
  device.isConnected = isConnected;
  act(() => device.networkListeners.forEach((listener) => listener({ isConnected })));
  await settle();
}
