import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/**
 * Returns true for `DOUBLE_TAP_MS` after each new non-null `trigger`. A button that appears under
 * the finger ignores presses meanwhile, since they are the second tap of a double tap.
 */
export function useDoubleTapGuard(trigger) {
  const [expiredTrigger, setExpiredTrigger] = useState(null);

  useEffect(() => {
    if (trigger === null) return undefined;
    const timer = setTimeout(() => setExpiredTrigger(trigger), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [trigger]);

  return trigger !== null && trigger !== expiredTrigger;
}
