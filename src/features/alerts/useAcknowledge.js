import { useClient } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { showStorageError } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';
import { setAlertsAcknowledged } from './alerts.api.js';

/** Returns an async action that acknowledges `alerts`, calls `onDone` and offers undo. */
export function useAcknowledge({ alerts, onDone }) {
  const client = useClient();

  function undoAcknowledgement() {
    setAlertsAcknowledged(client, { alerts, acknowledged: false }).catch(showStorageError);
  }

  return useAsyncAction(async () => {
    await setAlertsAcknowledged(client, { alerts, acknowledged: true });
    onDone?.();
    showToast({
      message: alerts.length === 1 ? 'Alert acknowledged' : `${alerts.length} alerts acknowledged`,
      action: { label: 'Undo', onPress: undoAcknowledgement },
    });
  });
}
