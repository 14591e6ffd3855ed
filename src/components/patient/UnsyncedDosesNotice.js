import { useSession } from '../../hooks/useSession.js';
import { Banner } from '../ui/index.js';

/** Goes below a verdict while the cache may lack doses that another phone has recorded. */
export function UnsyncedDosesNotice() {
  const isOnline = useSession((session) => session.isOnline);
  const isCacheCurrent = useSession((session) => session.isCacheCurrent);
  if (isOnline && isCacheCurrent) return null;

  return (
    <Banner
      icon={isOnline ? 'sync' : 'cloud-offline'}
      title={isOnline ? 'Not synced yet' : 'You are offline'}
      message="This check may miss doses recorded on another phone. It updates once this phone has synced."
    />
  );
}
