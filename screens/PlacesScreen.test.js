import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, RefreshControl } from 'react-native';
import { FOODS } from '../constants/foods';
import { createLocalAds } from '../services/ads';
import { launch, openTab, pass, resume, setConnected, settle, tap, type } from '../test/app';
import { device } from '../test/device';
import { createMemorySource } from '../test/memorySource';
import { BUSAN, NAMED_PLACES, OPEN_SEA, PARIS, placeAt, SEOUL } from '../test/places';
import { settings, SUPPORTER } from '../test/stored';

const CITIES = [
  {
    id: 'busan',
    name: { en: 'Busan', ko: '부산' },
    country: { en: 'Korea', ko: '한국' },
    ...BUSAN,
  },
];
const TOM = "Tom & Jerry's (강남점) #1";
const DEFAULT_MAPS = Platform.OS === 'ios' ? /^https:\/\/maps\.apple\.com\// : /^geo:/;

function source(rows = NAMED_PLACES) {
  const places = createMemorySource(rows, { cities: CITIES });
  jest.spyOn(places, 'area');
  return places;
}
const start = (options) => launch({ places: source(), ...options });
const startWith = (changes) => start({ stored: { settings: settings(changes) } });

const rows = () =>
  screen
    .queryAllByRole('button', { name: /, (<?[\d.]+ (km|mi))/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function nudge(steps) {
  const actionName = steps > 0 ? 'increment' : 'decrement';
  for (let step = 0; step < Math.abs(steps); step += 1) {
    fireEvent(screen.getByLabelText('Search radius'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  await pass(500);
  await settle();
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settle();
}

describe('finding the user', () => {
  test('the explainer comes before the system’s dialog', async () => {
    device.permission = 'undetermined';
    const { places } = await start();
    expect(places.area).not.toHaveBeenCalled();
    await tap('Allow location');
    expect(rows()[0]).toBe(TOM);
  });

  test('acceptance 3: denied location shows the way to settings, and searches nothing', async () => {
    Object.assign(device, { permission: 'denied', canAskAgain: false });
    const { places } = await start();
    expectText('Location is not allowed');
    await tap('Open settings');
    expect(device.openedUrls).toEqual(['app-settings:']);
    expect(places.area).not.toHaveBeenCalled();

    device.permission = 'granted';
    await resume();
    expect(rows()[0]).toBe(TOM);
  });

  test('a lapsed one-time permission can be asked for again', async () => {
    device.permission = 'denied';
    await start();
    await tap('Ask me again');
    expect(rows()[0]).toBe(TOM);
  });

  test('location services that are off are named', async () => {
    device.hasLocationServices = false;
    await start();
    expectText('Location services are off');
    device.hasLocationServices = true;
    await tap('Retry');
    expect(rows()[0]).toBe(TOM);
  });

  test('a position that never comes gives way to a recent one, but not to an old one', async () => {
    Object.assign(device, { position: null, lastKnown: { ...BUSAN, ageMs: 3_600_000 } });
    await start();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await pass(9500);
    expectText('Couldn’t find you');

    device.lastKnown.ageMs = 60_000;
    await tap('Retry');
    await pass(9500);
    await settle();
    expect(rows()).toEqual(['Harbour Noodles', 'Seaside Coffee']);
  });

  test('sent to the background in Seoul and resumed in Busan, it shows Busan', async () => {
    await start();
    device.position = BUSAN;
    await resume();
    expect(rows()).toEqual(['Harbour Noodles', 'Seaside Coffee']);
  });

  test('a lost signal keeps the list for a while, but not for long', async () => {
    await start();
    device.position = null;
    await resume();
    await pass(9500);
    expect(rows()[0]).toBe(TOM);
    await pass(15 * 60_000);
    await resume();
    await pass(9500);
    expectText('Couldn’t find you');
  });

  test('a rough fix gives results and a notice', async () => {
    device.position.accuracy = 2000;
    await startWith({ radiusKm: 1 });
    expectText(/Your location is approximate/);
    expect(rows()[0]).toBe(TOM);
  });

  test('a city can be browsed where the pack has nothing, and left in one tap', async () => {
    device.position = OPEN_SEA;
    const app = await start();
    expectText('This area isn’t covered yet');
    await tap('Browse a city');
    await type('Search cities', '부');
    await tap(/Busan/);
    await app.relaunch();
    expect(screen.getByRole('button', { name: /^Busan/ })).toBeOnTheScreen();
    expect(rows()[0]).toBe('Harbour Noodles');
    await tap('Back to my location');
    expectText('This area isn’t covered yet');
  });
});

describe('the list', () => {
  test('a row tells its kind, distance and walk; a Hangul name is romanised', async () => {
    await start();
    expectText('8 places within 3 km');
    expect(screen.getByLabelText('Ramen Ichi, Ramen, 0.1 km, 2 min walk')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^하카타라멘, Hakataramen, /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sample Palace, 시험궁, /)).toBeOnTheScreen();
  });

  test('the radius waits half a second, and 3, 10, 3 gives the first list from the cache', async () => {
    const { places } = await start();
    const first = rows();
    await nudge(7);
    expectText('9 places within 10 km');
    await nudge(-7);
    expect(rows()).toEqual(first);
    expect(places.area.mock.calls.map(([query]) => query.radiusKm)).toEqual([3, 10]);

    await pass(10 * 60_000);
    await nudge(7);
    expect(places.area).toHaveBeenCalledTimes(3);
  });

  test('a slow 10 km search cannot replace the 1 km search that overtook it', async () => {
    const { places } = await start();
    places.behave({ delayMs: 5000 });
    await nudge(7);
    places.behave({ delayMs: 0 });
    await nudge(-9);
    await pass(6000);
    await settle();
    expectText('6 places within 1 km');
  });

  test('order and radius follow the exact fix, even on a cache hit', async () => {
    const edge = placeAt(SEOUL, [1020, 0], 'On the edge', 'cafe');
    const near = placeAt(SEOUL, [10, 0], 'Near', 'cafe');
    device.position = { lat: 37.56651, lng: 126.978 };
    const { places } = await start({
      places: source([edge, near]),
      stored: { settings: settings({ radiusKm: 1 }) },
    });
    expect(rows()).toEqual(['Near']);
    device.position = { lat: 37.5674, lng: 126.978 };
    await resume();
    expect(rows()).toEqual(['Near', 'On the edge']);
    expect(places.area).toHaveBeenCalledTimes(1);
  });

  test('chips, sort and radius are remembered', async () => {
    const app = await start();
    await tap('Café', 'checkbox');
    await tap('Suggested', 'radio');
    await nudge(-2);
    await app.relaunch();
    expectText('5 places within 1 km');
    expect(screen.getByRole('checkbox', { name: 'Café', checked: false })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Suggested', checked: true })).toBeOnTheScreen();
  });

  test('Suggested puts a well-rated place first, and owns up where there are no ratings', async () => {
    await startWith({ sort: 'suggested' });
    expectText('Worth the trip');
    expectText(/^No ratings here/);
    device.position = BUSAN;
    await resume();
    expect(rows()).toEqual(['Seaside Coffee', 'Harbour Noodles']);
    expectText('★ 4.8 (950)');
    expect(screen.queryByText(/^No ratings here/)).toBeNull();
  });

  test('Pick for me offers every result before any comes again', async () => {
    await startWith({ categories: ['restaurant'] });
    const picked = () => screen.getAllByRole('heading').at(-1).props.children;
    await tap('Pick for me');
    const picks = [picked()];
    while (picks.length < 6) {
      await tap('Another');
      picks.push(picked());
    }
    expect([new Set(picks.slice(0, 3)).size, new Set(picks.slice(3)).size]).toEqual([3, 3]);
    expect(picks[3]).not.toBe(picks[2]);
    await tap('Go');
    expect(decodeURIComponent(device.openedUrls[0])).toContain(picks[5]);
  });
});

describe('an empty list', () => {
  test('says how far the nearest match is, and widens to it', async () => {
    await start();
    await type('Search places', 'tacos');
    expectText('Nothing within 3 km — widen the radius');
    expectText('The nearest match is 6.4 km away.');
    await tap('Widen to 7 km');
    expect(rows()).toEqual(['Taco Loco']);
  });

  test('repeats a keyword as plain text, and clears it in one tap', async () => {
    await start();
    await type('Search places', '{{radius}} $t(tabs.Hobby) $& <b>');
    expectText('No match for “{{radius}} $t(tabs.Hobby) $& <b>”');
    await tap('Clear text');
    expectText('8 places within 3 km');
  });

  test('tells a missing category from a narrow radius', async () => {
    device.position = PARIS;
    await startWith({ categories: ['park'] });
    expectText('No data for these categories here');
    await tap('Park', 'checkbox');
    expectText('No category is on');
    await tap('Show all categories');
    expectText('The nearest match is 4.3 km away.');
  });
});

describe('offline', () => {
  test('searching goes on under the banner', async () => {
    await start();
    await setConnected(false);
    await nudge(7);
    expectText(/^Offline/);
    expectText('9 places within 10 km');
    await setConnected(true);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('a failing source gives the last results of the same search, or else Retry', async () => {
    const app = await start();
    const first = rows();
    app.places.behave({ offline: true });
    await pullToRefresh();
    expectText('Offline. These are your last results.');
    await app.relaunch();
    expectText('Offline. These are your last results.');
    expect(rows()).toEqual(first);

    await nudge(1);
    expectText('The places couldn’t be loaded');
    expect(rows()).toEqual([]);
    app.places.behave({ offline: false });
    await tap('Retry');
    expectText('8 places within 4 km');
  });

  test('what is stored is the same for any fix that rounds to the same centre', async () => {
    const storedAt = async (position) => {
      device.position = position;
      const { store } = await start();
      screen.unmount();
      const { key, places } = store.get('lastSearch');
      return [key, places.map(({ fetchedAt, ...place }) => place)];
    };
    const stored = await storedAt({ lat: 37.566612, lng: 126.978312 });
    expect(stored[1]).toHaveLength(8);
    expect(await storedAt({ lat: 37.567412, lng: 126.977612 })).toEqual(stored);
  });
});

describe('opening a place', () => {
  test('the chosen maps app opens it', async () => {
    device.schemes = ['nmap'];
    await startWith({ mapsApp: 'naver' });
    await tap(/^Ramen Ichi/);
    expect(device.openedUrls).toEqual([expect.stringMatching(/^nmap:.*name=Ramen%20Ichi/)]);
  });

  test('acceptance 4: a maps app that is not installed gives a toast, then the default', async () => {
    await startWith({ mapsApp: 'google' });
    await tap(/^Ramen Ichi/);
    await tap(/^Ramen Ichi/);
    expectText('Google Maps isn’t installed. Opening the default maps app.');
    expect(device.openedUrls).toEqual([]);
    await pass(2000);
    expect(device.openedUrls).toEqual([expect.stringMatching(DEFAULT_MAPS)]);
  });

  test('Naver Map gives way to the default in Paris', async () => {
    Object.assign(device, { position: PARIS, schemes: ['nmap'] });
    await startWith({ mapsApp: 'naver', radiusKm: 5 });
    await tap(/^Chez Exemple/);
    expectText(/^Naver Map covers only Korea/);
    await pass(2000);
    expect(device.openedUrls).toEqual([expect.stringMatching(DEFAULT_MAPS)]);
  });
});

describe('the map of “Find nearby”', () => {
  async function findNearby() {
    const cuisine = FOODS.map(({ id }) => id).join(';');
    await start({
      places: source([placeAt(SEOUL, [200, 0], 'Every food', 'restaurant', { cuisine })]),
    });
    expect(screen.queryByLabelText('Map of the results')).toBeNull();
    await openTab('Roulette');
    await tap('Spin');
    await pass(5000);
    await tap('Find nearby');
    expect(rows()).toEqual(['Every food']);
  }

  test('is Google’s where there is a key, with the radius and a pin for each result', async () => {
    jest.replaceProperty(Constants.expoConfig.extra, 'hasMapKey', { [Platform.OS]: true });
    await findNearby();
    expect(screen.getByLabelText('Map of the results').props.provider).toBe('google');
    expect(screen.UNSAFE_getByType('MapCircle').props.radius).toBe(3000);
    expect(screen.UNSAFE_getByType('MapMarker').props.title).toBe('Every food');
    await tap('Clear text');
    expect(screen.queryByLabelText('Map of the results')).toBeNull();
  });

  test('is the radar where there is none', async () => {
    jest.replaceProperty(Constants.expoConfig.extra, 'hasMapKey', {});
    await findNearby();
    expect(screen.queryByLabelText('Map of the results')).toBeNull();
    expect(screen.getByLabelText(/^Radar of the results/)).toBeOnTheScreen();
  });
});

describe('interstitials', () => {
  const watchedAds = () => ({ ...createLocalAds(), showInterstitial: jest.fn(async () => {}) });

  test('one comes on every fifth search; typing, sorting and cache hits don’t count', async () => {
    const { ads } = await start({ ads: watchedAds() });
    for (const text of ['r', 'ra', 'ram', 'rame', 'ramen', '']) await type('Search places', text);
    await tap('Suggested', 'radio');
    for (const steps of [1, -1, 1, -1, 2, 1]) await nudge(steps);
    expect(ads.showInterstitial).not.toHaveBeenCalled();
    await pullToRefresh();
    expect(ads.showInterstitial).toHaveBeenCalledTimes(1);
    expectText(/^Stand-in ad/);
    for (const steps of [1, 1, 1, 1]) await nudge(steps);
    expect(ads.showInterstitial).toHaveBeenCalledTimes(1);
    await pullToRefresh();
    expect(ads.showInterstitial).toHaveBeenCalledTimes(2);
  });

  test('one that falls due on coming back from a walk waits for the next search', async () => {
    const { ads } = await start({ ads: watchedAds(), stored: { searchesSinceAd: 3 } });
    device.position = placeAt(SEOUL, [300, 0]);
    await resume();
    expect(ads.showInterstitial).not.toHaveBeenCalled();
    await nudge(1);
    expect(ads.showInterstitial).toHaveBeenCalledTimes(1);
  });

  test('none comes over another tab', async () => {
    const places = source();
    places.behave({ delayMs: 3000 });
    const { ads } = await start({ places, ads: watchedAds(), stored: { searchesSinceAd: 4 } });
    await openTab('Impulse');
    await pass(4000);
    await settle();
    expect(ads.showInterstitial).not.toHaveBeenCalled();
  });

  test('none comes for a supporter', async () => {
    const { ads } = await start({
      ads: watchedAds(),
      billing: {
        getPrice: async () => '$1',
        currentEntitlement: async () => SUPPORTER.entitlement,
      },
      stored: { searchesSinceAd: 4, purchase: SUPPORTER },
    });
    expect(rows()[0]).toBe(TOM);
    expect(ads.showInterstitial).not.toHaveBeenCalled();
  });
});
