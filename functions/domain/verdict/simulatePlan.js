import { getSystemicIngredients } from '../curve/doses.js';
import { getTerminalHalfLifeH } from '../curve/eliminationRate.js';
import { createCurve } from '../curve/getCurves.js';
import { findModel } from '../curve/lookBack.js';
import {
  createPlan,
  expandPlans,
  findNextOccurrence,
  getCurrentPlans,
  revisePlan,
} from '../plans/index.js';
import { getSeriesVersions } from '../plans/versions.js';
import { DAY_MS, getDayRange, getLocalDate, HOUR_MS } from '../time/index.js';
import { checkDuplicatePlan } from './checks/duplicatePlan.js';
import { createDoseContext } from './doseContext.js';
import { createResult } from './evaluateDose.js';
import { rankFindings } from './findings.js';
import { getFindings } from './getFindings.js';
import { indexPatient } from './indexPatient.js';

const DRAFT_ID = 'draft';
const MAX_SIMULATION_MS = 60 * DAY_MS;
const MAX_SIMULATED_PERIOD_DAYS = 30;

/** A week is the longest period that a dose limit covers. */
const MIN_SIMULATION_MS = 7 * DAY_MS;

/** After 7 half-lives a level is within 1% of its steady state. */
const STEADY_STATE_HALF_LIFE_COUNT = 7;

/** Returns the plans as they would be after saving `plan`, with its version first. */
function addDraft({ plans, intakes, plan, now }) {
  const { seriesId, userId, timeZone } = plan;
  const documents =
    getSeriesVersions(plans, seriesId).length > 0
      ? revisePlan({ plans, seriesId, id: DRAFT_ID, changes: plan, intakes, now })
      : [createPlan({ id: DRAFT_ID, userId, fields: plan, timeZone, now })];
  return [...documents, ...plans.filter(({ id }) => documents.every((other) => other.id !== id))];
}

/** Returns the time after which a plan's pattern of doses repeats. */
function getPeriodMs({ recurrence }) {
  const { type, intervalDays, activeDays, inactiveDays } = recurrence;
  const periodDays = { weekly: 7, interval: intervalDays, cycle: activeDays + inactiveDays };
  return Math.min(periodDays[type] ?? 1, MAX_SIMULATED_PERIOD_DAYS) * DAY_MS;
}

function getAccumulationMs({ catalog, profile, drug }) {
  const halfLivesH = getSystemicIngredients(catalog, drug)
    .map(({ id }) => findModel({ catalog, profile, drug, ingredientId: id }))
    .filter((model) => model !== null)
    .map((model) => getTerminalHalfLifeH(model, profile));
  return STEADY_STATE_HALF_LIFE_COUNT * Math.max(0, ...halfLivesH) * HOUR_MS;
}

function getStartAt({ startDate, timeZone }) {
  return getDayRange(startDate, timeZone).startAt;
}

/** An as-needed plan, or one with no dose left, is checked as a single dose. */
function getSingleDoseCourse(draft, now) {
  const { drugId, doseMg, unitCount } = draft;
  const at = Math.max(now, getStartAt(draft));
  const doses = [{ drugId, doseMg, unitCount, at, planId: draft.id }];
  return { doses, startAt: at, endAt: at + DAY_MS, isSteadyState: false };
}

/** Returns the draft's doses up to steady state, and the range of its last simulated period. */
function getCourse({ catalog, profile, plans, draft, now }) {
  const firstAt = findNextOccurrence({ plans: [draft], at: draft.validFrom })?.at;
  if (firstAt === undefined) return getSingleDoseCourse(draft, now);

  const periodMs = getPeriodMs(draft);
  const drug = catalog.getDrug(draft.drugId);
  const accumulationMs = getAccumulationMs({ catalog, profile, drug });
  const maxCourseMs = (drug?.limits?.maxUseDays ?? 0) * DAY_MS + periodMs;
  const otherStartDelaysMs = getCurrentPlans({ plans, now }).map(
    (plan) => getStartAt(plan) - firstAt,
  );
  const settlingMs = Math.max(
    MIN_SIMULATION_MS,
    accumulationMs,
    maxCourseMs,
    ...otherStartDelaysMs,
  );
  const durationMs = Math.min(settlingMs + periodMs, MAX_SIMULATION_MS);
  const doses = expandPlans({ plans: [draft], startAt: firstAt, endAt: firstAt + durationMs }).map(
    (occurrence) => ({ ...occurrence, plannedAt: occurrence.at }),
  );
  const { startAt } = getDayRange(getLocalDate(doses.at(-1).at, draft.timeZone), draft.timeZone);
  const isSteadyState = doses.at(-1).at + periodMs - firstAt >= accumulationMs;
  return { doses, startAt, endAt: startAt + periodMs, isSteadyState };
}

/**
 * Selects the doses whose findings can differ: those in the first and last period, and in the
 * period after another plan starts. Checking every dose would cost up to 30 times as much.
 */
function selectDosesToCheck({ timeline }, doses) {
  const firstAt = doses[0].at;
  const periods = timeline.ingredients
    .flatMap((ingredient) => timeline.getPlanPeriods(ingredient))
    .filter(({ endAt }) => endAt > firstAt);
  const periodMs = Math.max(DAY_MS, ...periods.map(({ plan }) => getPeriodMs(plan)));
  const checkpoints = [
    firstAt,
    doses.at(-1).at - periodMs,
    ...periods.map(({ startAt }) => startAt).filter((startAt) => startAt > firstAt),
  ];
  return doses.filter(({ at }) =>
    checkpoints.some((checkpointAt) => at >= checkpointAt && at <= checkpointAt + periodMs),
  );
}

/**
 * Marks with `isPlanStart` the totals of a longer course's first day. Ranking keeps such a finding
 * only if no later dose has it, which shows that doses from before the plan cause it.
 */
function getPlanFindings(context, doses) {
  const firstAt = doses[0].at;
  const isFirstDay = context.dose.at < firstAt + DAY_MS && doses.at(-1).at >= firstAt + 2 * DAY_MS;
  return [...getFindings(context), ...checkDuplicatePlan(context)].map((finding) => ({
    ...finding,
    isPlan: true,
    isPlanStart: isFirstDay && Boolean(finding.totalMg ?? finding.aboveDailyMg),
  }));
}

function getTimeInBandRatio({ samples, mecMgL, mtcMgL }) {
  const samplesInBand = samples.filter(
    ({ concentrationMgL }) =>
      concentrationMgL >= mecMgL && concentrationMgL <= (mtcMgL ?? Infinity),
  );
  return samplesInBand.length / samples.length;
}

function getPlanCurves({ profile, exposures, getOtherDoses }, range) {
  return exposures
    .map(({ ingredient, dose }) => {
      const doses = [...getOtherDoses(ingredient), { ...dose, status: 'planned' }];
      return dose.model && createCurve({ ingredient, profile, doses, ...range });
    })
    .filter((curve) => curve !== null)
    .map((curve) => ({ ...curve, timeInBandRatio: getTimeInBandRatio(curve) }));
}

/**
 * Checks a regimen as if it were saved at `now` and all planned doses were taken on time, up to
 * steady state (60 days at most). A `plan` with the `seriesId` of a stored series replaces it.
 * `curves` are those of the plan's ingredients over its last simulated period `[startAt, endAt]`,
 * each with `timeInBandRatio` (0 to 1).
 */
export function simulatePlan({ plan, ...records }) {
  const plans = addDraft({ ...records, plan });
  const { doses, startAt, endAt, isSteadyState } = getCourse({ ...records, draft: plans[0] });
  const patient = indexPatient({ ...records, plans }, { startAt: doses[0].at, endAt });
  const contexts = selectDosesToCheck(patient, doses)
    .map((dose) => createDoseContext(patient, dose, { assumesAdherence: true }))
    // Of equally severe findings the first is kept, and the latest has the steady-state numbers.
    .reverse();
  const findings = rankFindings(contexts.flatMap((context) => getPlanFindings(context, doses)));

  return {
    ...createResult(contexts[0], findings),
    curves: getPlanCurves(contexts[0], { startAt, endAt }),
    startAt,
    endAt,
    isSteadyState,
  };
}
