import { formatCount } from '@dosewave/domain';
import { useState } from 'react';
import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { showSignOutError } from '../../auth/index.js';
import { signOut } from '../settings.api.js';

function describeConsequences({ pendingWriteCount, failedWriteCount, isOnline, isPatient }) {
  const sentences = [
    pendingWriteCount > 0 &&
      `This phone has ${formatCount(pendingWriteCount, 'change')} still to sync. Nothing is lost, but syncing stops until you sign in on this phone again.`,
    failedWriteCount > 0 &&
      `The server did not save ${formatCount(failedWriteCount, 'change')}, which your other phones and professionals cannot see. Open Sync in Settings first.`,
    pendingWriteCount + failedWriteCount === 0 && 'Everything has synced.',
    isPatient && 'Dose reminders stop.',
    !isOnline && 'You are offline, and need a connection to sign in again.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Signs out at once, or asks first while the phone is offline or writes are pending or failed. */
export function SignOutButton({ variant = 'secondary' }) {
  const client = useClient();
  const { database } = useServices();
  const pendingWriteCount = useSession((session) => session.pendingWriteCount);
  const failedWriteCount = useSession((session) => session.failedWrites.length);
  const isOnline = useSession((session) => session.isOnline);
  const isPatient = useSession((session) => session.user?.role === 'patient');
  const [isConfirming, setIsConfirming] = useState(false);

  const request = useAsyncAction(() => {
    setIsConfirming(false);
    return signOut({ client, database }).catch(showSignOutError);
  });
  const needsConfirmation = pendingWriteCount > 0 || failedWriteCount > 0 || !isOnline;
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label="Sign out"
        isLoading={request.isRunning}
        onPress={needsConfirmation ? () => setIsConfirming(true) : request.run}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out now?"
        message={describeConsequences({ pendingWriteCount, failedWriteCount, isOnline, isPatient })}
        confirmLabel={needsConfirmation ? 'Sign out anyway' : 'Sign out'}
        cancelLabel="Stay signed in"
        onConfirm={request.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
