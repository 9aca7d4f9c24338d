import { readFileSync } from 'node:fs';
import { URGES } from '../constants/choices.js';
import { aboutToDraw, messagesOf } from '../test/impulse.js';
import { settings } from '../test/stored.js';
import { control, expect, expectUsable, launch, openTab, tap, test, text } from './app.js';

const MESSAGES = URGES.flatMap(messagesOf);
const GAMING = { urge: 'gaming', intensity: 'spicy' };
const SMALL_PHONE = { width: 320, height: 568 };

const usedUpOn = (date) =>
  Object.entries({ roulette: 5, impulse: 3, hobby: 2 }).map(([feature, used]) => ({
    feature,
    date,
    used,
    bonus: 0,
  }));

async function openImpulse(page, stored) {
  await launch(page, { stored: { impulseChoice: GAMING, ...stored } });
  await openTab(page, 'Impulse');
}

/** Taps "Check me" and then "Another one", and gives the `count` messages that were read. */
async function draw(page, count) {
  const card = page.getByTestId('reality-check');
  await tap(page, 'Check me');
  const shown = [await card.textContent()];
  while (shown.length < count) {
    await tap(page, 'Another one');
    await expect(card).not.toHaveText(shown.at(-1));
    shown.push(await card.textContent());
  }
  return shown;
}

const spicyGaming = messagesOf('gaming')
  .filter(({ intensity }) => intensity === 'spicy')
  .map((message) => message.text.en);

test('acceptance 9: Gaming, Spicy and five taps on Another one repeat nothing', async ({
  page,
}) => {
  await launch(page);
  await openTab(page, 'Impulse');
  await tap(page, 'Gaming', 'radio');
  await tap(page, 'Spicy', 'radio');
  const shown = await draw(page, 6);
  expect(new Set(shown).size).toBe(6);
  expect(spicyGaming).toEqual(expect.arrayContaining(shown));
  await tap(page, 'Back');
  await expect(text(page, '2 of 3 left')).toBeVisible();
});

test('16 draws, with another intensity and a reload in the middle, repeat nothing', async ({
  page,
}) => {
  await openImpulse(page);
  const before = await draw(page, 8);
  await tap(page, 'Back');
  await tap(page, 'Mild', 'radio');
  await draw(page, 6);
  await page.reload();
  await openTab(page, 'Impulse');
  await expect(control(page, 'Mild', 'radio')).toBeChecked();
  await tap(page, 'Spicy', 'radio');
  const after = await draw(page, 8);
  expect([...before, ...after].sort()).toEqual([...spicyGaming].sort());
});

test('acceptance 12: midnight brings back every allowance', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T23:50:00+09:00') });
  await openImpulse(page, { usage: usedUpOn('2027-01-06') });
  await expect(text(page, '0 of 3 left')).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(text(page, '3 of 3 left')).toBeVisible();
  await openTab(page, 'Roulette');
  await expect(text(page, '5 of 5 left')).toBeVisible();
  await openTab(page, 'Hobby');
  await expect(text(page, '2 of 2 left')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the day that the clocks go back ends after 25 hours', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-11-07T00:00:00-04:00') });
    await openImpulse(page, { usage: usedUpOn('2027-11-07') });
    await page.clock.fastForward('24:30:00');
    await tap(page, 'Check me');
    await expect(text(page, 'No checks left today')).toBeVisible();
    await page.clock.fastForward('30:00');
    await expect(text(page, '3 of 3 left')).toBeVisible();
    await expect(text(page, 'No checks left today')).toBeHidden();
  });
});

test('a double tap spends one use, and its second half presses nothing', async ({ page }) => {
  const [message] = MESSAGES;
  await openImpulse(page, aboutToDraw(message));
  await control(page, 'Check me').dblclick({ delay: 60 });
  await expect(text(page, message.text.en)).toBeVisible();
  await tap(page, 'I’ll skip it');
  await expect(text(page, '2 of 3 left')).toBeVisible();
  await expect(control(page, 'In all: 1 urge skipped', 'img')).toBeVisible();
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the orb ${moves ? 'swells' : 'keeps still with reduced motion'}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await openImpulse(page);
    const [message] = await draw(page, 1);
    await tap(page, 'Ride it out');
    const orbWidth = async () => (await page.getByTestId('breath').boundingBox()).width;
    const atFirst = await orbWidth();
    await expect(text(page, 'Breathe out')).toBeVisible();
    expect((await orbWidth()) !== atFirst).toBe(moves);
    await tap(page, 'Back');
    await expect(text(page, message)).toBeVisible();
  });
}

for (const language of ['en', 'ko']) {
  const read = (file) => JSON.parse(readFileSync(`constants/locales/${language}/${file}.json`));
  const { impulse, tabs } = { ...read('app'), ...read('impulse') };
  const longest = (field) =>
    MESSAGES.reduce((a, b) => (b[field][language].length > a[field][language].length ? b : a));

  async function openSmall(page, textScale, stored) {
    await page.clock.install({ time: new Date('2027-01-06T12:00:00+09:00') });
    await page.setViewportSize(SMALL_PHONE);
    await launch(page, { stored: { ...stored, settings: settings({ language }) }, textScale });
    await openTab(page, tabs.Impulse);
  }

  for (const [field, textScale] of [
    ['text', 1],
    ['text', 2],
    ['alternative', 2],
  ]) {
    test(`the longest ${field} in ${language} is whole at 320 px and ${textScale}00% text`, async ({
      page,
    }) => {
      const message = longest(field);
      await openSmall(page, textScale, aboutToDraw(message));
      await tap(page, impulse.checkMe);
      await expect(text(page, message[field][language])).toBeVisible();
      await expectUsable(page);
      await tap(page, impulse.check.another);
      await expect(text(page, impulse.urge[message.urge])).toBeInViewport();
    });
  }

  test(`the tab, the Limit sheet and the ride are usable with large text, in ${language}`, async ({
    page,
  }) => {
    const days = [{ date: '2027-01-04', count: 14 }];
    await openSmall(page, 2, {
      impulseChoice: { urge: 'drinks', intensity: 'spicy' },
      skips: URGES.map((urge) => ({ urge, total: 1234, days })),
      usage: usedUpOn('2027-01-06'),
    });
    await expectUsable(page);
    await tap(page, impulse.checkMe);
    await expect(control(page, impulse.ride.title)).toBeVisible();
    await expectUsable(page);
    await tap(page, impulse.ride.title);
    await expect(text(page, impulse.drinksSafety)).toBeVisible();
    await expectUsable(page);
    await page.clock.fastForward('01:00');
    await expect(control(page, impulse.ride.again)).toBeVisible();
    await expectUsable(page);
  });
}
