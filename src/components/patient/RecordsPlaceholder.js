import { useClient } from '../../contexts/ClientContext.js';
import { useSession } from '../../hooks/useSession.js';
import { ErrorState, Skeleton, SkeletonList } from '../ui/index.js';

/** Stands in for a screen's content until the patient's records have been downloaded once. */
export function RecordsPlaceholder() {
  const client = useClient();
  const isOnline = useSession((session) => session.isOnline);
  if (!isOnline) {
    return (
      <ErrorState
        title="The records are not on this phone yet"
        message="Go online to download them."
        onRetry={client.synchronize}
      />
    );
  }
  return (
    <>
      <Skeleton height={220} />
      <SkeletonList label="Loading the records" />
    </>
  );
}
