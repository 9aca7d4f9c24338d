export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 10;
export const DEFAULT_RADIUS_KM = 3;

/** The nearest whole radius that the app allows; the default for anything that is not a number. */
export function clampRadius(radiusKm) {
  if (typeof radiusKm !== 'number' || Number.isNaN(radiusKm)) return DEFAULT_RADIUS_KM;
  return Math.min(MAX_RADIUS_KM, Math.max(MIN_RADIUS_KM, Math.round(radiusKm)));
}
