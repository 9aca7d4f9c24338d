import delivery from './delivery.json';
import drinks from './drinks.json';
import gaming from './gaming.json';
import shopping from './shopping.json';
import sleep from './sleep.json';
import smoking from './smoking.json';
import snacks from './snacks.json';
import social from './social.json';

/**
 * @typedef {object} ImpulseMessage
 * @property {string} id
 * @property {string} urge
 * @property {'mild'|'medium'|'spicy'} intensity
 * @property {{ en: string, ko: string }} text
 * @property {{ en: string, ko: string }} alternative
 * @property {'park'|'sight'|'museum'} [placeCategory] Where the alternative means going somewhere.
 */

/** @type {Record<string, ImpulseMessage[]>} */
export const MESSAGES_BY_URGE = {
  snacks,
  drinks,
  delivery,
  shopping,
  gaming,
  social,
  sleep,
  smoking,
};

export const poolOf = (urge, intensity) =>
  MESSAGES_BY_URGE[urge].filter((message) => message.intensity === intensity);
