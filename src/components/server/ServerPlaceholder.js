import { useSession } from '../../hooks/useSession.js';
import { EmptyState, SkeletonList } from '../ui/index.js';

/** Stands in for data that is never cached on the phone, until the server has sent it. */
export function ServerPlaceholder({ loadingLabel, offlineMessage }) {
  const isOnline = useSession((session) => session.isOnline);
  if (isOnline) return <SkeletonList label={loadingLabel} />;
  return (
    <EmptyState
      icon="cloud-offline"
      color="caution"
      title="You are offline"
      message={offlineMessage}
    />
  );
}
