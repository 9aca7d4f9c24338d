import { CUISINES } from './foods/cuisines.js';
import { DISHES } from './foods/dishes.js';
import { TREATS } from './foods/treats.js';

/**
 * A food or a type of place. Each word list is comma-separated, in any language, and in the form
 * that `foldText` gives; plurals and spellings without the spaces are implied. docs/search.md
 * explains how to choose between the lists.
 *
 * @typedef {object} Term
 * @property {string} id
 * @property {{en: string, ko: string}} label Shown on rows, and works as a keyword.
 * @property {string} [words] Mean this when typed, stated by a source, or found in a name.
 * @property {string} [vague] Mean this when typed or stated, but are too loose for names, except
 *   a Korean or Japanese one with a space on each side.
 * @property {string} [clues] Chains and dishes that show a place has this. Typed, they are plain text.
 * @property {string} [chains] Clues that count only as the whole name, before any branch: "Costa".
 * @property {string} [unless] Phrases that contain one of the words by accident.
 * @property {string[]} [kinds] Whole `kind` or `cuisine` values of a source that mean this.
 * @property {string[]} [within] Every wider term that is true of a place with this one.
 * @property {string[]} [sumOf] A place with all of these has this too.
 * @property {true} [broad] Labels a row only when nothing finer is known.
 */

/** @typedef {Term & { emoji: string, roulette?: true }} Food */

/** @type {Food[]} */
export const FOODS = [...DISHES, ...CUISINES, ...TREATS];
