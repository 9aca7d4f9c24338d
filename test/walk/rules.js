// The rules of limits, ads, impulse checks and storage. The numbers are restated here on purpose.
import assert from 'node:assert/strict';
import { MESSAGES_BY_URGE } from '../../constants/impulse';
import { RECORDS } from '../../services/storage/schema';
import { choiceOf } from '../../utils/rouletteCategories';
import { DAMAGE } from './moves';
import { checkedIn, controlNamed, shows } from './view';

const LIMITS = { roulette: 5, impulse: 3, hobby: 2, course: 3 };
const COUNTED_ON = {
  Roulette: 'roulette',
  Impulse: 'impulse',
  Hobby: 'hobby',
  HobbyResult: 'hobby',
  'plan.title': 'course',
};
const GATES = {
  'roulette.spin': ['roulette', (page) => shows(page, 'roulette.spinning')],
  'impulse.checkMe': ['impulse', (page) => page.name === 'ImpulseCheck'],
  'hobby.start': ['hobby', (page) => page.name === 'HobbyQuiz'],
  'hobby.retake': ['hobby', (page) => page.name === 'HobbyQuiz'],
};
const MESSAGES = Object.values(MESSAGES_BY_URGE).flat();

function allowance(world, feature, when) {
  if (world.tally.purchase && feature !== 'course') return { left: Infinity };
  const { used, bonus } = world.counter(feature, when);
  return { left: LIMITS[feature] + bonus - used, total: LIMITS[feature] + bonus };
}

/** Taken just before a move, since time and slow answers can change all of it during one. */
export const snapshot = (world) => ({
  ...world.view,
  at: new Date(),
  store: world.app.store,
  wasUnreadable: world.unreadable,
  left: Object.fromEntries(Object.keys(LIMITS).map((each) => [each, allowance(world, each).left])),
});

function nothingCrashed({ view }) {
  assert(!shows(view.page, 'trouble.crashTitle'), 'The error boundary caught a crash');
  assert(view.modals.length <= 1, 'Two modals are open, which iOS cannot show');
  assert(!view.top.isStray, 'A modal belongs to a hidden screen');
  const garbled = view.top.texts.find((text) => /undefined|NaN|Infinity|\[object/.test(text));
  assert.equal(garbled, undefined);
}

function limitsHold(world, move, before) {
  const { page, top } = world.view;
  const spend = (feature, when) => {
    if (before.left[feature] < Infinity) world.counter(feature, when).used += 1;
  };
  const [feature, hasStarted] = GATES[move.key] ?? [];
  const lacksUrge = feature === 'impulse' && checkedIn(before.page, 'impulse.urge.').length === 0;
  if (feature && !lacksUrge) {
    const left = before.left[feature];
    assert.equal(hasStarted(page), left > 0, `The wrong answer to ${feature} with ${left} left`);
    if (left > 0 && feature !== 'hobby') spend(feature, before.at);
    if (left === 0 && allowance(world, feature).left === 0) {
      assert.equal(top.name, `limit.${feature}.title`);
    }
  }
  if (before.page.name === 'HobbyQuiz' && page.name === 'HobbyResult') {
    spend('hobby', new Date(world.app.store.get('hobbyResult').takenAt));
  }
  if (top.name.startsWith('limit.')) {
    assert.equal(allowance(world, top.name.split('.')[1]).left, 0, 'A limit sheet with uses left');
  }
}

function planTakesSevenTaps(world, move, before) {
  const { page, top } = world.view;
  if (page.id !== before.page.id || before.top.name.startsWith('plan.')) world.streak = null;
  if (move.key !== 'common.appName') return;
  const count = move.taps + (before.at - world.streak?.at <= 1500 ? world.streak.count : 0);
  world.streak = { count, at: before.at };
  const revealed = before.left.course > 0 ? 'plan.title' : 'plan.tomorrowTitle';
  assert.equal(top.name, count >= 7 ? revealed : page.name);
  if (top.name === 'plan.title') world.counter('course', before.at).used += 1;
}

function countersMatch(world) {
  for (const layer of [world.view.page, ...world.view.modals]) {
    if (!COUNTED_ON[layer.name]) continue;
    const { left, total } = allowance(world, COUNTED_ON[layer.name]);
    const pattern = new RegExp(`^${world.t('limit.left', { left: '.+', total: '.+' })}$`);
    const shown = layer.texts.filter((text) => pattern.test(text));
    assert.deepEqual(
      shown,
      total ? [world.t('limit.left', { left, total })] : [],
      `${layer.name} shows "${shown}" with ${left} left`,
    );
  }
}

function adsAreRare({ calls, view }, move, before) {
  for (const { method, isSupporter, searches } of calls) {
    assert(!isSupporter, 'A supporter was shown an ad');
    if (method !== 'interstitial') continue;
    assert(searches >= 5, `An interstitial came after ${searches} searches`);
    assert([view.page.name, before.page.name].includes('Places'), 'An interstitial on another tab');
  }
  const rewarded = calls.filter(({ method }) => method === 'rewarded');
  assert.equal(rewarded.length, move.key === 'limit.watchAd' ? 1 : 0, 'One ad for one request');
}

function messagesVary({ view: { page }, tally, language, t }, move, before) {
  if (move.key === 'impulse.verdict.skip') tally.skips += 1;
  if (move.key === 'settings.skips.confirm') tally.skips = 0;
  if (page.name === 'Impulse') {
    const inAll = t('impulse.skips.during', {
      period: t('impulse.skips.inAll'),
      count: tally.skips,
    });
    const expected = tally.skips > 0 ? inAll : t('impulse.skips.none');
    assert(page.texts.includes(expected), `The skips do not read "${expected}"`);
  }

  const isAnother = move.key === 'impulse.check.another';
  if (page.name !== 'ImpulseCheck' || !(isAnother || move.key === 'impulse.checkMe')) return;
  const messageOn = ({ texts }) => MESSAGES.find(({ text }) => texts.includes(text[language]));
  const { id, urge, intensity, alternative } = messageOn(page);
  const asked = messageOn(before.page) ?? {
    urge: checkedIn(before.page, 'impulse.urge.')[0],
    intensity: checkedIn(before.page, 'impulse.intensity.')[0],
  };
  assert.deepEqual([urge, intensity], [asked.urge, asked.intensity]);
  assert(page.texts.includes(alternative[language]), 'The alternative is missing');
  const history = (tally.impulseHistory[urge] ??= []);
  if (isAnother && move.taps === 2) history.push('drawn over at once');
  assert(!history.slice(-5).includes(id), `${id} came again within five messages`);
  history.push(id);
}

function foodsCanBeSpun({ view: { page }, app, language }, move) {
  const foods = app.store.get('rouletteCategories');
  const labelsOf = (list) => list.map((food) => choiceOf(food, language).label);
  const enabled = labelsOf(foods.filter((food) => food.enabled));
  assert(enabled.length >= 2, 'Fewer than two foods are enabled');
  if (move.key === 'roulette.spin' && shows(page, 'roulette.spinning')) {
    assert(enabled.includes(...labelsOf([app.store.get('lastSpin')])), 'A disabled food won');
  }
  if (page.name !== 'EditCategories') return;
  const switches = page.controls.filter(({ role }) => role === 'switch');
  const labels = new Set(switches.map(({ label }) => label.toLowerCase()));
  assert.equal(labels.size, switches.length, 'Two foods share a label');
  const isShort = switches.filter(({ checked }) => checked).length < 2;
  assert.equal(
    Boolean(controlNamed(page, 'roulette.editor.save').disabled),
    isShort,
    'Save must be disabled just when fewer than two foods are on',
  );
}

function nothingIsLost({ app, disk }, move, before) {
  for (const [key, text] of disk.items) {
    assert(!key.includes('set-aside') || text === DAMAGE, `The app could not read its own ${key}`);
  }
  if (move.name !== 'relaunch') return;
  // A launch searches, and asks the store, straight away.
  const changing = ['lastSearch', 'searchesSinceAd', 'purchase', before.wasUnreadable];
  const plain = (store, name) => JSON.parse(JSON.stringify(store.get(name)));
  for (const name of Object.keys(RECORDS).filter((each) => !changing.includes(each))) {
    expect({ [name]: plain(app.store, name) }).toEqual({ [name]: plain(before.store, name) });
  }
}

/** In order: those that add to the tally come before those that compare the screen with it. */
export const RULES = [
  nothingCrashed,
  nothingIsLost,
  limitsHold,
  planTakesSevenTaps,
  countersMatch,
  adsAreRare,
  messagesVary,
  foodsCanBeSpun,
];
