import { formatDrugDose, formatSchedule, formatTimeZone } from '@dosewave/domain';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { useTodayDate } from '../../hooks/useTodayDate.js';
import { capitalize } from '../../utils/capitalize.js';
import { formatPlanDates } from '../plans/index.js';

const PROPOSAL_VERBS = { new: 'Start', change: 'Change to', stop: 'Stop' };

/**
 * Returns a function that gives a plan's `drug`, and as text its `dose`, `schedule`, `dates` and
 * `title`, which for a proposal says what to do: 'Stop Ibuprofen 400 mg'.
 */
export function useDescribePlan() {
  const catalog = useCatalog();
  const { timeZone, uses24HourClock } = useTimeFormat();
  const todayDate = useTodayDate();

  return (plan) => {
    const drug = catalog.getDrug(plan.drugId);
    const dose = formatDrugDose({ ...plan, drug });
    const schedule = formatSchedule(plan, { uses24HourClock });
    const isOtherZone = plan.timesOfDay.length > 0 && plan.timeZone !== timeZone;
    return {
      drug,
      dose,
      title: plan.proposalKind ? `${PROPOSAL_VERBS[plan.proposalKind]} ${dose}` : dose,
      schedule: isOtherZone ? `${schedule} (${formatTimeZone(plan.timeZone)} time)` : schedule,
      dates: capitalize(formatPlanDates(plan, todayDate)),
    };
  };
}
