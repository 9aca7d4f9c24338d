// The phone and the services around the app, each of which can be slow or fail, and the walk's own
// tally of what the app ought to remember.
import * as Location from 'expo-location';
import { createLocalBilling } from '../../services/billing';
import { RETRY_MS } from '../../services/storage/store';
import { wait } from '../../utils/timing';
import { launch } from '../app';
import { createDisk, device } from '../device';
import { createMemorySource } from '../memorySource';
import { BROWSER_FIX, BUSAN, crowd, NAMED_PLACES, OPEN_SEA, PARIS } from '../places';

const SLOW_MS = 2500;
const PATIENCE_MS = 10_000;
const nudged = ({ lat, lng }, by) => ({ lat: lat + by, lng: lng + by });

export const PLACES = [...NAMED_PLACES, ...crowd(24)];
export const FIXES = [
  BROWSER_FIX,
  nudged(BROWSER_FIX, 0.00021),
  nudged(BROWSER_FIX, 0.00217),
  ...[BUSAN, PARIS, OPEN_SEA].map((point) => nudged(point, 0.0003123)),
];
const named = (en, ko) => ({ en, ko });
export const CITIES = [
  { id: 'busan', name: named('Busan', '부산'), country: named('Korea', '한국'), ...BUSAN },
  { id: 'paris', name: named('Paris', '파리'), country: named('France', '프랑스'), ...PARIS },
];
const SOURCES = [{ id: 'fixture', title: 'Made-up places', rows: PLACES.length }];

/** Keyed by the stored record that each part stands for, so that both can be lost together. */
export const blankTally = () => ({
  usage: {},
  purchase: false,
  searchesSinceAd: 0,
  impulseHistory: {},
  skips: 0,
});

export function createWorld() {
  const source = createMemorySource(PLACES, { cities: CITIES, sources: SOURCES });
  const world = {
    /** By service: 'slow', 'failing', or 'declining' for an ad cut short or a pending purchase. */
    moods: {},
    disk: createDisk(),
    storeLedger: createDisk(),
    tally: blankTally(),
    /** The parts of the tally that wait on the disk while the app carries on without them. */
    shelved: {},
    /** What the services were asked in this step. */
    calls: [],
    launches: 0,
    searchesUnderWay: 0,
  };
  world.disk.failsToWrite = () => {
    if (world.moods.disk) world.retryAt = performance.now() + RETRY_MS;
    return Boolean(world.moods.disk);
  };
  world.disk.failsToRead = (key) => key === `picker/${world.unreadable}`;

  const moody =
    (service, answer) =>
    async (...args) => {
      const { launches, moods } = world;
      const mood = moods[service];
      if (mood === 'slow') await wait(SLOW_MS);
      // An answer cannot reach an app that has quit.
      if (launches !== world.launches) await new Promise(() => {});
      if (mood === 'failing') throw new Error(`The ${service} service is down`);
      return answer(mood === 'declining', ...args);
    };

  const searching = (method) => (query) => {
    world.searchesUnderWay += 1;
    world.calls.push({ method });
    return moody('places', () => source[method](query))().finally(() => {
      world.searchesUnderWay -= 1;
      world.answeredAt = performance.now();
    });
  };
  // A search counts once its answer is read, which is later if another had overtaken it.
  function counted(area) {
    const from = area.from.bind(area);
    area.from = (...args) => {
      area.from = from;
      world.tally.searchesSinceAd += 1;
      return from(...args);
    };
    return area;
  }
  const places = {
    ...source,
    area: (query) => searching('area')(query).then(counted),
    explainEmpty: searching('explainEmpty'),
  };

  const advert = (method, answer) => () => {
    const { tally, view } = world;
    world.calls.push({ method, isSupporter: tally.purchase, searches: tally.searchesSinceAd });
    if (method === 'interstitial') tally.searchesSinceAd = 0;
    return moody('ads', answer)(view?.top.name.split('.')[1]);
  };
  const ads = {
    showInterstitial: advert('interstitial', () => {}),
    showRewarded: advert('rewarded', (isCutShort, feature) => {
      if (!isCutShort) world.counter(feature).bonus += 1;
      return { rewarded: !isCutShort };
    }),
  };

  function createBilling() {
    const store = createLocalBilling(world.storeLedger);
    const owning = (ask, isFinal) =>
      moody('billing', async () => {
        const entitlement = await ask();
        if (entitlement || isFinal) world.tally.purchase = Boolean(entitlement);
        return entitlement;
      });
    return {
      redemption: store.redemption,
      getPrice: moody('billing', store.getPrice),
      buy: moody('billing', (isPending) => (isPending ? 'pending' : store.buy())),
      currentEntitlement: owning(store.currentEntitlement, true),
      restore: owning(store.restore),
      // The sheet opens at once. It is the outcome that may be late.
      redeemOffer: () => store.redeemOffer().then((outcome) => owning(() => outcome)()),
    };
  }

  const locate = moody('location', (isSilent) => {
    if (isSilent) return new Promise(() => {});
    world.fix = device.position;
    return { coords: { latitude: world.fix.lat, longitude: world.fix.lng, accuracy: 10 } };
  });
  Location.getCurrentPositionAsync.mockImplementation(() => {
    if (world.moods.location) world.locatingUntil = performance.now() + PATIENCE_MS;
    return locate();
  });
  device.position = FIXES[0];

  world.counter = (feature, when = new Date()) =>
    (world.tally.usage[`${feature} ${when.toDateString()}`] ??= { used: 0, bonus: 0 });

  world.shelveUnreadable = () => {
    const { tally, unreadable } = world;
    world.shelved = { [unreadable]: tally[unreadable] };
    tally[unreadable] = blankTally()[unreadable];
  };

  /** Starts the app, or quits it without warning and starts it again. */
  world.start = async (whileClosed = () => {}) => {
    Object.assign(world.tally, world.shelved);
    Object.assign(world, { shelved: {}, unreadable: null, searchesUnderWay: 0 });
    world.launches += 1;
    // A damaged record that cannot be set aside stays unread, which the tally does not follow.
    delete world.moods.disk;
    await whileClosed();
    const services = { disk: world.disk, places, ads, billing: createBilling() };
    world.app = await (world.app?.relaunch ?? launch)(services);
  };

  return world;
}
