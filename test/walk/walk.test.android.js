// A seeded random walk through the real screens, with every rule checked after every step. It runs
// as Android alone, which has the back button. WALK_SEED=7 takes another path, and WALK_TRACE=1
// gives errors their stack traces, which makes React far slower.
import { format } from 'node:util';
import { translators } from '../../services/i18n';
import { pickOne, seededRandom } from '../../utils/random';
import { pass, settle } from '../app';
import { device } from '../device';
import { nextMove } from './moves';
import { PLACE_RULES } from './placeRules';
import { RULES, snapshot } from './rules';
import { SIGHTS } from './sights';
import { readView } from './view';
import { createWorld } from './world';

// Icons and animation frames bear on no rule, and would take a third of the time.
jest.mock('../../node_modules/lucide-react-native/dist/cjs/createLucideIcon', () => () => 'Icon');
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  withTiming: (value) => value,
  withSequence: (...values) => values.at(-1),
}));

const SEED = Number(process.env.WALK_SEED ?? 1);
const STEPS = 2000;
// Any change to a screen changes the path, so a walk that has missed something may go on a while.
const MOST_STEPS = 5000;
const PAUSES_MS = [0, 400, 400, 400];

function look(world) {
  const { language: chosen } = world.app.store.get('settings');
  const language = [chosen, device.languageCode, 'en'].find((each) => each in translators);
  Object.assign(world, { view: readView(), language, t: translators[language].t });
}

/** Done at each step, so that a library's own draws cannot shift the rest of the path. */
const reseed = (random) =>
  jest.spyOn(Math, 'random').mockImplementation(seededRandom(random() * 2 ** 32));

afterEach(() => jest.restoreAllMocks());

test(`${STEPS} random steps break no rule and log no error (seed ${SEED})`, async () => {
  const random = seededRandom(SEED);
  if (!process.env.WALK_TRACE) jest.replaceProperty(Error, 'stackTraceLimit', 0);
  const logged = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => logged.push(format(...args)));
  }
  const unreached = new Set(Object.keys(SIGHTS));
  const steps = [];
  const world = createWorld();
  try {
    reseed(random);
    await world.start();
    look(world);
    while (steps.length < (unreached.size > 0 ? MOST_STEPS : STEPS)) {
      const goal = [...unreached][Math.floor(steps.length / 50) % unreached.size];
      const move = nextMove(world, SIGHTS[goal] ?? [], random);
      const before = snapshot(world);
      const clock = before.at.toString().slice(4, 24);
      steps.push(`${steps.length + 1}. ${clock} ${before.top.name}: ${move.name}`);
      world.calls = [];
      jest.clearAllMocks();
      reseed(random);
      // Even `await undefined` would let the app's promises settle outside `act`.
      const running = move.run();
      if (running instanceof Promise) await running;
      await pass(pickOne(PAUSES_MS, random));
      await settle();
      look(world);
      expect(logged).toEqual([]);
      for (const rule of [...RULES, ...PLACE_RULES]) rule(world, move, before);
      unreached.delete(world.view.top.name);
    }
  } catch (error) {
    const trail = [`WALK_SEED=${SEED}`, ...steps.slice(-25), JSON.stringify(world.moods)];
    throw new Error(trail.join('\n'), { cause: error });
  }
  expect([...unreached]).toEqual([]);
}, 900_000);
