import { execFileSync } from 'node:child_process';

function introspect(env) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });
  const { _internal, ...config } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { config, plist, manifest } = introspect({
  GOOGLE_MAPS_IOS_KEY: '',
  GOOGLE_MAPS_ANDROID_KEY: 'key-for-this-test',
});
const [application] = manifest.application;

test('iOS asks for foreground location alone, in both languages', () => {
  // The local network prompt is the development client's, which strips it from release builds.
  expect(
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(plist.UIBackgroundModes).toBeUndefined();
  expect(config.locales.en.ios.NSLocationWhenInUseUsageDescription).toMatch(/location/);
  expect(config.locales.ko.ios.NSLocationWhenInUseUsageDescription).toMatch(/위치/);
});

test('Android backs nothing up, and holds no unused permission', () => {
  const held = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(held.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(application.$['android:allowBackup']).toBe('false');
});

test('both platforms may ask after the maps apps', () => {
  expect(plist.LSApplicationQueriesSchemes).toEqual(['comgooglemaps', 'nmap']);
  const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);
  expect(schemes).toEqual(['https', 'geo', 'google.navigation', 'nmap']);
});

test('a map key reaches its own platform only', () => {
  expect(config.extra.hasMapKey).toEqual({ ios: false, android: true });
  expect(JSON.stringify(application['meta-data'])).toContain('key-for-this-test');
  expect(JSON.stringify(plist)).not.toContain('key-for-this-test');
});
