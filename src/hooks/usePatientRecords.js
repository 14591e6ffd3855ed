import { useShallow } from 'zustand/react/shallow';
import { useCatalog } from './useCatalog.js';
import { usePatient } from './usePatient.js';

/** Returns the arguments that the domain's simulations share, as one stable object. */
export function usePatientRecords() {
  const catalog = useCatalog();
  return usePatient(
    useShallow(({ profile, intakes, plans, isHistoryComplete }) => ({
      catalog,
      profile,
      intakes,
      plans,
      isHistoryComplete,
    })),
  );
}
