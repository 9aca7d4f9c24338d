import { screen } from '@testing-library/react-native';
import { INTENSITIES } from '../constants/choices';
import { poolOf } from '../constants/impulse';
import { createLocalAds } from '../services/ads';
import { launch, openTab, pass, resume, tap } from '../test/app';
import { aboutToDraw } from '../test/impulse';
import { createMemorySource } from '../test/memorySource';
import { NAMED_PLACES } from '../test/places';

const SAFETY_LINE = /stopping suddenly can be dangerous/;
const PARK = poolOf('smoking', 'spicy').find(({ placeCategory }) => placeCategory === 'park');

async function check(message, { stored, ...services } = {}) {
  const app = await launch({ stored: { ...aboutToDraw(message), ...stored }, ...services });
  await openTab('Impulse');
  await tap('Check me');
  return app;
}

test('Another one is free, and shows each message of the pool with its alternative', async () => {
  const pool = poolOf('gaming', 'spicy');
  await check(pool[0], { stored: { impulseHistory: [] } });
  const shown = [];
  while (shown.length < pool.length) {
    shown.push(['reality-check', 'alternative'].map((id) => screen.getByTestId(id).props.children));
    await tap('Another one');
  }
  expect(shown.sort()).toEqual(pool.map((each) => [each.text.en, each.alternative.en]).sort());
  expect(screen.queryByText(SAFETY_LINE)).toBeNull();
  await tap('Back');
  expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
});

test.each(INTENSITIES)('drinks carries the safety line at %s', async (intensity) => {
  await check(poolOf('drinks', intensity)[0]);
  expect(screen.getByText(SAFETY_LINE)).toBeOnTheScreen();
  await tap('Ride it out');
  expect(screen.getByText(SAFETY_LINE)).toBeOnTheScreen();
});

test('an outing opens Places on its category, and leaves the saved chips alone', async () => {
  const { store } = await check(PARK);
  const before = store.get('settings');
  await tap('Find a park nearby');
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Park');
  expect(screen.getByRole('button', { name: /^Sample Green/ })).toBeOnTheScreen();
  expect(store.get('settings')).toEqual(before);
});

test('the link goes at 21:00 and is back at 06:00, while the alternative stays', async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 20, 59, 50));
  await check(PARK);
  expect(screen.getByText('Find a park nearby')).toBeOnTheScreen();
  await pass(10_000);
  expect(screen.queryByText('Find a park nearby')).toBeNull();
  expect(screen.getByText(PARK.alternative.en)).toBeOnTheScreen();
  jest.setSystemTime(new Date(2027, 0, 7, 6));
  await resume();
  expect(screen.getByText('Find a park nearby')).toBeOnTheScreen();
});

test('no interstitial interrupts a check, even when one is due and a search ends', async () => {
  const places = createMemorySource(NAMED_PLACES);
  places.behave({ delayMs: 2000 });
  const area = jest.spyOn(places, 'area');
  const ads = { ...createLocalAds(), showInterstitial: jest.fn(async () => {}) };
  await check(PARK, { places, ads, stored: { searchesSinceAd: 5 } });
  await pass(5000);
  await resume();
  await tap('Ride it out');
  await pass(5000);
  await tap('I’ll skip it');
  expect(area).toHaveBeenCalled();
  expect(ads.showInterstitial).not.toHaveBeenCalled();
});
