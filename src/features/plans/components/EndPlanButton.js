import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { showToast } from '../../../utils/toast.js';
import { stopPlans } from '../plans.api.js';

export function EndPlanButton({ editedPlans, onEnd }) {
  const client = useClient();
  const { clock } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  const request = useAsyncAction(async () => {
    await stopPlans(client, { editedPlans, now: clock.getNow() });
    setIsConfirming(false);
    showToast({ message: 'Plan ended' });
    onEnd();
  });

  return (
    <>
      <Button variant="dangerText" label="End plan" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        title="End this plan?"
        message="Its reminders stop now, and the doses that you recorded stay in your history. If the medicine was prescribed, ask your prescriber before you stop taking it."
        confirmLabel="End it now"
        cancelLabel="Keep the plan"
        isDestructive
        isLoading={request.isRunning}
        error={request.error && STORAGE_ERROR_MESSAGE}
        onConfirm={request.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
