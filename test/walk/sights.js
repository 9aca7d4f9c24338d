// Everything that the walk must reach.
import { readdirSync } from 'node:fs';

const EDITOR = ['tabs.Roulette', 'roulette.edit'];
const CHECK = ['tabs.Impulse', 'impulse.checkMe'];

/** Screens by route and modals by their title's key, each with the controls that lead to it. */
export const SIGHTS = {
  ...Object.fromEntries(
    readdirSync(`${__dirname}/../../screens`)
      .filter((file) => file.endsWith('Screen.js'))
      .map((file) => [file.replace('Screen.js', ''), []]),
  ),
  RideItOut: [...CHECK, 'impulse.ride.title'],
  Trouble: [],
  'cities.browse': [],
  'places.picked': [
    'tabs.Places',
    'common.clear',
    'empty.allCategories',
    'places.useMyLocation',
    'places.pick',
  ],
  'plan.title': [],
  'plan.tomorrowTitle': ['common.appName'],
  'limit.roulette.title': ['tabs.Roulette', 'roulette.spin'],
  'limit.impulse.title': CHECK,
  'limit.hobby.title': ['tabs.Hobby', 'hobby.start', 'hobby.retake'],
  'roulette.ask.reset.title': [...EDITOR, 'roulette.reset'],
  'roulette.ask.leave.title': [...EDITOR, 'switch', 'common.back'],
  'roulette.ask.unadded.title': [...EDITOR, 'roulette.editor.newCategory', 'roulette.editor.save'],
  'roulette.rename.title': [...EDITOR, 'button'],
  'roulette.rename.discardTitle': [...EDITOR, 'button', 'roulette.rename.field', 'common.cancel'],
  'settings.coffee.redeem': ['tabs.Settings', 'settings.coffee.redeem'],
  'settings.skips.ask': [...CHECK, 'impulse.verdict.skip', 'tabs.Settings', 'settings.skips.clear'],
};
