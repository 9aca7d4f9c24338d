import { BROWSER_FIX, BROWSER_PLACES, BUSAN } from '../test/places.js';
import { settings } from '../test/stored.js';
import { rankPlaces } from '../utils/ranking.js';
import { control, expect, expectUsable, launch, openTab, tap, test, text } from './app.js';
import { dragSliderTo, rowLabels, rows } from './placesPage.js';

const within = (km) => rankPlaces(BROWSER_PLACES, BROWSER_FIX, km, 'distance');
const openedUrls = (page) => page.evaluate(() => window.openedUrls);

function tileRequests(page) {
  const urls = [];
  page.on('request', (request) => request.url().endsWith('.tile') && urls.push(request.url()));
  return urls;
}

/** Scrolls to the end of the list, and returns the label of every row on the way, in order. */
async function readWholeList(page, lastName) {
  const seen = new Set();
  await page.mouse.move(195, 600);
  await expect(async () => {
    (await rowLabels(page)).forEach((label) => seen.add(label));
    await page.mouse.wheel(0, 400);
    expect([...seen].at(-1)).toContain(`${lastName},`);
  }).toPass({ intervals: [50], timeout: 90_000 });
  return [...seen];
}

test('acceptance 1: a fresh install lists every place within 3 km, nearest first', async ({
  page,
}) => {
  await launch(page);
  await expect(text(page, `${within(3).length} places within 3 km`)).toBeVisible();
  await expect(rows(page).nth(4)).toBeInViewport({ ratio: 1 });

  const labels = await readWholeList(page, within(3).at(-1).name);
  const distances = labels.map((label) => Number(/([\d.]+) km/.exec(label)[1]));
  expect(labels).toHaveLength(within(3).length);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(3);
});

test('acceptance 2: dragging the slider to 10 searches again, in either unit', async ({ page }) => {
  await launch(page);
  await dragSliderTo(page, 10);
  await expect(text(page, '10 km')).toBeVisible();
  await expect(text(page, `${BROWSER_PLACES.length - 3} places within 10 km`)).toBeVisible();
  await openTab(page, 'Settings');
  await tap(page, 'Miles', 'radio');
  await openTab(page, 'Places');
  await expect(text(page, '6.2 mi')).toBeVisible();
});

test('acceptance 3: denied location shows "Open settings", and reads no tile', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  const requests = tileRequests(page);
  await launch(page);
  await expect(text(page, 'Location is not allowed')).toBeVisible();
  await tap(page, 'Open settings');
  await expect(page.getByRole('alert')).toContainText('Allow location in your browser’s');
  expect(requests).toEqual([]);

  await tap(page, 'Browse a city');
  await page.getByLabel('Search cities').fill('bus');
  await tap(page, /^Busan/);
  await expect(rows(page).first()).toContainText('Harbour Noodles');
});

test('acceptance 4: a maps app that is not installed gives way to the default', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Settings');
  await tap(page, 'Naver', 'radio');
  await openTab(page, 'Places');
  await rows(page).first().click();
  await expect(page.getByRole('alert')).toHaveText(/^Naver Map isn’t installed/);
  await expect.poll(() => openedUrls(page)).toHaveLength(1);
  const url = new URL((await openedUrls(page))[0]);
  expect([url.host, url.searchParams.get('q')]).toEqual(['maps.apple.com', within(3)[0].name]);
});

test('the slider answers to the keyboard', async ({ page }) => {
  await launch(page);
  const slider = page.getByRole('slider');
  await slider.press('Home');
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '2 km');
  await expect(text(page, `${within(2).length} places within 2 km`)).toBeVisible();
});

test('the search keeps up with Korean composition', async ({ page, context }) => {
  await launch(page);
  await page.getByLabel('Search places').click();
  const keyboard = await context.newCDPSession(page);
  const compose = (syllable) =>
    keyboard.send('Input.imeSetComposition', {
      text: syllable,
      selectionStart: 1,
      selectionEnd: 1,
    });
  for (const syllable of ['ㅎ', '하', '핰']) await compose(syllable);
  await expect(rows(page).first()).toContainText('하카타라멘');
  await keyboard.send('Input.insertText', { text: '하' });
  await compose('카');
  await expect(page.getByLabel('Search places')).toHaveValue('하카');
  await expect(rows(page)).toHaveCount(1);
});

test('a radar dot lies at its true bearing, and opens its place', async ({ page }) => {
  await launch(page, { stored: { settings: settings({ radiusKm: 1, mapsApp: 'google' }) } });
  await tap(page, 'Radar', 'radio');
  const radar = page.getByRole('img', { name: /^Radar/ });
  await expect(radar).toContainText('0.5 km');
  const { width } = await radar.boundingBox();
  // Sample Green is 560 m due east.
  await radar.click({ position: { x: width / 2 + (width / 2) * 0.52, y: width / 2 } });
  await tap(page, /^Sample Green/);
  await expect.poll(() => openedUrls(page)).toEqual([expect.stringContaining('google.com/maps')]);
});

test('loaded tiles are searched offline, under the banner', async ({ page, context }) => {
  await launch(page);
  await expect(rows(page).first()).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await dragSliderTo(page, 1);
  await expect(text(page, '6 places within 1 km')).toBeVisible();
});

test('a damaged tile is a failure, never a shorter list', async ({ page, context }) => {
  await launch(page);
  await expect(rows(page).first()).toBeVisible();
  await page.route('**/*.tile', async (route) => {
    const body = await (await route.fetch()).body();
    body[body.length >> 1] ^= 1;
    await route.fulfill({ body });
  });
  await page.reload();
  await expect(text(page, 'Offline. These are your last results.')).toBeVisible();

  await context.setGeolocation({ latitude: BUSAN.lat, longitude: BUSAN.lng });
  await page.reload();
  await expect(text(page, 'The places couldn’t be loaded')).toBeVisible();
  await page.unroute('**/*.tile');
  await tap(page, 'Retry');
  await expect(text(page, '2 places within 3 km')).toBeVisible();
});

test('on a wide screen the app is a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await launch(page);
  const { x, width } = await page.getByRole('tablist').boundingBox();
  expect(width).toBeLessThan(600);
  expect(x + width / 2).toBe(700);
});

const WORDS = {
  en: {
    pick: 'Pick for me',
    close: 'Close',
    radar: 'Radar',
    centre: /^Seoul/,
    search: 'Search places',
  },
  ko: { pick: '골라 줘', close: '닫기', radar: '레이더', centre: /^서울/, search: '장소 검색' },
};
for (const [language, words] of Object.entries(WORDS)) {
  for (const textScale of [1, 2]) {
    test(`Places is usable at 320 px, in ${language} at ${textScale}× text`, async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      const stored = { settings: settings({ language, sort: 'suggested', cityId: 'seoul' }) };
      await launch(page, { stored, textScale });
      await expect(control(page, words.pick)).toBeEnabled();
      await expectUsable(page);
      for (const sheet of [words.pick, words.centre]) {
        await tap(page, sheet);
        await expectUsable(page);
        await tap(page, words.close);
      }
      await tap(page, words.radar, 'radio');
      await expectUsable(page);
      await page.getByLabel(words.search).fill('tacos');
      await expect(control(page, /7 km/)).toBeVisible();
      await expectUsable(page);
    });
  }
}
