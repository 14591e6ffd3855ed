import { findInteractions } from '../catalog/index.js';
import { getSystemicIngredients } from '../curve/doses.js';
import { expandPlan } from '../plans/index.js';
import { DAY_MS, getTimeOfDayMs, getZoneOffsetMs, HOUR_MS } from '../time/index.js';
import { getEvenIntervalMs } from '../verdict/schedule.js';

const COMPARISON_RANGE_MS = 28 * DAY_MS;

/** Two doses of one plan keep at least this share of an even interval between them. */
const EVEN_INTERVAL_FRACTION = 2 / 3;

/** Returns the time from one slot forward to the next instance of another, across midnight. */
function getForwardGapMs(from, to, timesMs) {
  const differenceMs =
    timesMs[to.index] - to.zoneOffsetMs - (timesMs[from.index] - from.zoneOffsetMs);
  return ((differenceMs % DAY_MS) + DAY_MS) % DAY_MS;
}

/** True if the times of day in `timesMs` (by slot index) keep both gaps of a constraint. */
export function isSatisfied({ first, second, minGapMs, reverseMinGapMs }, timesMs) {
  return (
    getForwardGapMs(first, second, timesMs) >= minGapMs &&
    getForwardGapMs(second, first, timesMs) >= reverseMinGapMs
  );
}

/** Returns a copy of `timesMs` in which `slot` is at `timeMs`. */
export function moveSlot(timesMs, slot, timeMs) {
  const movedTimesMs = [...timesMs];
  movedTimesMs[slot.index] = timeMs;
  return movedTimesMs;
}

function getPairs(items) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

function getPlanIngredients(catalog, plan) {
  return getSystemicIngredients(catalog, catalog.getDrug(plan.drugId));
}

/** New times must not suggest that a major interaction or a washout of days has been dealt with. */
function isResolvedByTiming({ severity, spacingOnly, minGapH, reverseMinGapH = minGapH }) {
  const totalGapMs = (minGapH + reverseMinGapH) * HOUR_MS;
  return totalGapMs > 0 && totalGapMs <= DAY_MS && (spacingOnly || severity !== 'major');
}

function findSpacingRules(catalog, [firstPlan, secondPlan]) {
  return getPlanIngredients(catalog, firstPlan)
    .flatMap((first) =>
      getPlanIngredients(catalog, secondPlan).map((second) => [first.id, second.id]),
    )
    .flatMap((ingredientIds) => findInteractions({ catalog, ingredientIds }))
    .filter(isResolvedByTiming);
}

function haveDosesOnSameDay(planPair, now) {
  const [firstDoses, secondDoses] = planPair.map((plan) =>
    expandPlan({ plan, startAt: now, endAt: now + COMPARISON_RANGE_MS }),
  );
  return firstDoses.some((first) =>
    secondDoses.some(({ at }) => Math.abs(at - first.at) <= DAY_MS / 2),
  );
}

function getInteractionConstraints({ catalog, plans, now }, slots) {
  return getPairs(plans).flatMap((planPair) => {
    const rules = findSpacingRules(catalog, planPair);
    if (rules.length === 0 || !haveDosesOnSameDay(planPair, now)) return [];
    return getPairs(slots)
      .filter(([first, second]) => first.plan === planPair[0] && second.plan === planPair[1])
      .flatMap(([first, second]) =>
        rules.map((interaction) => {
          const { minGapH, reverseMinGapH = minGapH } = interaction;
          const [minGapMs, reverseMinGapMs] = [minGapH * HOUR_MS, reverseMinGapH * HOUR_MS];
          return { first, second, minGapMs, reverseMinGapMs, interaction };
        }),
      );
  });
}

/** A gap that is already shorter than the minimum may stay as it is, but may not shrink. */
function getSamePlanConstraints(catalog, slots) {
  const timesMs = slots.map(({ timeMs }) => timeMs);
  return getPairs(slots)
    .filter(([first, second]) => first.plan === second.plan)
    .map(([first, second]) => {
      const { plan } = first;
      const labelIntervalsMs = [
        catalog.getDrug(plan.drugId),
        ...getPlanIngredients(catalog, plan),
      ].map((record) => (record?.limits?.minIntervalH ?? 0) * HOUR_MS);
      const intervalMs = Math.max(
        Math.round(EVEN_INTERVAL_FRACTION * getEvenIntervalMs(plan)),
        ...labelIntervalsMs,
      );
      return {
        first,
        second,
        minGapMs: Math.min(intervalMs, getForwardGapMs(first, second, timesMs)),
        reverseMinGapMs: Math.min(intervalMs, getForwardGapMs(second, first, timesMs)),
        interaction: null,
      };
    });
}

/**
 * Describes current plans as `slots`, one for each time of day of each plan, and `constraints`:
 * the gaps that pairs of slots must keep, because of an interaction or as doses of one plan.
 */
export function getSpacingConstraints({ catalog, plans, now }) {
  const slots = plans
    .flatMap((plan) => plan.timesOfDay.map((time) => ({ plan, time })))
    .map(({ plan, time }, index) => ({
      index,
      plan,
      time,
      timeMs: getTimeOfDayMs(time),
      zoneOffsetMs: getZoneOffsetMs(now, plan.timeZone),
    }));
  const constraints = [
    ...getInteractionConstraints({ catalog, plans, now }, slots),
    ...getSamePlanConstraints(catalog, slots),
  ];
  return { slots, constraints };
}
