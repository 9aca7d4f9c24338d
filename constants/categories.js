/** @typedef {'restaurant'|'cafe'|'sight'|'museum'|'park'|'shopping'} Category */

/** @type {Category[]} */
export const CATEGORIES = ['restaurant', 'cafe', 'sight', 'museum', 'park', 'shopping'];
