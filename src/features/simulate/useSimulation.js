import {
  findEarliestDoseTime,
  HOUR_MS,
  matchDoseToPlan,
  simulateDose,
  validateDose,
} from '@dosewave/domain';
import { useMemo } from 'react';
import { parseDoseInput } from '../../components/dose/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';

const LEAD_TIME_MS = 4 * HOUR_MS;
const HORIZON_MS = 48 * HOUR_MS;

function runSimulation({ records, drug, doseInput, at, now }) {
  const { error, ...amount } = parseDoseInput({ drug, input: doseInput });
  if (error) return { doseError: error };

  const enteredDose = { drugId: drug.id, ...amount, at };
  const validationError = validateDose({ catalog: records.catalog, dose: enteredDose, now });
  if (validationError?.field === 'doseMg') return { doseError: validationError.message };

  const dose = matchDoseToPlan({ ...records, dose: enteredDose });
  const range = { startAt: at - LEAD_TIME_MS, endAt: at + HORIZON_MS };
  const result = simulateDose({ ...records, ...range, dose, now });
  return {
    dose,
    result,
    earliestAt: result.verdict === 'ok' ? null : findEarliestDoseTime({ ...records, dose, now }),
    timeError: validationError?.message,
  };
}

/**
 * Simulates the entered dose; a null `selectedAt` means now. Returns `{ doseError }`, or
 * `{ dose, result, earliestAt, timeError }`, where `timeError` prevents only recording.
 * It is not deferred, so a verdict is never on screen beside another dose than its own.
 */
export function useSimulation({ drug, doseInput, selectedAt }) {
  const records = usePatientRecords();
  const now = useNow();
  return useMemo(
    () => runSimulation({ records, drug, doseInput, at: selectedAt ?? now, now }),
    [records, drug, doseInput, selectedAt, now],
  );
}
