import { formatTimeOfDay, getRecommendations } from '@dosewave/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';

function selectRecords({ userId, profile, intakes, plans, inventories, isHistoryComplete }) {
  return { userId, profile, intakes, plans, inventories, isHistoryComplete };
}

/** Returns the recommendations that apply now, most urgent first, split by whether dismissed. */
export function useRecommendations() {
  const catalog = useCatalog();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const records = usePatient(useShallow(selectRecords));
  const dismissals = usePatient((patient) => patient.recommendations);

  const recommendations = useMemo(
    () =>
      getRecommendations({
        ...records,
        catalog,
        now,
        formatDayTime: timeFormat.formatDayTime,
        formatTimeOfDay: (time) => formatTimeOfDay(time, timeFormat),
      }),
    [records, catalog, now, timeFormat],
  );
  const isDismissed = ({ id }) =>
    dismissals.some((dismissal) => dismissal.id === id && dismissal.dismissed);
  return {
    recommendations: recommendations.filter((recommendation) => !isDismissed(recommendation)),
    dismissedRecommendations: recommendations.filter(isDismissed),
  };
}
