import { formatTimeOfDay, getRecommendations } from '@dosewave/domain';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';
import { useSupplyRecords } from '../../hooks/useSupplyRecords.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

/** Returns the recommendations that apply now, most urgent first, split by whether dismissed. */
export function useRecommendations() {
  const now = useNow();
  const timeFormat = useTimeFormat();
  const records = usePatientRecords();
  const supplyRecords = useSupplyRecords();
  const userId = usePatient((patient) => patient.userId);
  const dismissals = usePatient((patient) => patient.recommendations);

  const recommendations = useMemo(
    () =>
      getRecommendations({
        ...records,
        ...supplyRecords,
        userId,
        now,
        formatDayTime: timeFormat.formatDayTime,
        formatTimeOfDay: (time) => formatTimeOfDay(time, timeFormat),
      }),
    [records, supplyRecords, userId, now, timeFormat],
  );
  const isDismissed = ({ id }) =>
    dismissals.some((dismissal) => dismissal.id === id && dismissal.dismissed);
  return {
    recommendations: recommendations.filter((recommendation) => !isDismissed(recommendation)),
    dismissedRecommendations: recommendations.filter(isDismissed),
  };
}
