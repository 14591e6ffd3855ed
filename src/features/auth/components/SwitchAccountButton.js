import { Button } from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { showToast } from '../../../utils/toast.js';

export function showSignOutError() {
  showToast({ tone: 'danger', message: 'Signing out did not finish. Try again.' });
}

/** Signs out of an account that has no records on the phone yet. */
export function SwitchAccountButton() {
  const client = useClient();
  const request = useAsyncAction(() => client.signOut().catch(showSignOutError));
  return (
    <Button
      variant="text"
      label="Use another account"
      isLoading={request.isRunning}
      onPress={request.run}
    />
  );
}
