import { readFileSync } from 'node:fs';
import { settings } from '../test/stored.js';
import { DEFAULT_CATEGORIES, numbered } from '../utils/rouletteCategories.js';
import { control, expect, expectUsable, launch, openTab, tap, test, text } from './app.js';

const BUILT_INS = DEFAULT_CATEGORIES.map(({ label }) => label);
const NOON = new Date('2027-01-06T12:00:00+09:00');
const spinsUsed = (used) => [{ feature: 'roulette', date: '2027-01-06', used, bonus: 0 }];
const own = (label, id) => ({ id: `own-${id}`, label, enabled: true, order: 0, builtIn: false });

async function openRoulette(page, options) {
  await page.clock.setSystemTime(NOON);
  await launch(page, options);
  await openTab(page, 'Roulette');
}

async function openEditor(page, options) {
  await openRoulette(page, options);
  await tap(page, 'Edit categories');
}

/** From now on every draw is the first enabled category. */
const drawFirst = (page) =>
  page.evaluate(() => {
    const random = Math.random;
    Math.random = () => random() / 100;
  });

const result = (page) => page.getByRole('status').getByRole('heading');
const field = (page, name) => control(page, name, 'textbox');
const handle = (page, name) => control(page, `Reorder ${name}`, 'slider');

async function add(page, label) {
  await field(page, 'New category').fill(label);
  await tap(page, 'Add');
}

/** The editor's labels as they lie on the screen, from the top. */
const listed = (page) =>
  page.getByRole('switch').evaluateAll((switches) =>
    switches
      .map((each) => [each.getBoundingClientRect().top, each.getAttribute('aria-label')])
      .sort(([one], [other]) => one - other)
      .map(([, label]) => label),
  );
const expectListed = (page, labels) => expect.poll(() => listed(page)).toEqual(labels);

/** For each reel, the label that rests on the line, or null while none does. */
const onTheLine = (page) =>
  page.getByTestId('reel').evaluateAll((strips) => {
    const middle = (element) => {
      const { top, bottom } = element.getBoundingClientRect();
      return (top + bottom) / 2;
    };
    return strips.map((strip) => {
      const isOnLine = (face) => Math.abs(middle(face) - middle(strip.parentElement)) < 1;
      return [...strip.children].find(isOnLine)?.lastChild.textContent ?? null;
    });
  });

/** From now on, notes the times at which each reel moves. */
const watchReels = (page) =>
  page.getByTestId('reel').evaluateAll((strips) => {
    window.reelMoves = strips.map((strip) => {
      const times = [];
      new MutationObserver(() => times.push(performance.now())).observe(strip, {
        attributes: true,
      });
      return times;
    });
  });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Picks a row up with the mouse and holds it at this height. */
async function holdAt(page, name, y) {
  await handle(page, name).hover();
  await page.mouse.down();
  await page.mouse.move((await middleOf(handle(page, name))).x, y, { steps: 8 });
}

test('acceptance 5: at the limit, a rewarded ad buys exactly one spin', async ({ page }) => {
  await openRoulette(page, { stored: { usage: spinsUsed(5) } });
  await expect(text(page, '0 of 5 left')).toBeVisible();
  await tap(page, 'Spin');
  await expect(text(page, 'No spins left today')).toBeVisible();

  await tap(page, 'Watch ad');
  await expect(text(page, '1 of 6 left')).toBeVisible();
  await tap(page, 'Spin');
  await expect(control(page, 'Find nearby')).toBeVisible();
  expect(BUILT_INS).toContain(await result(page).textContent());

  await tap(page, 'Spin');
  await expect(text(page, 'No spins left today')).toBeVisible();
});

test('acceptance 6: Save needs two enabled, and a duplicate is rejected', async ({ page }) => {
  await openEditor(page, { stored: { rouletteCategories: DEFAULT_CATEGORIES.slice(0, 2) } });
  await expect(control(page, 'Save')).toBeEnabled();
  await tap(page, 'Sushi', 'switch');
  await expect(control(page, 'Save')).toBeDisabled();
  await expect(text(page, 'Turn on at least 2 categories to save.')).toBeVisible();

  await add(page, 'Tacos');
  await expect(control(page, 'Save')).toBeEnabled();
  await add(page, 'Tacos');
  await expect(text(page, '“Tacos” is already on the list.')).toBeVisible();
  await expect(field(page, 'New category')).toHaveValue('Tacos');
  await expectListed(page, ['Tacos', 'Ramen', 'Sushi']);
});

test('acceptance 7: Find nearby shows the restaurants that match the result', async ({ page }) => {
  const saved = settings({ categories: ['park', 'shopping'] });
  const row = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  const ticked = page.getByRole('checkbox', { checked: true });
  await openRoulette(page, { stored: { settings: saved } });
  await drawFirst(page);
  await tap(page, 'Spin');
  await expect(result(page)).toHaveText('Ramen');
  await tap(page, 'Find nearby');

  await expect(field(page, 'Search places')).toHaveValue('Ramen');
  await expect(ticked).toHaveText(['Restaurant']);
  await expect(row('Ramen Ichi')).toBeVisible();
  await expect(row('하카타라멘')).toBeVisible();
  await expect(row('Sacramento Grill')).toHaveCount(0);
  await expect(row('Ramen Bowl Shop')).toHaveCount(0);
  const stored = await page.evaluate(() => JSON.parse(localStorage['picker/settings']).data);
  expect(stored).toEqual(saved);

  await tap(page, 'Clear text');
  await expect(ticked).toHaveText(['Park', 'Shopping']);
  await expect(row('Ramen Bowl Shop')).toBeVisible();
  await expect(row('Ramen Ichi')).toHaveCount(0);
});

test('the reels stop from left to right on the result, spin after spin', async ({ page }) => {
  await openRoulette(page);
  for (const left of [4, 3, 2]) {
    await watchReels(page);
    await control(page, 'Spin').dblclick();
    await expect(text(page, 'Spinning…')).toBeVisible();
    const label = await result(page).textContent();
    await expect.poll(() => onTheLine(page)).toEqual([label, label, label]);
    await expect(text(page, `${left} of 5 left`)).toBeVisible();

    const stops = await page.evaluate(() => window.reelMoves.map((times) => times.at(-1)));
    expect(stops[0]).toBeLessThan(stops[1]);
    expect(stops[1]).toBeLessThan(stops[2]);
  }
});

test('with reduced motion the reels are uncovered instead of rolled', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openRoulette(page);
  await watchReels(page);
  await tap(page, 'Spin');
  const label = await result(page).textContent();
  expect(await onTheLine(page)).toEqual([label, label, label]);
  await expect(text(page, '?')).toHaveCount(0);
  const moves = await page.evaluate(() => window.reelMoves.map((times) => times.length));
  expect(moves).toEqual([1, 1, 1]);
});

test('a dragged row takes its new place, which is saved', async ({ page }) => {
  const [first, second, third, ...rest] = BUILT_INS;
  await openEditor(page);
  await holdAt(page, first, (await middleOf(handle(page, third))).y);
  await page.mouse.up();
  await expectListed(page, [second, third, first, ...rest]);

  await tap(page, 'Save');
  await page.reload();
  await openTab(page, 'Roulette');
  await tap(page, 'Edit categories');
  await expectListed(page, [second, third, first, ...rest]);
});

test('a row held at either edge scrolls the list, also with large text', async ({ page }) => {
  const [first, ...rest] = BUILT_INS;
  await openEditor(page, { textScale: 2 });
  await holdAt(page, first, page.viewportSize().height - 5);
  await expectListed(page, [...rest, first]);
  await page.mouse.up();
  await expect(handle(page, first)).toHaveAttribute(
    'aria-valuetext',
    `Position ${BUILT_INS.length} of ${BUILT_INS.length}`,
  );

  await holdAt(page, first, 5);
  await expectListed(page, BUILT_INS);
  await page.mouse.up();
});

test('a finger drags a row by its handle, and scrolls by its name', async ({ page, context }) => {
  const [first, second, ...rest] = BUILT_INS;
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function swipe(locator, distance) {
    const { x, y } = await middleOf(locator);
    await touch('touchStart', { x, y });
    for (let step = 1; step <= 10; step += 1) {
      await touch('touchMove', { x, y: y + (distance * step) / 10 });
    }
    await touch('touchEnd');
  }

  await openEditor(page);
  await swipe(handle(page, first), 60);
  await expectListed(page, [second, first, ...rest]);
  await swipe(control(page, `Rename ${rest[5]}`), -300);
  await expect(handle(page, second)).not.toBeInViewport();
  await expectListed(page, [second, first, ...rest]);
});

test('the arrow keys move a row, which keeps the focus', async ({ page }) => {
  const [first, second, third, ...rest] = BUILT_INS;
  await openEditor(page);
  await handle(page, first).focus();
  for (const key of ['Up', 'Down', 'Down', 'Down', 'Up']) await page.keyboard.press(`Arrow${key}`);
  await expectListed(page, [second, third, first, ...rest]);
});

for (const label of ['{{x}}', '$t(tabs.Places)', '.*', '<b>$& {{name}}</b>']) {
  test(`the label ${label} stays text, from the editor to the search`, async ({ page }) => {
    await openEditor(page);
    await add(page, label);
    await add(page, label);
    await expect(text(page, `“${label}” is already on the list.`)).toBeVisible();
    await expect(control(page, `Rename ${label}`)).toBeVisible();
    await tap(page, 'Save');
    await expect(text(page, `You typed “${label}” but haven’t added it.`)).toBeVisible();
    await tap(page, 'Save without it');

    await drawFirst(page);
    await tap(page, 'Spin');
    await expect(result(page)).toHaveText(label);
    await tap(page, 'Find nearby');
    await expect(field(page, 'Search places')).toHaveValue(label);
  });
}

test('both fields fit above the keyboard of a small phone, with large text', async ({ page }) => {
  const last = BUILT_INS.at(-1);
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditor(page, { textScale: 2 });
  await tap(page, `Rename ${last}`);
  await expect(field(page, 'Name')).toBeFocused();
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await expect(field(page, 'Name')).toBeInViewport({ ratio: 1 });

  await field(page, 'Name').fill('Pho');
  await page.keyboard.press('Enter');
  await expect(control(page, 'Rename Pho')).toBeAttached();
  await expect(field(page, 'New category')).toBeInViewport({ ratio: 1 });
});

for (const language of ['en', 'ko']) {
  test(`every part is usable at 320 px with 200% text, in ${language}`, async ({ page }) => {
    const read = (file) => JSON.parse(readFileSync(`constants/locales/${language}/${file}.json`));
    const { common, tabs } = read('app');
    const { editor, rename, ask, ...words } = read('roulette').roulette;
    const longest = 'W'.repeat(30);
    const rouletteCategories = numbered([own(longest, 1), own('가'.repeat(30), 2)]);
    const check = async (name, role) => {
      await tap(page, name, role);
      await expectUsable(page);
    };
    await page.setViewportSize({ width: 320, height: 568 });
    await launch(page, {
      stored: { settings: settings({ language }), rouletteCategories },
      textScale: 2,
    });

    await check(tabs.Roulette, 'tab');
    await tap(page, words.spin);
    await expect(result(page)).toBeVisible();
    await expectUsable(page);

    await check(words.edit);
    await check(editor.rename.replace('{{name}}', longest));
    await field(page, rename.field).fill(`${longest}W`);
    await check(rename.confirm);
    await check(common.cancel);
    await tap(page, rename.discard);

    await tap(page, editor.add);
    await check(longest, 'switch');
    await check(words.reset);
    await check(ask.reset.confirm);
    await check(common.back);
  });
}
