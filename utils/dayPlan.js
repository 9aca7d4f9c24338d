import { DAILY_LIMITS } from '../constants/choices.js';
import { STEP_KINDS } from '../constants/plan.js';
import { pickOne } from './random.js';

/**
 * @typedef {'eat'|'go'|'do'} StepKind
 * @typedef {{ id: string, label: string, emoji: string }} Choice
 * @typedef {Choice & { kind: StepKind }} PlanStep
 * @typedef {{ date: string, index: number, steps: Omit<PlanStep, 'emoji'>[] }} CoursePlan
 */

/** The plans that come before the next one of that day. The rest are forgotten. */
const earlierOn = (plans, date) =>
  plans.filter((plan) => plan.date === date).slice(1 - DAILY_LIMITS.course);

/** Any choice not yet offered. Once all have been, any but the latest. */
function pickFresh(choices, offeredIds, random) {
  const fresh = choices.filter(({ id }) => !offeredIds.includes(id));
  const pool = fresh.length > 0 ? fresh : choices.filter(({ id }) => id !== offeredIds.at(-1));
  return pickOne(pool, random);
}

/**
 * Draws a plan that differs from the day's others. It goes by id, since labels change with the
 * language.
 * @param {Record<StepKind, Choice[]>} choices At least two of each kind.
 * @param {CoursePlan[]} plans
 * @param {string} date
 * @param {import('./random.js').Random} random
 * @returns {PlanStep[]}
 */
export function drawSteps(choices, plans, date, random) {
  const offered = earlierOn(plans, date).flatMap((plan) => plan.steps);
  return STEP_KINDS.map((kind) => {
    const offeredIds = offered.filter((step) => step.kind === kind).map(({ id }) => id);
    return { kind, ...pickFresh(choices[kind], offeredIds, random) };
  });
}

/** @returns {CoursePlan[]} That day's plans, ending with one of the given steps. */
export function withPlan(plans, date, steps) {
  const earlier = earlierOn(plans, date);
  const kept = steps.map(({ kind, id, label }) => ({ kind, id, label }));
  return [...earlier, { date, index: earlier.length + 1, steps: kept }];
}
