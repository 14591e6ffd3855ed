import { DAY_MS } from '@dosewave/domain';
import { formatElapsedTime } from '../../utils/formatElapsedTime.js';

/** After this long without a sync, the absence of alerts says little about a patient. */
const STALE_AFTER_MS = DAY_MS;

export function isSyncStale(lastSyncedAt, now) {
  return lastSyncedAt === null || now - lastSyncedAt > STALE_AFTER_MS;
}

/** Says when a patient's phone last reached the server. `lastSyncedAt` is null if it never has. */
export function formatLastSync(lastSyncedAt, now) {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last synced ${formatElapsedTime(lastSyncedAt, now)}`;
}
