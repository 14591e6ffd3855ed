import { expandPlans, formatDrugDose, formatList, getDrugName } from '@dosewave/domain';
import { useCatalog } from '../../hooks/useCatalog.js';
import { usePatient } from '../../hooks/usePatient.js';

/** Names an alert's planned dose, whose amount can differ from the strength, or else its drugs. */
export function useAlertSubject({ drugIds, plannedAt }) {
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const occurrences = plannedAt
    ? expandPlans({ plans, startAt: plannedAt, endAt: plannedAt + 1 })
    : [];

  return formatList(
    drugIds.map((drugId) => {
      const occurrence = occurrences.find((candidate) => candidate.drugId === drugId);
      return occurrence
        ? formatDrugDose({ ...occurrence, drug: catalog.getDrug(drugId) })
        : getDrugName(catalog, drugId);
    }),
  );
}
