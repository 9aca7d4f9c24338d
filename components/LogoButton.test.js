import { act, fireEvent, screen } from '@testing-library/react-native';
import { launch, openTab, pass, settle, tap } from '../test/app';
import { device } from '../test/device';

const plan = () => screen.queryByText('Today’s plan');

/** The taps land before the screen is drawn again, as they can on a busy phone. */
async function tapLogo(times, name = 'Nearby Food Places Picker') {
  const logo = screen.getByRole('button', { name });
  act(() => {
    for (let n = 0; n < times; n += 1) fireEvent.press(logo);
  });
  await settle();
}

afterEach(() => jest.restoreAllMocks());

test('a gap or a change of screen resets the count', async () => {
  await launch();
  await tapLogo(6);
  await pass(1501);
  await tapLogo(6);
  expect(plan()).toBeNull();

  await openTab('Hobby');
  await tapLogo(6);
  await tap('Start quiz');
  await tap('Back');
  await tapLogo(1);
  await openTab('Places');
  await tapLogo(6);
  expect(plan()).toBeNull();
  await tapLogo(1);
  expect(plan()).toBeOnTheScreen();
});

test('eager taps spend nothing more, and give the next plan no head start', async () => {
  await launch();
  await tapLogo(16);
  expect(plan()).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
  await tap('Close');
  await tapLogo(6);
  expect(plan()).toBeNull();
});

test('a day’s plans differ across restarts and languages, and eat only enabled foods', async () => {
  const rouletteCategories = ['Off', 'Soup', 'Stew', 'Pie'].map((label, order) => ({
    id: label,
    label,
    enabled: label !== 'Off',
    order,
    builtIn: false,
  }));
  let app = await launch({ stored: { rouletteCategories } });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const expectPlan = (...labels) =>
    labels.forEach((label) => expect(screen.getByText(label)).toBeOnTheScreen());

  await openTab('Hobby');
  await tapLogo(7);
  expectPlan('Soup', 'Café', 'Hiking');

  device.languageCode = 'ko';
  app = await app.relaunch();
  await openTab('취미');
  await tapLogo(7, '근처 맛집 고르기');
  expectPlan('Stew', '명소', '러닝');

  device.languageCode = 'en';
  await app.relaunch();
  await openTab('Hobby');
  await tapLogo(7);
  expectPlan('Pie', 'Museum', 'Cycling', '0 of 3 left');
});

test('a supporter has the same cap, which lifts at midnight', async () => {
  const usage = [{ feature: 'course', date: '2027-01-06', used: 3, bonus: 0 }];
  const bought = await launch({ stored: { usage } });
  await bought.billing.buy();
  const entitlement = await bought.billing.currentEntitlement();
  act(() => bought.store.set('purchase', { entitlement, isPending: false }));
  await tapLogo(7);
  expect(screen.getByText('Come back tomorrow')).toBeOnTheScreen();
  await tap('Close');

  jest.setSystemTime(new Date(2027, 0, 7, 0, 0, 1));
  await tapLogo(7);
  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
});
