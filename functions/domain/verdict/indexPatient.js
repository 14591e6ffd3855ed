import { isDeviceExpired } from '../catalog/index.js';
import { createTimeline } from '../curve/createTimeline.js';
import { HORIZON_MS } from '../curve/samples.js';
import { WEEKLY_WINDOW_MS } from './checks/weekly.js';

/** Indexes a patient's records once, for checks of any number of doses in `[startAt, endAt]`. */
export function indexPatient(records, { startAt, endAt }) {
  const { catalog, profile, intakes, plans, now, isHistoryComplete = true } = records;
  const hasWeeklyPlan = plans.some(({ drugId }) => catalog.getDrug(drugId)?.frequency === 'weekly');
  const range = { startAt, endAt: endAt + (hasWeeklyPlan ? WEEKLY_WINDOW_MS : HORIZON_MS) };
  const timeline = createTimeline({ catalog, profile, intakes, plans, now, ...range });
  const isExpired = isDeviceExpired({ catalog, now });
  return { catalog, profile, plans, timeline, isHistoryComplete, isExpired };
}
