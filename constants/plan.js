/** The steps of the hidden plan, in order. */
export const STEP_KINDS = ['eat', 'go', 'do'];

/** The place categories that a plan can send someone to. Restaurants are the first step's. */
export const OUTINGS = [
  { id: 'cafe', emoji: '☕' },
  { id: 'sight', emoji: '🏰' },
  { id: 'museum', emoji: '🏛️' },
  { id: 'park', emoji: '🌳' },
  { id: 'shopping', emoji: '🛍️' },
];
