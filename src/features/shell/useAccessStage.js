import { useCatalogState } from '../../hooks/useCatalogState.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useSession } from '../../hooks/useSession.js';

function getAccessStage({ session, isCatalogReady, isNoticeAccepted }) {
  const { status, isUserLoaded, user } = session;
  if (status === 'loading') return 'starting';
  if (status === 'signedOut') return 'welcome';
  if (!isUserLoaded) return 'downloading';
  if (!user) return isNoticeAccepted ? 'role' : 'welcome';
  if (!isCatalogReady) return 'downloading';
  if (user.role === 'hcp' && user.hcpStatus !== 'verified') return 'unverifiedHcp';
  return user.role;
}

/** Returns which part of the app the user can open. Firestore rules enforce the same on the server. */
export function useAccessStage() {
  const isCatalogReady = useCatalogState((state) => state.status === 'ready');
  const isNoticeAccepted = usePreferences((preferences) => preferences.noticeAcceptedAt !== null);
  return useSession((session) => getAccessStage({ session, isCatalogReady, isNoticeAccepted }));
}
