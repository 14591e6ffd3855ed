import { createTimeline } from '../curve/createTimeline.js';
import { getTerminalHalfLifeH } from '../curve/eliminationRate.js';
import { createCurve } from '../curve/getCurves.js';
import { findModel, getLookBackMs } from '../curve/lookBack.js';
import { getWindows } from '../curve/samples.js';
import { expandPlans } from '../plans/index.js';
import { getDrugSeriesPlans } from '../plans/versions.js';
import { DAY_MS, HOUR_MS } from '../time/index.js';

/** After this many half-lives, the doses before the history add about 3% to the level. */
const WARM_UP_HALF_LIFE_COUNT = 5;

/** A fraction of less than a day depends on the time of day more than on the doses. */
const MIN_MEASURED_DURATION_MS = DAY_MS;

const sumDurationsMs = (ranges) =>
  ranges.reduce((totalMs, { startAt, endAt }) => totalMs + endAt - startAt, 0);

/** Returns the parts of `ranges` inside `limits`. A null `endAt` is open. */
function clipRanges(ranges, limits) {
  return ranges
    .map(({ startAt, endAt }) => ({
      startAt: Math.max(startAt, limits.startAt),
      endAt: Math.min(endAt ?? Infinity, limits.endAt),
    }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

/** Returns the union of `ranges`, as disjoint ranges in order. */
function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of [...ranges].sort((first, second) => first.startAt - second.startAt)) {
    const previous = mergedRanges.at(-1);
    if (previous?.endAt >= range.startAt) previous.endAt = Math.max(previous.endAt, range.endAt);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

/**
 * Returns `[{ ingredient, drugIds, ranges }]` for each modelled ingredient that was on a schedule in
 * `[startAt, endAt)`. `ranges` are the times at which it was, without the first days after
 * `historyStartAt` if the schedule is older, since the level depends on unknown doses then.
 */
export function getScheduledIngredients({
  catalog,
  profile,
  plans,
  historyStartAt = -Infinity,
  startAt,
  endAt,
}) {
  const timeline = createTimeline({
    catalog,
    profile,
    plans,
    intakes: [],
    startAt,
    endAt,
    now: endAt,
  });

  return timeline.ingredients.flatMap((ingredient) => {
    const getModel = ({ drug }) =>
      findModel({ catalog, profile, drug, ingredientId: ingredient.id });
    const periods = timeline
      .getPlanPeriods(ingredient)
      // A weekly drug is absent for days by design, and a low share could prompt a harmful dose.
      .filter(({ isScheduled, drug }) => isScheduled && drug.frequency !== 'weekly')
      .filter((period) => period.endAt > historyStartAt && getModel(period));
    const warmUpEndTimes = periods
      .filter((period) => period.startAt < historyStartAt)
      .map((period) => getTerminalHalfLifeH(getModel(period), profile))
      .map(
        (halfLifeH) => historyStartAt + Math.ceil(WARM_UP_HALF_LIFE_COUNT * halfLifeH) * HOUR_MS,
      );

    const ranges = mergeRanges(
      clipRanges(periods, { startAt: Math.max(startAt, ...warmUpEndTimes), endAt }),
    );
    if (sumDurationsMs(ranges) < MIN_MEASURED_DURATION_MS) return [];
    return { ingredient, drugIds: periods.map(({ drug }) => drug.id), ranges };
  });
}

function computeCurve({ ingredient, ranges, ...records }) {
  const range = { startAt: ranges[0].startAt, endAt: ranges.at(-1).endAt };
  const doses = createTimeline({ ...records, ...range, now: range.endAt }).getDoses(ingredient);
  return createCurve({ ingredient, profile: records.profile, doses, ...range });
}

/** Returns the intakes of a patient who took each planned dose of `drugIds` on time. */
function getPlannedIntakes({ catalog, profile, plans, drugIds, ranges }) {
  const lookBacksMs = drugIds.map((drugId) => getLookBackMs({ catalog, profile, drugId }));
  return expandPlans({
    plans: getDrugSeriesPlans(plans, drugIds),
    startAt: ranges[0].startAt - Math.max(...lookBacksMs),
    endAt: ranges.at(-1).endAt,
  }).map((occurrence) => ({ ...occurrence, status: 'taken' }));
}

/** Returns the time in `ranges` for which a curve is between mec and mtc, and above the mtc. */
function measureCurve(curve, ranges) {
  if (curve === null) return { inBandMs: 0, aboveBandMs: 0 };
  const { samples, peak, mtcMgL } = curve;
  const getOverlapMs = (windows) =>
    sumDurationsMs(ranges.flatMap((range) => clipRanges(windows, range)));
  const exceedsMtc = mtcMgL !== null && peak.concentrationMgL > mtcMgL;
  const aboveBandMs = exceedsMtc ? getOverlapMs(getWindows(samples, mtcMgL)) : 0;
  return { inBandMs: getOverlapMs(curve.windows) - aboveBandMs, aboveBandMs };
}

/**
 * Measures one entry of `getScheduledIngredients`, given with `catalog`, `profile`, `plans` and
 * `intakes`. `plannedInBandMs` is what the plan gives when every dose is taken on time.
 */
export function getBandTime(records) {
  const { ingredient, ranges } = records;
  const plannedCurve = computeCurve({ ...records, intakes: getPlannedIntakes(records) });
  return {
    effectType: (plannedCurve ?? ingredient).effectType,
    durationMs: sumDurationsMs(ranges),
    ...measureCurve(computeCurve(records), ranges),
    plannedInBandMs: measureCurve(plannedCurve, ranges).inBandMs,
  };
}
