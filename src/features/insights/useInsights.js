import { getInsights } from '@dosewave/domain';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

/** Returns the current patient's insights for the last `dayCount` days. */
export function useInsights(dayCount) {
  const records = usePatientRecords();
  const symptoms = usePatient((patient) => patient.symptoms);
  const historyStartAt = usePatient((patient) => patient.historyStartAt);
  const { timeZone } = useTimeFormat();
  const now = useNow();
  return useMemo(
    () => getInsights({ ...records, symptoms, historyStartAt, dayCount, timeZone, now }),
    [records, symptoms, historyStartAt, dayCount, timeZone, now],
  );
}
