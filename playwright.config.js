import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/browser.js';
import { ORIGIN, PORT, SITE_DIR, WORK_DIR } from './e2e/site.js';
import { SEOUL } from './test/places.js';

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
    // A metre off the middle of Seoul, with digits that would give it away in storage.
    geolocation: { latitude: SEOUL.lat + 0.0000123, longitude: SEOUL.lng + 0.0000123 },
  },
  webServer: {
    command: `npx sirv ${SITE_DIR} --host 127.0.0.1 --port ${PORT} --quiet`,
    url: ORIGIN,
  },
});
