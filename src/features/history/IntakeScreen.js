import { useLocalSearchParams } from 'expo-router';

import { EmptyState, ErrorState, Screen, SkeletonList } from '../../components/ui/index.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { IntakeEditor } from './components/IntakeEditor.js';
import { useIntake } from './useIntake.js';

/** Edits the intake in the `intakeId` parameter, or adds one if there is none. */
export function IntakeScreen() {
  const { intakeId } = useLocalSearchParams();
  return intakeId ? (
    <StoredIntakeEditor key={intakeId} intakeId={intakeId} />
  ) : (
    <IntakeEditor intake={null} />
  );
}

function StoredIntakeEditor({ intakeId }) {
  const goBack = useGoBack();
  const { status, intake, retry } = useIntake(intakeId);
  if (intake) return <IntakeEditor intake={intake} />;

  return (
    <Screen title="Edit dose">
      {status === 'loading' && <SkeletonList label="Loading the dose" />}
      {status === 'error' && (
        <ErrorState
          title="This dose is not on this phone"
          message="Go online to edit it."
          onRetry={retry}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          icon="trash"
          title="This dose was deleted"
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </Screen>
  );
}
