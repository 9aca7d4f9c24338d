import { URGES } from '../constants/choices.js';

/**
 * One urge's skips: how many in all, and how many on each of the latest days that had any.
 * @typedef {{ urge: string, total: number, days: { date: string, count: number }[] }} UrgeSkips
 */

const WEEK_LENGTH = 7;
const DAY_MS = 86_400_000;
// More than a week, since a change of time zone or clock can bring an earlier day back into view.
export const KEPT_DAYS = 2 * WEEK_LENGTH;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const countOn = ({ days }, date) => days.find((day) => day.date === date)?.count ?? 0;
const skipsOf = (log, urge) =>
  log.find((skips) => skips.urge === urge) ?? { urge, total: 0, days: [] };

/** Counted in UTC, where every day is 24 hours long. */
function weekEndingOn(today) {
  return Array.from({ length: WEEK_LENGTH }, (_, index) => {
    const day = new Date(Date.parse(today) - (WEEK_LENGTH - 1 - index) * DAY_MS);
    return { date: day.toISOString().slice(0, today.length), weekday: day.getUTCDay() };
  });
}

/**
 * @param {UrgeSkips[]} log
 * @param {string} urge
 * @param {string} date YYYY-MM-DD.
 * @returns {UrgeSkips[]}
 */
export function withSkip(log, urge, date) {
  const skips = skipsOf(log, urge);
  const otherDays = skips.days.filter((day) => day.date !== date);
  const days = [...otherDays, { date, count: countOn(skips, date) + 1 }].slice(-KEPT_DAYS);
  return [...log.filter((other) => other !== skips), { urge, total: skips.total + 1, days }];
}

/**
 * The week is today and the six days before it, so it never drops to nothing on a Monday.
 * @param {UrgeSkips[]} log
 * @param {string} today YYYY-MM-DD.
 * @returns {{
 *   total: number,
 *   thisWeek: number,
 *   urges: { urge: string, total: number, thisWeek: number }[],
 *   days: { date: string, weekday: number, count: number, urges: { urge: string, count: number }[] }[],
 * }} Urges run from the most skipped, and days from the oldest. Weekday 0 is Sunday.
 */
export function summariseSkips(log, today) {
  const week = weekEndingOn(today);
  const skipped = URGES.map((urge) => skipsOf(log, urge)).filter(({ total }) => total > 0);

  const urges = skipped
    .map((skips) => ({
      urge: skips.urge,
      total: skips.total,
      thisWeek: sum(week.map(({ date }) => countOn(skips, date))),
    }))
    .sort((a, b) => b.total - a.total);

  const days = week.map((day) => {
    const parts = skipped
      .map((skips) => ({ urge: skips.urge, count: countOn(skips, day.date) }))
      .filter(({ count }) => count > 0);
    return { ...day, count: sum(parts.map(({ count }) => count)), urges: parts };
  });

  return {
    total: sum(urges.map(({ total }) => total)),
    thisWeek: sum(days.map(({ count }) => count)),
    urges,
    days,
  };
}
