import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dosewave/domain';

/** Formats the time from `at` to `now`, rounded down: 'just now', '12 min ago', '3 days ago'. */
export function formatElapsedTime(at, now) {
  const elapsedMs = now - at;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < 2 * DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}
