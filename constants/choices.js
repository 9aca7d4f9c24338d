export const LANGUAGES = ['en', 'ko'];
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];
export const UNITS = ['km', 'mi'];
export const MAPS_APPS = ['default', 'google', 'naver'];

export const URGES = [
  'snacks',
  'drinks',
  'delivery',
  'shopping',
  'gaming',
  'social',
  'sleep',
  'smoking',
];
export const INTENSITIES = ['mild', 'medium', 'spicy'];

/** Free uses a day. `course` is the hidden plan. */
export const DAILY_LIMITS = { roulette: 5, impulse: 3, hobby: 2, course: 3 };
