import { useClient } from '../../contexts/ClientContext.js';
import { useSession } from '../../hooks/useSession.js';
import { ErrorState, SkeletonChart, SkeletonList } from '../ui/index.js';

/** Stands in for a screen's content until the patient's records have been downloaded once. */
export function RecordsPlaceholder({ hasChart }) {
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
      {hasChart && <SkeletonChart />}
      <SkeletonList label="Loading the records" rowCount={hasChart ? 3 : 5} />
    </>
  );
}
