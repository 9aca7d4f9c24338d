import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '../utils/radius.js';

export const rows = (page) => page.getByRole('button', { name: /, <?[\d.]+ (km|mi)/ });

/** From top to bottom. The list reuses its rows, so their order in the page says nothing. */
export const rowLabels = (page) =>
  rows(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.getAttribute('aria-label')),
  );

/** Finds the slider, and returns the drag that takes it to `km`. */
export async function sliderDrag(page, km) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const share = (km - MIN_RADIUS_KM) / (MAX_RADIUS_KM - MIN_RADIUS_KM);
  return async () => {
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 12 + share * (width - 24), y + height / 2, { steps: 6 });
    await page.mouse.up();
  };
}

export const dragSliderTo = async (page, km) => (await sliderDrag(page, km))();
