import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { device as mockDevice, resetDevice } from './device';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(70),
  };
});

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  PROVIDER_GOOGLE: 'google',
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({ expoConfig: require('../app.config').default }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: mockDevice.languageCode }],
}));

jest.mock('expo-linking', () => ({
  canOpenURL: async (url) => mockDevice.schemes.some((scheme) => url.startsWith(`${scheme}:`)),
  openURL: async (url) => mockDevice.openedUrls.push(url),
  openSettings: async () => mockDevice.openedUrls.push('app-settings:'),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener(listener) {
    const { networkListeners, isConnected } = mockDevice;
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  },
}));

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockDevice.permission,
    granted: mockDevice.permission === 'granted',
    canAskAgain: mockDevice.canAskAgain,
  });
  const reading = ({ lat, lng, accuracy }) => ({
    coords: { latitude: lat, longitude: lng, accuracy },
  });
  return {
    Accuracy: { Balanced: 3, High: 4 },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      mockDevice.permission = mockDevice.answer;
      return permission();
    },
    hasServicesEnabledAsync: async () => mockDevice.hasLocationServices,
    getCurrentPositionAsync: jest.fn(async () =>
      mockDevice.position ? reading(mockDevice.position) : new Promise(() => {}),
    ),
    async getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
      const { lastKnown } = mockDevice;
      return lastKnown && lastKnown.ageMs <= maxAge ? reading(lastKnown) : null;
    },
  };
});

beforeEach(() => {
  resetDevice();
  AppState.addEventListener.mockImplementation((_event, listener) => {
    const { appStateListeners } = mockDevice;
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
