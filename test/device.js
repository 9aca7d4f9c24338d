import { SEOUL } from './places';

/** The pretend phone that Jest's mocks answer from. It is reset before each test. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    languageCode: 'en',
    /** 'undetermined', 'granted' or 'denied' */
    permission: 'granted',
    /** What the user will say to the system's dialog. */
    answer: 'granted',
    canAskAgain: true,
    hasLocationServices: true,
    /** Null never answers. */
    position: { ...SEOUL, accuracy: 10 },
    lastKnown: null,
    isConnected: true,
    /** The URL schemes that some installed app handles. */
    schemes: [],
    openedUrls: [],
    appStateListeners: new Set(),
    networkListeners: new Set(),
  });
}

/** AsyncStorage in memory. Set `failsToRead` or `failsToWrite` to a test of the key. */
export function createDisk(entries = {}) {
  const disk = {
    items: new Map(Object.entries(entries)),
    failsToRead: () => false,
    failsToWrite: () => false,
    async getItem(key) {
      if (disk.failsToRead(key)) throw new Error(`Cannot read ${key}`);
      return disk.items.get(key) ?? null;
    },
    async setItem(key, text) {
      if (disk.failsToWrite(key)) throw new Error(`Cannot write ${key}`);
      disk.items.set(key, text);
    },
  };
  return disk;
}
