import { useState } from 'react';

/**
 * Holds the instant of the simulated dose; a null `selectedAt` means now. A future instant becomes
 * null once it has passed: the tab stays mounted, and a dose taken hours later would otherwise be
 * recorded too early.
 */
export function useDoseTime(now) {
  const [selection, setSelection] = useState({ at: null, wasFuture: false });
  const isFuture = selection.at !== null && selection.at > now;
  return {
    selectedAt: selection.wasFuture && !isFuture ? null : selection.at,
    isFuture,
    selectTime: (at) => setSelection({ at, wasFuture: at !== null && at > now }),
  };
}
