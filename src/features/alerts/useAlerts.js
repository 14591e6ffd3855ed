import { DAY_MS, deriveAlerts, mergeAlerts } from '@dosewave/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';

const RECENT_RANGE_MS = DAY_MS;

function selectRecords({ userId, profile, intakes, plans, symptoms, isHistoryComplete }) {
  return { userId, profile, intakes, plans, symptoms, isHistoryComplete };
}

/** The server has not seen pending records, so their alerts exist only if the phone derives them. */
function selectOldestPendingAt({ intakes, symptoms, pendingIds }) {
  if (pendingIds.size === 0) return Infinity;
  const pendingRecords = [...intakes, ...symptoms].filter(({ id }) => pendingIds.has(id));
  return Math.min(...pendingRecords.map(({ at, plannedAt }) => Math.min(at, plannedAt ?? at)));
}

/**
 * Returns the patient's alerts, most severe and then newest first: the stored ones, corrected by
 * those derived here, so that they are right offline and before the server has reacted.
 */
export function useAlerts() {
  const catalog = useCatalog();
  const now = useNow();
  const records = usePatient(useShallow(selectRecords));
  const storedAlerts = usePatient((patient) => patient.alerts);
  const historyStartAt = usePatient((patient) => patient.historyStartAt ?? -Infinity);
  const oldestPendingAt = usePatient(selectOldestPendingAt);
  const startAt = Math.min(now - RECENT_RANGE_MS, Math.max(oldestPendingAt, historyStartAt));

  const derivedAlerts = useMemo(
    () => deriveAlerts({ ...records, catalog, startAt, now }),
    [records, catalog, startAt, now],
  );
  const { isHistoryComplete } = records;
  return useMemo(
    () => mergeAlerts({ catalog, storedAlerts, derivedAlerts, startAt, now, isHistoryComplete }),
    [catalog, storedAlerts, derivedAlerts, startAt, now, isHistoryComplete],
  );
}
