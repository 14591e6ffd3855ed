import { formatCount } from '@dosewave/domain';
import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { showSignOutError } from '../../auth/index.js';
import { signOut } from '../settings.api.js';

/** Signs out at once, or asks first while writes are pending. */
export function SignOutButton({ variant = 'secondary' }) {
  const client = useClient();
  const { database } = useServices();
  const pendingWriteCount = useSession((session) => session.pendingWriteCount);
  const [isConfirming, setIsConfirming] = useState(false);

  const request = useAsyncAction(() => {
    setIsConfirming(false);
    return signOut({ client, database }).catch(showSignOutError);
  });
  const hasPendingWrites = pendingWriteCount > 0;
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label="Sign out"
        isLoading={request.isRunning}
        onPress={hasPendingWrites ? () => setIsConfirming(true) : request.run}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out now?"
        message={
          hasPendingWrites
            ? `This phone has ${formatCount(pendingWriteCount, 'change')} still to sync. Nothing is lost, but syncing stops until you sign in on this phone again.`
            : 'Everything has synced.'
        }
        confirmLabel={hasPendingWrites ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        onConfirm={request.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
