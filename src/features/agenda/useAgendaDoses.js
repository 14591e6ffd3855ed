import { formatDrugDose, getAgendaDoses } from '@dosewave/domain';
import { useMemo } from 'react';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';

/** Returns the doses of `getAgendaDoses`, each with its `plan`, its `drug` and a display `name`. */
export function useAgendaDoses({ startAt, endAt, now }) {
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const intakes = usePatient((patient) => patient.intakes);
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);

  return useMemo(() => {
    const plansById = new Map(plans.map((plan) => [plan.id, plan]));
    return getAgendaDoses({ plans, intakes, startAt, endAt, now, isHistoryComplete }).map(
      (dose) => {
        // An edit in History can make the amount taken differ from the planned one.
        const record = dose.status === 'taken' ? dose.intake : dose;
        const drug = catalog.getDrug(record.drugId);
        return {
          ...dose,
          drug,
          plan: plansById.get(dose.planId),
          name: formatDrugDose({ ...record, drug }),
        };
      },
    );
  }, [catalog, plans, intakes, startAt, endAt, now, isHistoryComplete]);
}
