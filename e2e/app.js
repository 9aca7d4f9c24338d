import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { storedEntries } from '../test/stored.js';
import { ORIGIN } from './site.js';

export { expect };

const isOwn = (url) => url.startsWith(`${ORIGIN}/`) || /^(data|blob):/.test(url);

/** Every test fails on a logged error, a request beyond the app's assets, or a stored fix. */
export const test = base.extend({
  page: async ({ page, geolocation }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      const isCutOffByTest = message.text().startsWith('Failed to load resource: net::');
      if (message.type() === 'error' && !isCutOffByTest) faults.push(message.text());
    });
    page.context().on('request', (request) => isOwn(request.url()) || faults.push(request.url()));
    await page.addInitScript(() => {
      window.openedUrls = [];
      window.open = (url) => window.openedUrls.push(url);
    });
    await runTest(page);
    expect(faults).toEqual([]);
    await expectNoStoredFix(page, geolocation);
  },
});

/** Places have fine coordinates of their own, so this looks for the user's two, cut to 4 decimals. */
async function expectNoStoredFix(page, { latitude, longitude }) {
  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const finer = (degrees) => stored.includes(degrees.toFixed(7).slice(0, -3));
  expect(finer(latitude) && finer(longitude), 'the fix is in storage').toBe(false);
}

/**
 * Loads the app.
 * @param {object} [options]
 * @param {Record<string, unknown>} [options.stored] Records to begin with, by name.
 * @param {number} [options.textScale] Sets the browser's font size, which the app follows.
 */
export async function launch(page, { stored, textScale } = {}) {
  if (textScale) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  await page.addInitScript((entries) => {
    if (sessionStorage.isSeeded) return;
    sessionStorage.isSeeded = 'yes';
    Object.assign(localStorage, entries);
  }, storedEntries(stored));
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** A string must be the control's whole name. */
export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });
export const tap = (page, name, role) => control(page, name, role).click();
export const openTab = (page, name) => tap(page, name, 'tab');

/** Screens lower in the stack stay in the page, hidden. */
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** Runs in the page. Lists what is too small to tap, off the screen's sides or cut off. */
function layoutFaults() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter((e) => e.checkVisibility());
  const nameOf = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const faults = [];

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  for (const element of shown(`input, ${roles.map((role) => `[role=${role}]`)}`)) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`small target: ${nameOf(element)}`);
  }

  for (const element of shown('[dir=auto]:not(input)')) {
    if (element.closest('[aria-hidden=true]')) continue;
    const range = document.createRange();
    range.selectNodeContents(element);
    // A space at the end of a wrapped line hangs outside the box, though it draws nothing.
    const { whiteSpace } = element.style;
    const keepsSpaces = getComputedStyle(element).whiteSpace === 'pre-wrap';
    if (keepsSpaces) element.style.whiteSpace = 'pre-line';
    const ink = range.getBoundingClientRect();
    element.style.whiteSpace = whiteSpace;
    // Only a scroller may hold more than it shows, and only along its own axis.
    let [scrollsX, scrollsY] = [false, false];
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'contents') continue;
      scrollsX ||= /auto|scroll/.test(overflowX);
      scrollsY ||= /auto|scroll/.test(overflowY);
      const frame = box.getBoundingClientRect();
      const spillsX = ink.left < frame.left - 2 || ink.right > frame.right + 2;
      const spillsY = ink.top < frame.top - 2 || ink.bottom > frame.bottom + 2;
      const isCut = (spillsX && !scrollsX) || (spillsY && !scrollsY && overflowY === 'hidden');
      if (isCut && ink.width > 0 && frame.width > 0) {
        faults.push(`clipped: ${nameOf(element)}`);
        break;
      }
    }
  }
  return faults;
}

/** What is on screen has 44 px targets, no clipped text and no serious axe violation. */
export async function expectUsable(page) {
  await page.evaluate(() => Promise.allSettled(document.getAnimations().map((a) => a.finished)));
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect(serious.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
}
