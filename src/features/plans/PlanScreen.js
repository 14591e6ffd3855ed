import { getCurrentPlans } from '@dosewave/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import { EmptyState, Screen } from '../../components/ui/index.js';
import { useServices } from '../../contexts/ClientContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { PlanEditor } from './components/PlanEditor.js';
import { groupTaperSteps } from './taperGroups.js';

const parseParameter = (text) => (Number(text) > 0 ? Number(text) : null);

/** Edits the plan `seriesId`, or starts one from the other parameters; see `usePlanForm`. */
export function PlanScreen() {
  const { seriesId, drugId, doseMg, unitCount, at } = useLocalSearchParams();
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);

  if (!seriesId) {
    return (
      <PlanEditor
        drugId={drugId}
        doseMg={parseParameter(doseMg)}
        unitCount={parseParameter(unitCount)}
        at={parseParameter(at)}
      />
    );
  }
  if (isHistoryComplete) return <StoredPlanEditor seriesId={seriesId} />;
  return (
    <Screen title="Edit plan">
      <RecordsPlaceholder />
    </Screen>
  );
}

function StoredPlanEditor({ seriesId }) {
  const router = useRouter();
  const { clock } = useServices();
  const plans = usePatient((patient) => patient.plans);
  // Read once, so that the form stays in place while it is saved or ended.
  const [steps] = useState(() =>
    groupTaperSteps(getCurrentPlans({ plans, now: clock.getNow() })).find((group) =>
      group.some((plan) => plan.seriesId === seriesId),
    ),
  );

  if (steps) return <PlanEditor plan={steps[0]} laterSteps={steps.slice(1)} />;
  return (
    <Screen title="Edit plan">
      <EmptyState
        icon="calendar"
        title="This plan has ended"
        message="Its doses stay in your history."
        action={{ label: 'See your plans', onPress: () => router.replace('/plans') }}
      />
    </Screen>
  );
}
