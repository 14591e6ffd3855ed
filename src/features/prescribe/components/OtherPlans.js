import { getCurrentPlans, getOpenProposals } from '@dosewave/domain';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { PlanGroup } from './PlanGroup.js';

/** The patient's plans and open proposals, apart from the series that the form changes. */
export function OtherPlans({ editedSeriesId }) {
  const allPlans = usePatient((patient) => patient.plans);
  const plans = allPlans.filter(({ seriesId }) => seriesId !== editedSeriesId);
  const now = useNow();
  return (
    <>
      <PlanGroup title="Already taking" plans={getCurrentPlans({ plans, now })} />
      <PlanGroup title="Waiting for the patient" plans={getOpenProposals(plans)} />
    </>
  );
}
