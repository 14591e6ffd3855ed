import { findCurrentPlan } from '@dosewave/domain';
import { useLocalSearchParams } from 'expo-router';
import { ProfilePrompt } from '../../components/patient/ProfilePrompt.js';
import { EmptyState, Screen } from '../../components/ui/index.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { LinkedPatient } from '../patients/index.js';
import { PrescribeForm } from './components/PrescribeForm.js';

/** Proposes a plan to `patientId`, or a change to their plan `seriesId`. */
export function PrescribeScreen() {
  const { patientId, seriesId } = useLocalSearchParams();
  return (
    <LinkedPatient patientId={patientId}>
      {({ summary }) => <Prescription patientName={summary.patientName} seriesId={seriesId} />}
    </LinkedPatient>
  );
}

function Prescription({ patientName, seriesId }) {
  const goBack = useGoBack();
  const profile = usePatient((patient) => patient.profile);
  const plans = usePatient((patient) => patient.plans);
  const plan = findCurrentPlan({ plans, seriesId, now: useNow() });

  if (profile && (plan || !seriesId)) {
    return <PrescribeForm patientName={patientName} plan={plan} />;
  }
  return (
    <Screen title="Prescribe" overline={patientName}>
      {profile ? (
        <EmptyState
          icon="calendar"
          title="This plan has ended"
          message="There is nothing left to change."
          action={{ label: 'Back to the patient', onPress: goBack }}
        />
      ) : (
        <ProfilePrompt />
      )}
    </Screen>
  );
}
