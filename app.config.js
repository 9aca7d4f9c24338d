const APP_ID = process.env.APP_ID ?? 'app.nearbypicker';
const PAGE = '#201925';

const LOCATION_PROMPT = {
  en: 'Your location is used only to find places near you. The search runs on this phone.',
  ko: '위치는 주변 장소를 찾는 데만 쓰여요. 검색은 이 휴대폰 안에서 이루어져요.',
};
const SHORT_NAME = { en: 'Nearby Picker', ko: '근처 고르기' };

const mapKeys = {
  ios: process.env.GOOGLE_MAPS_IOS_KEY || undefined,
  android: process.env.GOOGLE_MAPS_ANDROID_KEY || undefined,
};

const locale = (language) => ({
  ios: {
    CFBundleDisplayName: SHORT_NAME[language],
    NSLocationWhenInUseUsageDescription: LOCATION_PROMPT[language],
  },
  android: { app_name: SHORT_NAME[language] },
});

export default {
  name: SHORT_NAME.en,
  slug: 'nearby-food-places-picker',
  version: '1.0.0',
  scheme: 'nearbypicker',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './assets/icon.png',
  locales: { en: locale('en'), ko: locale('ko') },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['comgooglemaps', 'nmap'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  experiments: { reactCompiler: true },
  web: { favicon: './assets/icon.png', output: 'single' },
  extra: {
    appId: APP_ID,
    hasMapKey: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) },
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPT.en,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PAGE }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android },
    ],
    ['./plugins/withMapsQueries.cjs', ['geo', 'google.navigation', 'nmap']],
  ],
};
