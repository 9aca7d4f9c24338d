import { DAILY_LIMITS } from '../constants/choices.js';

/**
 * @typedef {'roulette'|'impulse'|'hobby'|'course'} Feature
 * @typedef {{ feature: Feature, date: string, used: number, bonus: number }} UsageCounter
 */

// Neither an ad nor a purchase lifts the hidden plan's cap.
const isLiftable = (feature) => feature !== 'course';

/** A counter from any other date, earlier or later, starts again from nothing. */
function counterOn(usage, feature, date) {
  const counter = usage.find((each) => each.feature === feature && each.date === date);
  return counter ?? { feature, date, used: 0, bonus: 0 };
}

function addOne(usage, feature, date, field) {
  const counter = counterOn(usage, feature, date);
  const others = usage.filter((each) => each.feature !== feature);
  return [...others, { ...counter, [field]: counter[field] + 1 }];
}

/**
 * @param {UsageCounter[]} usage
 * @param {Feature} feature
 * @param {string} date
 * @param {boolean} isSupporter
 * @returns {{ used: number, left: number, total: number }} Infinity where there is no limit.
 */
export function allowanceOn(usage, feature, date, isSupporter) {
  const { used, bonus } = counterOn(usage, feature, date);
  const extra = isSupporter ? Infinity : bonus;
  const total = DAILY_LIMITS[feature] + (isLiftable(feature) ? extra : 0);
  return { used, left: Math.max(0, total - used), total };
}

/** Unlimited uses are not counted, so an ad always buys one more use, even after a refund. */
export function withUse(usage, feature, date, isSupporter) {
  return isSupporter && isLiftable(feature) ? usage : addOne(usage, feature, date, 'used');
}

export function withBonus(usage, feature, date) {
  return isLiftable(feature) ? addOne(usage, feature, date, 'bonus') : usage;
}
