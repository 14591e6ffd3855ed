import { getDayRange, getPastPlans } from '@dosewave/domain';
import { usePatient } from '../../../hooks/usePatient.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';
import { PlanGroup } from './PlanGroup.js';

/**
 * Returns `{ endAt, cause }` for the newest version of a past series. A stop can be stored on an
 * older version, if another phone edited the plan offline.
 */
function getEnding(plan, plans) {
  const stoppedPlans = plans.filter(
    ({ seriesId, endReason }) => seriesId === plan.seriesId && endReason === 'stopped',
  );
  const stoppedVersion = stoppedPlans.find(({ validUntil }) => validUntil !== null);
  if (!stoppedVersion) {
    const endAt = plan.validUntil ?? getDayRange(plan.endDate, plan.timeZone).endAt;
    return { endAt, cause: 'Finished' };
  }
  const isProposed = stoppedPlans.some(({ proposalKind }) => proposalKind === 'stop');
  return {
    endAt: stoppedVersion.validUntil,
    cause: isProposed ? 'Stopped as proposed' : 'Stopped by the patient',
  };
}

/** The mirrored patient's plans that ended after `startAt`, latest first, with the cause. */
export function EndedPlans({ startAt, now }) {
  const plans = usePatient((patient) => patient.plans);
  const endedPlans = getPastPlans({ plans, now })
    .map((plan) => ({ ...plan, ...getEnding(plan, plans) }))
    .filter(({ endAt }) => endAt > startAt)
    .sort((first, second) => second.endAt - first.endAt);
  return (
    <PlanGroup
      title="Recently ended"
      plans={endedPlans}
      getRowProps={({ endAt, cause }) => ({ detail: `${cause} ${formatElapsedTime(endAt, now)}` })}
    />
  );
}
