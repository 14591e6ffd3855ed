import { getLocalDate } from '@dosewave/domain';
import { useNow } from './useNow.js';
import { useTimeFormat } from './useTimeFormat.js';

/** Returns the current date in the zone of `useTimeFormat`. It changes at midnight. */
export function useTodayDate() {
  return getLocalDate(useNow(), useTimeFormat().timeZone);
}
