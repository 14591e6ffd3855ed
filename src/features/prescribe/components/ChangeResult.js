import { simulatePlan } from '@dosewave/domain';
import { useMemo } from 'react';
import { useServices } from '../../../contexts/ClientContext.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { PlanResult } from '../../plans/index.js';
import { PlanComparison } from '../../proposals/index.js';
import { compareLevels } from '../compareLevels.js';

/** The `Result` of a PlanPreview for a change: the proposed plan beside the one that it replaces. */
export function ChangeResult({ plan, simulation, editedPlan }) {
  const { clock } = useServices();
  const records = usePatientRecords();
  const currentSimulation = useMemo(
    () => simulatePlan({ ...records, plan: editedPlan, now: clock.getNow() }),
    [records, editedPlan, clock],
  );
  return (
    <>
      <PlanComparison
        currentPlan={editedPlan}
        proposedPlan={{ ...editedPlan, ...plan }}
        extraRows={compareLevels(currentSimulation, simulation)}
      />
      <PlanResult plan={plan} simulation={simulation} />
    </>
  );
}
