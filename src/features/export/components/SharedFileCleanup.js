import { useEffect } from 'react';
import { useServices } from '../../../contexts/ClientContext.js';
import { useSession } from '../../../hooks/useSession.js';

/** Deletes shared files once the user is signed out, which a deleted account also is. */
export function SharedFileCleanup() {
  const { sharing } = useServices();
  const isSignedOut = useSession((session) => session.status === 'signedOut');
  useEffect(() => {
    if (isSignedOut) sharing.deleteSharedFiles();
  }, [sharing, isSignedOut]);
  return null;
}
