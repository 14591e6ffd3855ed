import { formatDrugDose, formatSchedule, getLocalDate } from '@dosewave/domain';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useNow } from '../../hooks/useNow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { capitalize } from '../../utils/capitalize.js';
import { formatPlanDates } from '../plans/index.js';

/** Returns a function that gives a plan's `drug`, and its `dose`, `schedule` and `dates` as text. */
export function useDescribePlan() {
  const catalog = useCatalog();
  const { timeZone, uses24HourClock } = useTimeFormat();
  const todayDate = getLocalDate(useNow(), timeZone);

  return (plan) => {
    const drug = catalog.getDrug(plan.drugId);
    return {
      drug,
      dose: formatDrugDose({ ...plan, drug }),
      schedule: formatSchedule(plan, { uses24HourClock }),
      dates: capitalize(formatPlanDates(plan, todayDate)),
    };
  };
}
