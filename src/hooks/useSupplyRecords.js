import { useShallow } from 'zustand/react/shallow';
import { usePatient } from './usePatient.js';
import { usePreferences } from './usePreferences.js';
import { useTimeFormat } from './useTimeFormat.js';

/** Returns what `getSupplies` needs beside the catalog, plans and intakes, as one stable object. */
export function useSupplyRecords() {
  const earlierUsages = usePreferences((preferences) => preferences.earlierUsages);
  const { timeZone } = useTimeFormat();
  return usePatient(
    useShallow(({ inventories, historyStartAt, isHistoryComplete }) => ({
      inventories,
      earlierUsages,
      historyStartAt,
      isHistoryComplete,
      timeZone,
    })),
  );
}
