import { Banner, Button } from '../../../components/ui/index.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { useAcknowledge } from '../useAcknowledge.js';

/** Acknowledges several alerts at once. A danger alert has to be opened to be acknowledged. */
export function AcknowledgeAllButton({ openAlerts }) {
  const alerts = openAlerts.filter(({ severity }) => severity !== 'danger');
  const { run, isRunning, error } = useAcknowledge({ alerts });
  if (alerts.length < 2) return null;
  return (
    <>
      {error && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      <Button
        variant="text"
        icon="checkmark-done"
        label={
          alerts.length === openAlerts.length ? 'Acknowledge all' : 'Acknowledge all but danger'
        }
        isLoading={isRunning}
        onPress={run}
      />
    </>
  );
}
