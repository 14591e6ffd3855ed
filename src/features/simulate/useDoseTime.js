import { HOUR_MS } from '@dosewave/domain';
import { useState } from 'react';

const PAST_SELECTION_LIFETIME_MS = 2 * HOUR_MS;

/**
 * Holds the instant of the simulated dose; a null `selectedAt` means now. The tab stays mounted, so
 * a selection expires: a future one when it has passed, and a past one 2 h after it was made.
 * Otherwise a later dose would be checked and recorded at the wrong time.
 */
export function useDoseTime(now) {
  const [selection, setSelection] = useState(null);
  const selectedAt = selection && now < selection.expiresAt ? selection.at : null;
  return {
    selectedAt,
    isFuture: selectedAt !== null && selectedAt > now,
    selectTime: (at) =>
      setSelection({ at, expiresAt: at > now ? at : now + PAST_SELECTION_LIFETIME_MS }),
  };
}
