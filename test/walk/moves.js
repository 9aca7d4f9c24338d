// What the user, the phone and the calendar can do next. A move is `{ name, weight, run }`.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, RefreshControl } from 'react-native';
import { createLocalBilling, OFFER_CODE } from '../../services/billing';
import { RECORDS } from '../../services/storage/schema';
import { pickOne } from '../../utils/random';
import { pass, resume, setConnected } from '../app';
import { device } from '../device';
import { shows } from './view';
import { blankTally, FIXES } from './world';

const MINUTE_MS = 60_000;
const TEXTS = [
  ...['', ' ', 'ramen', 'RAMEN ', '라멘', 'ㄹ', 'Tacos', 'tacos', 'Spot 1', 'bu', '🍜', '\u200b'],
  ...[
    '(.*[\\',
    '{{name}} $t(tabs.Hobby) $&',
    '100% "a&b"\n',
    '__proto__',
    'ß'.repeat(40),
    '\ud83c',
  ],
];
const MOODS = {
  places: ['slow', 'failing'],
  ads: ['slow', 'failing', 'declining'],
  billing: ['slow', 'failing', 'declining'],
  location: ['slow', 'failing', 'declining'],
  disk: ['failing'],
};

// By key or by role; anything else weighs 1. They lead the walk through quizzes and up to limits.
const WEIGHTS = {
  'roulette.spin': 8,
  'impulse.checkMe': 6,
  'impulse.check.another': 5,
  'hobby.start': 1.5,
  'hobby.retake': 1.5,
  'roulette.edit': 2,
  'roulette.findNearby': 3,
  'limit.watchAd': 3,
  'purchase.buy': 0.4,
  'common.back': 0.5,
  'hobby.leave': 0.3,
  'tabs.Places': 1.5,
  'places.search': 2,
  'places.pick': 2,
  'places.radius': 3,
  radio: 25,
  switch: 3,
  button: 2,
};

function use(world, { node, role, key, label }, pick) {
  if (role === 'field') {
    const text = pick(key === 'settings.offer.code' ? [OFFER_CODE, pick(TEXTS)] : TEXTS);
    const isSubmitted = pick([true, false]);
    return {
      name: `type ${JSON.stringify(text)} in "${label}"${isSubmitted ? ' and submit' : ''}`,
      run() {
        fireEvent.changeText(node, text);
        if (isSubmitted) fireEvent(node, 'submitEditing');
      },
    };
  }
  if (role === 'adjustable') {
    const [actionName, times] = [pick(['increment', 'decrement']), pick([1, 2, 5])];
    const nudge = () => fireEvent(node, 'accessibilityAction', { nativeEvent: { actionName } });
    return { name: `${actionName} "${label}" ×${times}`, run: () => repeat(times, nudge) };
  }
  if (role === 'checkbox' && pick([true, false, false, false])) {
    return { name: `hold "${label}"`, run: () => fireEvent(node, 'longPress') };
  }
  // Repeated taps land before the screen is drawn again, as they can on a busy phone.
  const taps = pick(key === 'common.appName' ? [1, 4, 6, 7, 7, 9] : [1, 1, 1, 2]);
  return {
    name: `tap "${label}" ×${taps}`,
    key,
    taps,
    run() {
      if (key === 'trouble.carryOn') world.shelveUnreadable();
      act(() => repeat(taps, () => fireEvent.press(node)));
    },
  };
}

function repeat(times, action) {
  for (let time = 0; time < times; time += 1) action();
}

/** Controls without a fixed name, such as rows, share one weight among those of their role. */
function controlMoves(world, leads, pick) {
  const controls = world.view.top.controls.filter(({ disabled }) => !disabled);
  const kindOf = ({ key, role }) => key ?? role;
  return controls.map((control) => {
    const kind = kindOf(control);
    const weight = (WEIGHTS[kind] ?? 1) * (leads.includes(kind) ? 4 : 1);
    const peers = controls.filter((other) => kindOf(other) === kind).length;
    return { weight: weight / peers, ...use(world, control, pick) };
  });
}

function phoneMoves(world, pick) {
  const { top } = world.view;
  const service = pick(Object.keys(MOODS));
  const mood = pick(MOODS[service]);
  const fix = pick([FIXES[0], pick(FIXES)]);
  const ms = pick([600, 1600, 4000, 10_000, MINUTE_MS]);
  const away = (changes) => () => resume(Object.assign(device, changes));
  const change = pick([
    { permission: 'denied', canAskAgain: pick([true, false]), answer: pick(['granted', 'denied']) },
    { permission: 'undetermined' },
    { hasLocationServices: false },
    { schemes: pick([[], ['nmap', 'comgooglemaps', 'google.navigation']]) },
  ]);
  const skip = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  const minutesLeft = () => 24 * 60 - 1 - new Date().getHours() * 60 - new Date().getMinutes();
  function pull() {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  }
  const back = () =>
    top.node
      ? fireEvent(top.node, 'requestClose')
      : act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  const spared = pick([1, 2, 3]);
  const switchedOn = top.controls.filter(({ role, checked }) => role === 'switch' && checked);
  function switchOff() {
    act(() => switchedOn.slice(spared).forEach(({ node }) => fireEvent.press(node)));
  }
  function mend() {
    world.moods = {};
    return away({ permission: 'granted', hasLocationServices: true })();
  }
  return [
    [`wait ${ms} ms`, 1.5, async () => pass(ms)],
    ['wait for the reels', shows(top, 'roulette.spinning') ? 12 : 0, async () => pass(4000)],
    [`switch off all but ${spared}`, switchedOn.length > spared ? 1.5 : 0, switchOff],
    ['press the back button', 0.4, back],
    ['pull to refresh', top.name === 'Places' ? 1 : 0, pull],
    [`make ${service} ${mood}`, 0.5, () => (world.moods[service] = mood)],
    ['mend every service', 0.25, mend],
    [`go ${device.isConnected ? 'off' : 'on'}line`, 0.1, () => setConnected(!device.isConnected)],
    [`come back at ${fix.lat}, ${fix.lng}`, 0.2, away({ position: fix })],
    [`come back with ${JSON.stringify(change)}`, 0.1, away(change)],
    ['come back 11 minutes later', 0.05, () => resume(skip(11))],
    ['come back tomorrow', 0.015, () => resume(skip(24 * 60))],
    ['stay up until 23:59', 0.035, () => skip(minutesLeft())],
  ];
}

function launchMoves(world, pick) {
  // Quitting before a failed write has been tried again loses it, in any app.
  if (performance.now() <= world.retryAt) return [];
  const record = pick([pick(Object.keys(RECORDS)), pick(Object.keys(world.tally))]);
  const languageCode = pick(['en', 'ko', 'fr']);
  const restart = (whileClosed) => () => world.start(whileClosed);
  function refund() {
    world.storeLedger.items.clear();
    delete world.moods.billing;
    world.tally.purchase = false;
  }
  function damage() {
    world.disk.items.set(`picker/${record}`, DAMAGE);
    world.tally[record] = blankTally()[record];
  }
  function reinstall() {
    world.disk.items.clear();
    world.tally = blankTally();
  }
  return [
    ['relaunch', 0.12, restart()],
    ['relaunch after a refund', world.tally.purchase ? 0.4 : 0, restart(refund)],
    ['relaunch after the store settles', 0.01, restart(createLocalBilling(world.storeLedger).buy)],
    [`relaunch with ${record} unreadable`, 0.04, restart(() => (world.unreadable = record))],
    [`relaunch with ${record} damaged`, 0.02, restart(damage)],
    [`relaunch in ${languageCode}`, 0.02, restart(() => (device.languageCode = languageCode))],
    ['reinstall', 0.005, restart(reinstall)],
  ];
}

export const DAMAGE = '{"version":1,"da';

/** @param {string[]} leads The keys or roles of controls to favour. */
export function nextMove(world, leads, random) {
  const pick = (items) => pickOne(items, random);
  const events = [...phoneMoves(world, pick), ...launchMoves(world, pick)];
  const moves = [
    ...controlMoves(world, leads, pick),
    ...events.map(([name, weight, run]) => ({ name, weight, run })),
  ];
  let rest = random() * moves.reduce((sum, { weight }) => sum + weight, 0);
  return moves.find(({ weight }) => (rest -= weight) < 0);
}
