import { settings } from '../test/stored.js';
import { control, expect, expectUsable, launch, tap, test, text } from './app.js';

/** Taps the spot, not the element, so that taps after the seventh land on whatever covers it. */
async function tapLogo(page, times, name = 'Nearby Food Places Picker') {
  await control(page, name).hover();
  for (let n = 0; n < times; n += 1) {
    await page.mouse.down();
    await page.mouse.up();
  }
}

const steps = (page) => page.getByRole('dialog').getByRole('listitem');

test('acceptance 10: seven taps give a plan, and the fourth attempt says to come back', async ({
  page,
}) => {
  await launch(page);
  const seen = [];
  for (const left of [2, 1, 0]) {
    await tapLogo(page, 7);
    await expect(text(page, 'Today’s plan')).toBeVisible();
    await expect(steps(page)).toHaveText([/Eat.+/, /Go.+/, /Do.+/]);
    await expect(text(page, `${left} of 3 left`)).toBeVisible();
    seen.push(...(await steps(page).allTextContents()));
    await tap(page, 'Close');
    if (left === 1) await page.reload();
  }
  expect(new Set(seen).size).toBe(9);

  await tapLogo(page, 7);
  await expect(text(page, 'Come back tomorrow')).toBeVisible();
  await expect(steps(page)).toHaveCount(0);
});

test('offline, eager taps neither close the plan nor spend another', async ({ page, context }) => {
  await launch(page);
  await context.setOffline(true);
  await tapLogo(page, 16);
  await expect(steps(page)).toHaveCount(3);
  await expect(text(page, '2 of 3 left')).toBeVisible();
});

for (const [language, logo, close, tomorrow] of [
  ['en', 'Nearby Food Places Picker', 'Close', 'Come back tomorrow'],
  ['ko', '근처 맛집 고르기', '닫기', '내일 다시 만나요'],
]) {
  test(`the plan is usable on a small phone with large text, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await launch(page, { stored: { settings: settings({ language }) }, textScale: 2 });
    for (let plan = 0; plan < 3; plan += 1) {
      await tapLogo(page, 9, logo);
      await expect(steps(page)).toHaveCount(3);
      await expectUsable(page);
      await tap(page, close);
    }
    await tapLogo(page, 9, logo);
    await expect(text(page, tomorrow)).toBeVisible();
    await expectUsable(page);
  });
}
