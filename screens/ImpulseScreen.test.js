import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLocalAds } from '../services/ads';
import { launch, openTab, pass, resume, settle, tap } from '../test/app';

const GAMING = { urge: 'gaming', intensity: 'spicy' };
const USED_UP = [{ feature: 'impulse', date: '2027-01-06', used: 3, bonus: 0 }];
const LIMIT_TITLE = 'No checks left today';

async function openImpulse({ stored, ...services } = {}) {
  const app = await launch({ stored: { impulseChoice: GAMING, ...stored }, ...services });
  await openTab('Impulse');
  return app;
}

async function reachLimit(services) {
  const app = await openImpulse({ stored: { usage: USED_UP }, ...services });
  await tap('Check me');
  expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  return app;
}

const expectLeft = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

async function doubleTap(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await settle();
}

test('a check needs an urge that the app has, and the choice is remembered', async () => {
  const app = await openImpulse({ stored: { impulseChoice: { ...GAMING, urge: 'karaoke' } } });
  await tap('Check me');
  expect(screen.getByText('Pick an urge first.')).toBeOnTheScreen();
  expectLeft('3 of 3 left');

  await tap('Smoking', 'radio');
  await tap('Mild', 'radio');
  await app.relaunch();
  await openTab('Impulse');
  expect(screen.getByRole('radio', { name: 'Smoking' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Mild' })).toBeChecked();
});

test('double taps spend one use, draw one message and record one skip', async () => {
  const { store } = await openImpulse();
  await doubleTap('Check me');
  expect(store.get('impulseHistory')[0].lastMessageIds).toHaveLength(1);
  await doubleTap('I’ll skip it');
  expectLeft('2 of 3 left');
  expect(screen.getByLabelText('In all: 1 urge skipped')).toBeOnTheScreen();
});

test('only a skip is counted, and it leaves the week without leaving the total', async () => {
  const skips = [{ urge: 'sleep', total: 9, days: [{ date: '2026-12-31', count: 2 }] }];
  const app = await openImpulse({ stored: { skips } });
  await tap('Check me');
  await tap('Not this time');
  expect(screen.getByText(/^That’s okay/)).toBeOnTheScreen();
  await tap('Check me');
  await tap('I’ll skip it');
  expect(screen.getByText('Nicely done. That’s 3 urges skipped this week.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday: 2 urges skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 1 urge skipped')).toBeOnTheScreen();

  jest.setSystemTime(new Date(2027, 0, 7, 9));
  await app.relaunch();
  await openTab('Impulse');
  expect(screen.getByLabelText('This week: 1 urge skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('In all: 10 urges skipped')).toBeOnTheScreen();
  expect(screen.getByText('0 this week · 9 in all')).toBeOnTheScreen();
});

describe('at the limit', () => {
  test('an ad earns one check, and only once its reward is confirmed', async () => {
    let finishAd;
    const showRewarded = jest.fn(() => new Promise((resolve) => (finishAd = resolve)));
    await reachLimit({ ads: { ...createLocalAds(), showRewarded } });
    expect(screen.getByText(/stand-ins.*nothing is charged/)).toBeOnTheScreen();
    await doubleTap('Watch ad');
    expect(showRewarded).toHaveBeenCalledTimes(1);
    expectLeft('0 of 3 left');

    finishAd({ rewarded: true });
    await settle();
    expectLeft('1 of 4 left');
    await tap('Check me');
    await tap('Not this time');
    await tap('Check me');
    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', createLocalAds({ rewarded: false })],
    ['failed', { ...createLocalAds(), showRewarded: () => Promise.reject(new Error('No fill')) }],
  ])('a %s ad gives a toast and nothing else', async (_outcome, ads) => {
    const { store } = await reachLimit({ ads });
    await tap('Watch ad');
    expect(screen.getByText('The ad didn’t finish, so nothing was added.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Watch ad' })).toBeEnabled();
    expect(store.get('usage')).toEqual(USED_UP);
    expect(store.get('impulseHistory')).toEqual([]);
  });

  test('Ride it out is free, and can end in a skip', async () => {
    const ads = { ...createLocalAds(), showRewarded: jest.fn() };
    const { store } = await reachLimit({ ads });
    await tap('Ride it out');
    expect(screen.getByLabelText('60 seconds left')).toBeOnTheScreen();
    await tap('I’ll skip it');
    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
    expect(screen.getByText('1 this week · 1 in all')).toBeOnTheScreen();
    expect(store.get('usage')).toEqual(USED_UP);
    expect(ads.showRewarded).not.toHaveBeenCalled();
  });

  test('Coffee lifts the limit and hides the count', async () => {
    await reachLimit();
    await tap(/^Buy Coffee/);
    expect(screen.queryByText(/\d left$/)).toBeNull();
    await tap('Check me');
    expect(screen.getByTestId('reality-check')).toBeOnTheScreen();
  });

  test('midnight refills the checks and closes the sheet while the app is open', async () => {
    jest.setSystemTime(new Date(2027, 0, 6, 23, 59, 30));
    await reachLimit();
    await pass(29_000);
    expectLeft('0 of 3 left');
    await pass(1000);
    expectLeft('3 of 3 left');
    expect(screen.queryByText(LIMIT_TITLE)).toBeNull();
  });

  test('a midnight that passed in the background is noticed on resuming', async () => {
    await openImpulse({ stored: { usage: USED_UP } });
    jest.setSystemTime(new Date(2027, 0, 7, 7));
    expectLeft('0 of 3 left');
    await resume();
    expectLeft('3 of 3 left');
  });
});
