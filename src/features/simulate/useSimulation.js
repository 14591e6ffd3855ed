import {
  findEarliestDoseTime,
  HOUR_MS,
  matchDoseToPlan,
  simulateDose,
  validateDose,
} from '@dosewave/domain';
import { useMemo } from 'react';
import { parseDoseInput } from '../../components/dose/index.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';

const LEAD_TIME_MS = 4 * HOUR_MS;
const HORIZON_MS = 48 * HOUR_MS;

function runSimulation({ records, drug, doseInput, at, now }) {
  const { error, ...amount } = parseDoseInput({ drug, input: doseInput });
  if (error) return { inputError: error };

  const enteredDose = { drugId: drug.id, ...amount, at };
  const validationError = validateDose({ catalog: records.catalog, dose: enteredDose, now });
  if (validationError?.field === 'doseMg') return { amountError: validationError.message };

  const dose = matchDoseToPlan({ ...records, dose: enteredDose });
  const range = { startAt: at - LEAD_TIME_MS, endAt: at + HORIZON_MS };
  const result = simulateDose({ ...records, ...range, dose, now });
  return {
    dose,
    result,
    earliestAt: result.verdict === 'ok' ? null : findEarliestDoseTime({ ...records, dose, now }),
    isRecordable: validationError === null,
  };
}

/**
 * Simulates the entered dose; a null `selectedAt` means now. Returns `{ inputError }` for text
 * that is no amount, `{ amountError }` for an amount that is too large to record, or
 * `{ dose, result, earliestAt, isRecordable }`. A dose too far ahead is not recordable.
 * It is not deferred, so a verdict is never on screen beside another dose than its own.
 */
export function useSimulation({ drug, doseInput, selectedAt, now }) {
  const records = usePatientRecords();
  return useMemo(
    () => runSimulation({ records, drug, doseInput, at: selectedAt ?? now, now }),
    [records, drug, doseInput, selectedAt, now],
  );
}
