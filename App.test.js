import { screen } from '@testing-library/react-native';
import { RETRY_MS } from './services/storage/store';
import { launch, openTab, pass, tap } from './test/app';
import { createDisk } from './test/device';
import { createMemorySource } from './test/memorySource';
import { NAMED_PLACES } from './test/places';
import { settings, storedEntries } from './test/stored';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test('a crash while drawing can be recovered from', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const places = createMemorySource(NAMED_PLACES);
  const { about } = places;
  await launch({ places });
  places.about = undefined;
  await openTab('Settings');
  expectText('Something went wrong');
  places.about = about;
  await tap('Start again');
  expectText('8 places within 3 km');
  logged.mockRestore();
});

test('damaged data is reported, and the app opens', async () => {
  await launch({ disk: createDisk({ 'picker/settings': '{"version":1,"da' }) });
  expectText(/^Some saved data couldn’t be opened/);
  expectText('8 places within 3 km');
});

test('data that cannot be read is not taken for empty', async () => {
  const disk = createDisk(storedEntries({ settings: settings({ radiusKm: 10 }) }));
  disk.failsToRead = () => true;
  await launch({ disk });
  expectText('Your saved data couldn’t be read');
  disk.failsToRead = () => false;
  await tap('Retry');
  expectText('9 places within 10 km');
});

test('a failed save is told, and tried again', async () => {
  const app = await launch();
  app.disk.failsToWrite = () => true;
  await tap('Café', 'checkbox');
  expectText(/^Your last change couldn’t be saved/);
  app.disk.failsToWrite = () => false;
  await pass(RETRY_MS);
  await app.relaunch();
  expect(screen.getByRole('checkbox', { name: 'Café', checked: false })).toBeOnTheScreen();
});
