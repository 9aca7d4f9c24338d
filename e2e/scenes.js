import { setTimeout as pause } from 'node:timers/promises';
import { sliderDrag } from './placesPage.js';

const ROW_HEIGHT = 72;

const find = (page, name, role = 'button') => page.getByRole(role, { name }).first();

/** Finding a control keeps the page busy, so it is done before the timing starts. */
async function aim(page, name, role) {
  await find(page, name, role).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await find(page, name, role).boundingBox();
  return () => page.mouse.click(x + width / 2, y + height / 2);
}

const repeat = (times, gapMs, act) => async () => {
  for (let time = 0; time < times; time += 1) {
    await act(time);
    await pause(gapMs);
  }
};

/** What the screen benchmark times, in order. Each scene prepares, and returns the act to time. */
export const SCENES = {
  'Slider release to new rows': (page) => sliderDrag(page, 10),

  async Typing(page) {
    await page.getByLabel('Search places').click();
    const keys = [...'starbucks'];
    return repeat(keys.length, 400, (index) => page.keyboard.press(keys[index]));
  },

  async 'Scrolling 2,000 rows'(page) {
    await find(page, 'Clear text').click();
    await page.mouse.move(195, 600);
    return repeat(1000, 30, () => page.mouse.wheel(0, 2 * ROW_HEIGHT));
  },

  async 'Opening the radar'(page) {
    await find(page, 'Places', 'tab').click();
    return aim(page, 'Radar', 'radio');
  },

  'Dragging the slider over the radar': (page) => sliderDrag(page, 2),

  async '“Another one”'(page) {
    await find(page, 'Impulse', 'tab').click();
    await find(page, 'Gaming', 'radio').click();
    await find(page, 'Check me').click();
    return repeat(5, 800, await aim(page, 'Another one'));
  },

  async 'A spin'(page) {
    await find(page, 'Back').click();
    await find(page, 'Roulette', 'tab').click();
    return repeat(1, 4000, await aim(page, 'Spin'));
  },

  async 'Switching tabs'(page) {
    const taps = [];
    for (const name of ['Hobby', 'Impulse', 'Settings', 'Roulette', 'Places']) {
      taps.push(await aim(page, name, 'tab'));
    }
    return repeat(taps.length, 1000, (index) => taps[index]());
  },
};
