import { useRouter } from 'expo-router';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { Card, EmptyState } from '../ui/index.js';
import { RecordsPlaceholder } from './RecordsPlaceholder.js';

/** Takes the place of curves and verdicts while the patient has no profile. */
export function ProfilePrompt() {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  if (!isHistoryComplete) return <RecordsPlaceholder />;
  return (
    <Card>
      <EmptyState
        icon="body"
        title={isReadOnly ? 'No profile yet' : 'Complete your profile'}
        message="Curves and dose checks need weight, age and a few health details."
        action={
          !isReadOnly && { label: 'Complete profile', onPress: () => router.push('/profile') }
        }
      />
    </Card>
  );
}
