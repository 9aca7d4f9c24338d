import enApp from './en/app.json';
import enHobby from './en/hobby.json';
import enImpulse from './en/impulse.json';
import enPlaces from './en/places.json';
import enRoulette from './en/roulette.json';
import enSettings from './en/settings.json';
import koApp from './ko/app.json';
import koHobby from './ko/hobby.json';
import koImpulse from './ko/impulse.json';
import koPlaces from './ko/places.json';
import koRoulette from './ko/roulette.json';
import koSettings from './ko/settings.json';

// Hermes has no Intl.PluralRules, so Korean too needs both `_one` and `_other` of a counted string.
export const STRINGS = {
  en: { ...enApp, ...enPlaces, ...enRoulette, ...enHobby, ...enImpulse, ...enSettings },
  ko: { ...koApp, ...koPlaces, ...koRoulette, ...koHobby, ...koImpulse, ...koSettings },
};
