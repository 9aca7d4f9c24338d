/** @typedef {import('./rouletteCategories.js').FoodChoice} FoodChoice */

/** How many faces of a reel show at once. The middle one is on the line. */
export const SHOWN = 3;

/** A reel is a loop of two sets of faces: the one in the window, and the one behind it. */
export const LOOP = 2 * SHOWN;

/**
 * From left to right: when each reel stops, with and without motion, and how many faces pass in
 * a spin. That is whole loops and a half, so every spin ends on the set that was hidden.
 */
export const REELS = [
  { stopMs: 1300, stillStopMs: 300, travel: 2.5 * LOOP },
  { stopMs: 1850, stillStopMs: 600, travel: 3.5 * LOOP },
  { stopMs: 2400, stillStopMs: 900, travel: 4.5 * LOOP },
];

/** One set of faces. Each reel gives the winner other neighbours, and none repeats it. */
function setAround(choices, winner, reel) {
  const middle = winner ?? choices[reel % choices.length];
  const others = choices.filter(({ id }) => id !== middle.id);
  const first = choices.findIndex(({ id }) => id === middle.id) + 2 * (reel + 1);
  return [others[first % others.length], middle, others[(first + 1) % others.length]];
}

/**
 * The faces of one reel from top to bottom, with the first set again at the end to close the
 * loop. A spin changes only the set that is out of sight.
 *
 * @param {FoodChoice[]} choices Two or more.
 * @param {number} reel
 * @param {{ turn: number, winner: FoodChoice | null, previous: FoodChoice | null }} spin
 *   `turn` counts the spins. With no winner yet, the reels disagree.
 * @returns {FoodChoice[]}
 */
export function stripOf(choices, reel, { turn, winner, previous }) {
  const sets = [winner, previous].map((middle) => setAround(choices, middle, reel));
  const [first, second] = turn % 2 === 0 ? sets : sets.reverse();
  return [...first, ...second, ...first];
}
