import { formatCount } from '@dosewave/domain';
import { useState } from 'react';

import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useSession } from '../../hooks/useSession.js';
import { showToast } from '../../utils/toast.js';
import { signOut } from './settings.api.js';

/**
 * Returns `requestSignOut`, which signs out at once unless writes are pending. It then asks first,
 * in a ConfirmSheet that the caller renders with `confirmSheetProps`.
 */
export function useSignOut() {
  const client = useClient();
  const { database } = useServices();
  const pendingWriteCount = useSession((session) => session.pendingWriteCount);
  const [isConfirming, setIsConfirming] = useState(false);

  const request = useAsyncAction(() => {
    setIsConfirming(false);
    return signOut({ client, database }).catch(() =>
      showToast({ tone: 'danger', message: 'Signing out did not finish. Try again.' }),
    );
  });

  return {
    requestSignOut: () => (pendingWriteCount > 0 ? setIsConfirming(true) : request.run()),
    isSigningOut: request.isRunning,
    confirmSheetProps: {
      isVisible: isConfirming,
      title: 'Sign out now?',
      message:
        pendingWriteCount > 0
          ? `This phone has ${formatCount(pendingWriteCount, 'change')} still to sync. Nothing is lost, but syncing stops until you sign in on this phone again.`
          : 'Everything has synced.',
      confirmLabel: pendingWriteCount > 0 ? 'Sign out anyway' : 'Sign out',
      cancelLabel: 'Stay signed in',
      onConfirm: request.run,
      onCancel: () => setIsConfirming(false),
    },
  };
}
