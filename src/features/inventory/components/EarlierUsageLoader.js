import { useEffect } from 'react';
import { useClient } from '../../../contexts/ClientContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useSession } from '../../../hooks/useSession.js';
import { useSupplyRecords } from '../../../hooks/useSupplyRecords.js';
import { createRetryingTask } from '../../../sync/retryingTask.js';
import { updateEarlierUsages } from '../inventory.api.js';

/**
 * Keeps counts that are older than the cache computable. With `reloadsCurrent` it also reloads the
 * sums that it has, which applies later edits of old intakes.
 */
export function EarlierUsageLoader({ reloadsCurrent = false }) {
  const client = useClient();
  const catalog = useCatalog();
  const isOnline = useSession((session) => session.isOnline);
  const { inventories, historyStartAt, isHistoryComplete } = useSupplyRecords();

  useEffect(() => {
    if (!isHistoryComplete) return undefined;
    const task = createRetryingTask(() => updateEarlierUsages({ client, catalog, reloadsCurrent }));
    task.run();
    return task.stop;
  }, [client, catalog, reloadsCurrent, isOnline, inventories, historyStartAt, isHistoryComplete]);

  return null;
}
