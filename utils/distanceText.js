const MILES_PER_KM = 0.621371;
const WALKING_M_PER_MINUTE = 80;
const LONGEST_WALK_MINUTES = 20;

const inUnit = (km, unit) => (unit === 'mi' ? km * MILES_PER_KM : km);

/**
 * "<0.1 km", "9.9 km", "10 km" or "6.2 mi". Korean writes the units the same way.
 * @param {number} metres
 * @param {'km'|'mi'} unit
 */
export function formatDistance(metres, unit) {
  const tenths = Math.round(inUnit(metres / 1000, unit) * 10);
  if (tenths === 0) return `<0.1 ${unit}`;
  return `${(tenths / 10).toFixed(tenths < 100 ? 1 : 0)} ${unit}`;
}

/** A round distance, such as the radius: "3 km" rather than "3.0 km". */
export const formatRadius = (km, unit) => formatDistance(km * 1000, unit).replace('.0 ', ' ');

/** Minutes on foot in a straight line, or null for a place too far to call a walk. */
export function walkingMinutes(metres) {
  const minutes = Math.max(1, Math.round(metres / WALKING_M_PER_MINUTE));
  return minutes <= LONGEST_WALK_MINUTES ? minutes : null;
}
