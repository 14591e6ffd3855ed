import { getExpiryStatus } from '../catalog/index.js';
import { createTimeline } from '../curve/createTimeline.js';
import { HORIZON_MS } from '../curve/samples.js';
import { WEEKLY_WINDOW_MS } from './checks/weekly.js';
import { describeChecks } from './describeChecks.js';
import { createDoseContext } from './doseContext.js';
import { getVerdict } from './findings.js';
import { getFindings } from './getFindings.js';

export function isDeviceExpired({ catalog, now }) {
  return getExpiryStatus({ deviceInfo: catalog.deviceInfo, now }).status === 'expired';
}

/** Indexes a patient's records once, for checks of any number of doses in `[startAt, endAt]`. */
export function indexPatient(records, { startAt, endAt }) {
  const { catalog, profile, intakes, plans, now, isHistoryComplete = true } = records;
  const hasWeeklyPlan = plans.some(({ drugId }) => catalog.getDrug(drugId)?.frequency === 'weekly');
  const range = { startAt, endAt: endAt + (hasWeeklyPlan ? WEEKLY_WINDOW_MS : HORIZON_MS) };
  const timeline = createTimeline({ catalog, profile, intakes, plans, now, ...range });
  const isExpired = isDeviceExpired({ catalog, now });
  return { catalog, profile, plans, timeline, isHistoryComplete, isExpired };
}

/** Returns `{ verdict, findings, checks }`. An expired device gives a null verdict and no findings. */
export function createResult(context, findings) {
  const checks = describeChecks(context, findings);
  if (context.isExpired) return { verdict: null, findings: [], checks: { ...checks, items: [] } };
  return { verdict: getVerdict(findings), findings, checks };
}

/** Returns the `verdict`, `findings` and `checks` of `simulateDose`, without computing curves. */
export function evaluateDose({ dose, ...records }) {
  const patient = indexPatient(records, { startAt: dose.at, endAt: dose.at });
  const context = createDoseContext(patient, dose);
  return createResult(context, getFindings(context));
}
