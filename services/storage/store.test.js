import fc from 'fast-check';
import * as v from 'valibot';
import { createDisk } from '../../test/device';
import { settings, storedEntries } from '../../test/stored';
import { RECORDS } from './schema';
import { createStore, RETRY_MS } from './store';
import version1 from './version1.fixture.json';

beforeEach(() => jest.useFakeTimers());

async function open(disk) {
  const store = createStore(disk);
  const outcome = await store.load();
  await jest.advanceTimersByTimeAsync(0);
  return { store, ...outcome };
}
const setAside = (disk) =>
  [...disk.items].filter(([key]) => key.includes('set-aside')).map(([, text]) => text);

// The fixture is what a released app wrote. It must never be edited to make this test pass.
test('everything that version 1 stored opens whole', async () => {
  const entries = Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
  const { store, isComplete, hasSetAside } = await open(createDisk(Object.fromEntries(entries)));
  expect([isComplete, hasSetAside]).toEqual([true, false]);
  for (const [key, { data }] of Object.entries(version1)) {
    expect(store.get(key.replace('picker/', ''))).toEqual(data);
  }
});

test('every record starts in its own shape', () => {
  for (const { shape, initial } of Object.values(RECORDS)) {
    expect(v.parse(shape, initial)).toEqual(initial);
  }
});

test.each([
  ['half-written', '{"version":1,"data":{"langu'],
  ['empty', ''],
  ['of the wrong shape', '{"version":1,"data":[1,2]}'],
  ['from a newer version', JSON.stringify({ version: 2, data: settings({ unit: 'mi' }) })],
])('a record that is %s is set aside once, and the others are kept', async (_, text) => {
  const disk = createDisk({ ...storedEntries({ searchesSinceAd: 4 }), 'picker/settings': text });
  const { store, hasSetAside } = await open(disk);
  expect(hasSetAside).toBe(true);
  expect([store.get('settings'), store.get('searchesSinceAd')]).toEqual([settings(), 4]);
  expect((await open(disk)).hasSetAside).toBe(false);
  expect(setAside(disk)).toEqual([text]);
});

test('one bad field or item costs only itself', async () => {
  const counter = { feature: 'roulette', date: '2027-01-06', used: 2, bonus: 0 };
  const stored = { settings: settings({ unit: 'mi', radiusKm: 'far' }), usage: [null, counter] };
  const { store } = await open(createDisk(storedEntries(stored)));
  expect([store.get('settings'), store.get('usage')]).toEqual([
    settings({ unit: 'mi' }),
    [counter],
  ]);
});

test('whatever is stored, every record opens in its own shape', () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (data) => {
      const stored = Object.fromEntries(Object.keys(RECORDS).map((name) => [name, data]));
      const { store, isComplete } = await open(createDisk(storedEntries(stored)));
      expect(isComplete).toBe(true);
      for (const [name, { shape }] of Object.entries(RECORDS)) {
        expect(v.is(shape, store.get(name))).toBe(true);
      }
    }),
    { seed: 1, numRuns: 60 },
  ));

test.each([
  ['read', 'failsToRead', 'picker/settings'],
  ['set aside', 'failsToWrite', 'set-aside'],
])('a record that could not be %s is never overwritten', async (_, failure, keyPart) => {
  const disk = createDisk({ 'picker/settings': 'precious' });
  disk[failure] = (key) => key.includes(keyPart);
  const { store, isComplete } = await open(disk);
  store.set('settings', settings({ unit: 'mi' }));
  store.set('searchesSinceAd', 2);
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  expect(isComplete).toBe(false);
  expect(Object.fromEntries(disk.items)).toEqual({
    'picker/settings': 'precious',
    ...storedEntries({ searchesSinceAd: 2 }),
  });
});

test('failing writes are told once, and the newest value is saved when they recover', async () => {
  const disk = createDisk();
  const { store } = await open(disk);
  const onFailure = jest.fn();
  store.onSaveFailure(onFailure);
  disk.failsToWrite = () => true;
  [1, 2, 3].forEach((value) => store.set('searchesSinceAd', value));
  await jest.advanceTimersByTimeAsync(3 * RETRY_MS);
  expect(onFailure).toHaveBeenCalledTimes(1);
  disk.failsToWrite = () => false;
  await jest.advanceTimersByTimeAsync(RETRY_MS);
  expect((await open(disk)).store.get('searchesSinceAd')).toBe(3);
});
