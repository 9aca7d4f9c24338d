import { HOBBIES } from '../constants/hobby/hobbies.js';
import { QUESTIONS } from '../constants/hobby/questions.js';
import { TRAITS } from '../constants/hobby/traits.js';

/**
 * @typedef {import('../constants/hobby/traits.js').Traits} Traits
 * @typedef {{ hobbyId: string, matchPct: number }} HobbyMatch
 */

export const MATCHES_SHOWN = 3;

const dot = (a, b) => TRAITS.reduce((sum, trait) => sum + (a[trait] ?? 0) * (b[trait] ?? 0), 0);
const cosine = (a, b) => dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));

/** @returns {Traits} The sum of the chosen options' weights. */
function profileOf(answers, questions) {
  const profile = Object.fromEntries(TRAITS.map((trait) => [trait, 0]));
  questions.forEach(({ options }, index) => {
    const { weights } = options.find(({ id }) => id === answers[index]);
    for (const [trait, weight] of Object.entries(weights)) profile[trait] += weight;
  });
  return profile;
}

/**
 * The hobbies most like the answers, best first. They are ranked before rounding.
 * @param {number[]} answers The id of the option chosen for each question.
 * @returns {HobbyMatch[]}
 */
export function topMatches(answers, questions = QUESTIONS, hobbies = HOBBIES) {
  const profile = profileOf(answers, questions);
  return hobbies
    .map(({ id, traits }) => ({ id, likeness: cosine(profile, traits) }))
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, MATCHES_SHOWN)
    .map(({ id, likeness }) => ({ hobbyId: id, matchPct: Math.round(likeness * 100) }));
}

/**
 * Stored matches with their hobbies, leaving out any that the app no longer has.
 * @param {HobbyMatch[]} matches
 * @returns {{ hobby: import('../constants/hobby/hobbies.js').Hobby, matchPct: number }[]}
 */
export function withHobbies(matches) {
  return matches
    .map(({ hobbyId, matchPct }) => ({ hobby: HOBBIES.find(({ id }) => id === hobbyId), matchPct }))
    .filter(({ hobby }) => hobby);
}
