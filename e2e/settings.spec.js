import { settings } from '../test/stored.js';
import { expect, expectUsable, launch, openTab, tap, test, text } from './app.js';
import { dragSliderTo } from './placesPage.js';

test('acceptance 11: Coffee removes ads and limits, and Restore regains it', async ({ page }) => {
  const ad = page.getByText(/^Stand-in ad/);
  const usesLeft = text(page, '5 of 5 left');
  async function searchAt(radii) {
    for (const km of radii) {
      await dragSliderTo(page, km);
      await expect(page.getByText(new RegExp(`places within ${km} km`))).toBeVisible();
    }
  }

  await launch(page, { stored: { searchesSinceAd: 4 } });
  await expect(ad).toBeVisible();
  await openTab(page, 'Roulette');
  await expect(usesLeft).toBeVisible();

  await openTab(page, 'Settings');
  await expect(page.getByText(/nothing is charged/)).toBeVisible();
  await tap(page, 'Buy Coffee · $2.99');
  await expect(text(page, 'Supporter')).toBeVisible();
  await page.reload();
  await searchAt([1, 2, 8, 9]);
  await expect(ad).toHaveCount(0);
  await searchAt([10]);
  await expect(ad).toHaveCount(0);
  await openTab(page, 'Roulette');
  await expect(page.getByText(/\d left/)).toHaveCount(0);

  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('picker/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await openTab(page, 'Settings');
  await expect(text(page, 'Free version')).toBeVisible();
  await tap(page, 'Restore purchase');
  await expect(text(page, 'Supporter')).toBeVisible();
});

test('a toast outlives the sheet that caused it', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Settings');
  await tap(page, 'Redeem offer code');
  await page.getByLabel('Offer code', { exact: true }).fill('FREECOFFEE');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveText(/^Thank you/);
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('the sources of the pack are credited', async ({ page }) => {
  await launch(page);
  await openTab(page, 'Settings');
  await tap(page, 'Sources and licences');
  for (const line of ['Made up for tests', 'Licence: None', '2027 · 412 places']) {
    await expect(text(page, line).first()).toBeVisible();
  }
});

const WORDS = {
  en: [
    'Settings',
    'Redeem offer code',
    'Close',
    'Clear skipped urges',
    'Cancel',
    'Sources and licences',
  ],
  ko: ['설정', '프로모션 코드 사용', '닫기', '넘긴 충동 기록 지우기', '취소', '출처와 라이선스'],
};
for (const [language, [tab, ...buttons]] of Object.entries(WORDS)) {
  test(`Settings is usable at 320 px and 2× text, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const skips = [{ urge: 'gaming', total: 1, days: [] }];
    await launch(page, { stored: { settings: settings({ language }), skips }, textScale: 2 });
    await openTab(page, tab);
    for (const button of buttons) {
      await tap(page, button);
      await expectUsable(page);
    }
  });
}
