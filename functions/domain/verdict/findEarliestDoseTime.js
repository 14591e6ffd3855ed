import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/index.js';
import { checkDoubledDose, checkMinInterval } from './checks/overlap.js';
import { WEEKLY_WINDOW_MS } from './checks/weekly.js';
import { ONCE_DAILY_GAP_MS } from './dailyExcess.js';
import { createDoseContext } from './doseContext.js';
import { isDanger } from './findings.js';
import { getFindings } from './getFindings.js';
import { indexPatient } from './indexPatient.js';

const SEARCH_RANGE_MS = 7 * DAY_MS;

/** The search step for a finding that does not end at a fixed delay after another dose. */
const SEARCH_STEP_MS = 15 * MINUTE_MS;

/** For each rule that waiting can resolve, the delays after another dose at which it can end. */
const RESOLVING_DELAYS_MS = {
  dailyLimit: () => [ONCE_DAILY_GAP_MS, DAY_MS],
  usualLimit: () => [ONCE_DAILY_GAP_MS, DAY_MS],
  shiftedDose: () => [ONCE_DAILY_GAP_MS, DAY_MS],
  doseCount: () => [DAY_MS],
  weeklyLimit: () => [WEEKLY_WINDOW_MS],
  // A weekly drug is next due after a full week, although the check tolerates an earlier dose.
  weeklyPlanAmount: () => [7 * DAY_MS],
  weeklyRepeat: () => [7 * DAY_MS],
  minInterval: ({ minIntervalH }) => [minIntervalH * HOUR_MS],
  spacing: ({ waitAfterH }) => [Math.max(MINUTE_MS, waitAfterH * HOUR_MS)],
  singleLimit: () => [],
  usualSingleLimit: () => [],
  toxicPeak: () => [],
};

/** Cautions that no label limit times, so that a suggested time would endorse the dose. */
const BLOCKING_RULES = [
  'plannedOverLimit',
  'courseLength',
  'repeatedDose',
  'doubledDose',
  'recentOverdose',
];

function isTimingFinding({ rule }) {
  return rule in RESOLVING_DELAYS_MS;
}

/** A time is never suggested for a dose that would still be dangerous or unchecked then. */
function preventsSuggestion(finding) {
  const isUnchecked = finding.kind === 'unchecked' && finding.severity !== 'info';
  return isDanger(finding) || isUnchecked || BLOCKING_RULES.includes(finding.rule);
}

/** A label condition can ask for longer gaps than its limits, as tramadol's does for the kidneys. */
function overridesLimits({ kind, severity }, dose) {
  return kind === 'contraindication' && severity !== 'info' && !dose.plannedAt;
}

/** Waiting must not move a dose next to a planned one that has not been taken yet. */
function isCloseToPlannedDose(patient, dose) {
  const context = createDoseContext(patient, dose, { assumesAdherence: true });
  return context.exposures.some((exposure) =>
    [checkDoubledDose, checkMinInterval].some((check) => check(context, exposure).length > 0),
  );
}

/** Returns the first instant after the dose at which `finding` can end. */
function getNextCandidateAt({ catalog, dose, getOtherDoses }, finding) {
  const delaysMs = RESOLVING_DELAYS_MS[finding.rule](finding);
  if (delaysMs.length === 0) return dose.at + SEARCH_STEP_MS;
  const candidates = getOtherDoses(catalog.getIngredient(finding.ingredientIds.at(-1)))
    .flatMap(({ at }) => delaysMs.map((delayMs) => at + delayMs))
    .filter((at) => at > dose.at);
  return Math.min(...candidates);
}

/**
 * Returns the first whole minute after `dose.at` at which the dose is within every limit and gap.
 * Returns null if it already is, or if waiting up to 7 days does not make it so. The arguments are
 * those of `simulateDose`.
 */
export function findEarliestDoseTime({ dose, ...records }) {
  const endAt = dose.at + SEARCH_RANGE_MS;
  const patient = indexPatient(records, { startAt: dose.at, endAt });
  const findingsAlone = getFindings(
    createDoseContext(patient, dose, { includesDose: () => false }),
  );
  const failsAlone = findingsAlone.some(
    (item) => isTimingFinding(item) || preventsSuggestion(item) || overridesLimits(item, dose),
  );
  if (patient.isExpired || failsAlone) return null;

  let { at } = dose;
  while (at <= endAt) {
    const context = createDoseContext(patient, { ...dose, at });
    const findings = getFindings(context);
    const candidates = findings
      .filter(isTimingFinding)
      .map((finding) => getNextCandidateAt(context, finding));
    if (candidates.length === 0) {
      if (at === dose.at || findings.some(preventsSuggestion)) return null;
      return isCloseToPlannedDose(patient, context.dose) ? null : at;
    }
    at = Math.ceil(Math.max(...candidates) / MINUTE_MS) * MINUTE_MS;
  }
  return null;
}
