import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/browser.js';
import { ORIGIN, PORT, SITE_DIR, WORK_DIR } from './e2e/site.js';
import { BROWSER_FIX } from './test/places.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: `${WORK_DIR}/results`,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: ORIGIN,
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    permissions: ['geolocation'],
    geolocation: { latitude: BROWSER_FIX.lat, longitude: BROWSER_FIX.lng },
  },
  webServer: {
    command: `npx sirv ${SITE_DIR} --host 127.0.0.1 --port ${PORT} --quiet`,
    url: ORIGIN,
  },
});
