/** What the answers and the hobbies are both measured in. */
export const TRAITS = [
  'active',
  'outdoors',
  'social',
  'creative',
  'handy',
  'curious',
  'calm',
  'daring',
];

/** @typedef {Record<string, number>} Traits Whole numbers by trait. One left out counts as 0. */
