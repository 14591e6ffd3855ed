import { MINUTE_MS } from '@dosewave/domain';
import { useEffect, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ClientContext.js';
import { usePatient } from './usePatient.js';

/**
 * Returns the current instant. It is read again at each minute, on foreground, and when intakes,
 * plans or symptoms change, so that a record that was just written is never in the future.
 */
export function useNow() {
  const { clock } = useServices();
  const intakes = usePatient((patient) => patient.intakes);
  const plans = usePatient((patient) => patient.plans);
  const symptoms = usePatient((patient) => patient.symptoms);
  const [tickCount, countTick] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const timer = setTimeout(countTick, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', countTick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, tickCount]);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- the extra dependencies invalidate the reading
  return useMemo(() => clock.getNow(), [clock, tickCount, intakes, plans, symptoms]);
}
