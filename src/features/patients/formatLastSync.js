import { formatElapsedTime } from '../../utils/formatElapsedTime.js';

/** Says when a patient's phone last reached the server. `lastSyncedAt` is null if it never has. */
export function formatLastSync(lastSyncedAt, now) {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last synced ${formatElapsedTime(lastSyncedAt, now)}`;
}
