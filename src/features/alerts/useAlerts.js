import { DAY_MS, deriveAlerts, mergeAlerts } from '@dosewave/domain';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';

const RECENT_RANGE_MS = DAY_MS;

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
  const now = useNow();
  const records = usePatientRecords();
  const userId = usePatient((patient) => patient.userId);
  const symptoms = usePatient((patient) => patient.symptoms);
  const storedAlerts = usePatient((patient) => patient.alerts);
  const historyStartAt = usePatient((patient) => patient.historyStartAt ?? -Infinity);
  const oldestPendingAt = usePatient(selectOldestPendingAt);
  const startAt = Math.min(now - RECENT_RANGE_MS, Math.max(oldestPendingAt, historyStartAt));

  const derivedAlerts = useMemo(
    () => deriveAlerts({ ...records, userId, symptoms, startAt, now }),
    [records, userId, symptoms, startAt, now],
  );
  return useMemo(
    () => mergeAlerts({ ...records, storedAlerts, derivedAlerts, startAt, now }),
    [records, storedAlerts, derivedAlerts, startAt, now],
  );
}
