import { screen } from '@testing-library/react-native';
import { createLocalBilling, OFFER_CODE } from '../services/billing';
import { launch, openTab, pass, tap, type } from '../test/app';
import { createDisk, device } from '../test/device';
import { SUPPORTER } from '../test/stored';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const billingThat = (changes) => ({ ...createLocalBilling(createDisk()), ...changes });
const fail = async () => {
  throw new Error('The store is unreachable');
};

async function openSettings(launching) {
  const app = await launching;
  await openTab('Settings');
  return app;
}

test('the unit and the language take effect at once, and are remembered', async () => {
  const app = await openSettings(launch());
  await tap('Miles', 'radio');
  await tap('한국어', 'radio');
  await openTab('주변');
  expectText('1.9 mi 안에 8곳');
  await app.relaunch();
  expectText('1.9 mi 안에 8곳');
});

test.each([
  ['ko', '설정'],
  ['fr', 'Settings'],
])('a system in %s shows %s', async (languageCode, name) => {
  device.languageCode = languageCode;
  await launch();
  expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
});

test('a failed purchase unlocks nothing, and says so', async () => {
  await openSettings(launch({ billing: billingThat({ buy: async () => 'failed' }) }));
  await tap('Buy Coffee · $2.99');
  expectText('The purchase didn’t go through.');
  expectText('Free version');
});

test('a pending purchase stays Pending until the store confirms it', async () => {
  let app = await openSettings(launch({ billing: billingThat({ buy: async () => 'pending' }) }));
  await tap(/^Buy Coffee/);
  expectText('Pending');
  app = await openSettings(app.relaunch());
  expectText('Pending');
  const billing = billingThat({ currentEntitlement: async () => SUPPORTER.entitlement });
  await openSettings(app.relaunch({ billing }));
  expectText('Supporter');
});

test.each([
  ['reports a refund', async () => null, 'Free version'],
  ['fails', fail, 'Supporter'],
  ['never answers', () => new Promise(() => {}), 'Supporter'],
])('where the launch check %s', async (_, currentEntitlement, status) => {
  const billing = billingThat({ currentEntitlement });
  await openSettings(launch({ billing, stored: { purchase: SUPPORTER } }));
  await pass(60_000);
  expectText(status);
});

test('Restore tells no purchase from no answer', async () => {
  const app = await openSettings(launch());
  await tap('Restore purchase');
  expectText('No earlier purchase was found.');
  await openSettings(app.relaunch({ billing: billingThat({ restore: fail, getPrice: fail }) }));
  await tap('Restore purchase');
  expectText('The store didn’t answer. Try again later.');
  expect(screen.getByRole('button', { name: 'Buy Coffee' })).toBeEnabled();
});

test('only the documented offer code is redeemed', async () => {
  const { store } = await openSettings(launch());
  await tap('Redeem offer code');
  await type('Offer code', 'FREETEA');
  await tap('Redeem');
  expectText(/^That code isn’t valid/);
  await type('Offer code', ` ${OFFER_CODE.toLowerCase()} `);
  await tap('Redeem');
  expectText('Supporter');
  expect(store.get('purchase').entitlement.source).toBe('offer');
});

test('skipped urges are cleared only after a confirmation', async () => {
  const skips = [{ urge: 'gaming', total: 2, days: [] }];
  const { store } = await openSettings(launch({ stored: { skips } }));
  await tap('Clear skipped urges');
  await tap('Cancel');
  expect(store.get('skips')).toEqual(skips);
  await tap('Clear skipped urges');
  await tap('Clear them');
  expect(store.get('skips')).toEqual([]);
});
