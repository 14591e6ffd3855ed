import { getUnitCount } from '../curve/doses.js';
import { getPlanPeriods } from '../curve/planPeriods.js';
import { expandPlans, getAgendaDoses, getOccurrenceId, isAnswered } from '../plans/index.js';
import { getDrugSeriesPlans } from '../plans/versions.js';
import { DAY_MS } from '../time/index.js';
import { roundUnitCount, sumTakenUnits } from './unitCounts.js';

const HORIZON_MS = 366 * DAY_MS;

/** The schedule is expanded in chunks, since most supplies end long before the horizon. */
const CHUNK_DURATION_MS = 16 * DAY_MS;

/** Unscheduled use is averaged over this period. */
const RECENT_USE_MS = 30 * DAY_MS;

/** Returns the time of the first pending dose that the units do not cover, or null. */
function findFirstUncoveredAt({ drug, remainingUnitCount, plans, intakes, now }) {
  // A due or snoozed dose lies in the past and is still to be taken.
  const firstAt = now - DAY_MS;
  const answers = intakes.filter(({ plannedAt }) => plannedAt >= firstAt);
  const pastDoses = getAgendaDoses({ plans, intakes: answers, startAt: firstAt, endAt: now, now });
  const missedDoses = pastDoses.filter(({ status }) => status === 'missed');
  const settledIds = new Set([...missedDoses, ...answers.filter(isAnswered)].map(getOccurrenceId));

  let requiredUnitCount = 0;
  for (let startAt = firstAt; startAt < now + HORIZON_MS; startAt += CHUNK_DURATION_MS) {
    for (const dose of expandPlans({ plans, startAt, endAt: startAt + CHUNK_DURATION_MS })) {
      if (dose.drugId !== drug.id || settledIds.has(dose.id)) continue;
      requiredUnitCount += getUnitCount(drug, dose);
      if (roundUnitCount(requiredUnitCount) > remainingUnitCount) return Math.max(dose.at, now);
    }
  }
  return null;
}

function estimateFromRecentUse({ drug, remainingUnitCount, intakes, now }) {
  const recentUnitCount = sumTakenUnits({ drug, intakes, startAt: now - RECENT_USE_MS });
  if (recentUnitCount === 0) return { outlook: 'unused', runOutAt: null };
  const durationMs = Math.round((remainingUnitCount / recentUnitCount) * RECENT_USE_MS);
  return durationMs < HORIZON_MS
    ? { outlook: 'estimated', runOutAt: now + durationMs }
    : { outlook: 'overOneYear', runOutAt: null };
}

/**
 * Returns `{ outlook, runOutAt }`. `runOutAt` is set for the outlooks `scheduled` (from the plans)
 * and `estimated` (from recent use), and null for `coversPlan`, `overOneYear` and `unused`.
 */
export function forecastSupply({ plans: allPlans, ...supply }) {
  const { drug, now } = supply;
  const plans = getDrugSeriesPlans(allPlans, [drug.id]);
  const periods = getPlanPeriods(plans, drug).filter(({ endAt }) => endAt > now - RECENT_USE_MS);
  const openPeriods = periods.filter(({ endAt }) => endAt > now);
  const scheduledPeriods = openPeriods.filter(({ isScheduled }) => isScheduled);

  if (scheduledPeriods.length > 0) {
    const runOutAt = findFirstUncoveredAt({ ...supply, plans });
    if (runOutAt !== null) return { outlook: 'scheduled', runOutAt };
    const endsInHorizon = scheduledPeriods.every(({ endAt }) => endAt < now + HORIZON_MS);
    return { outlook: endsInHorizon ? 'coversPlan' : 'overOneYear', runOutAt };
  }
  // The doses of a finished course say nothing about future use.
  const hasEndedPlan = periods.length > 0 && openPeriods.length === 0;
  return hasEndedPlan ? { outlook: 'unused', runOutAt: null } : estimateFromRecentUse(supply);
}
