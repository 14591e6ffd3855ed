import { formatList, getCurves, getDayRange, getDrugName, getLocalDate } from '@dosewave/domain';
import { useMemo } from 'react';

import { LevelsCard } from '../../../components/chart/index.js';
import {
  Banner,
  EmptyState,
  ErrorState,
  SkeletonChart,
  SkeletonList,
  Text,
} from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatLongDate } from '../../../utils/dateFormats.js';
import { useDayRecords } from '../useDayRecords.js';
import { DaySymptoms } from './DaySymptoms.js';

function getUnmodelledDrugNames(catalog, intakes) {
  const names = intakes
    .filter(({ status, drugId }) => status === 'taken' && !catalog.getDrug(drugId)?.covered)
    .map(({ drugId }) => getDrugName(catalog, drugId));
  return [...new Set(names)];
}

export function DayCurves({ date, profile }) {
  const catalog = useCatalog();
  const now = useNow();
  const { timeZone } = useTimeFormat();
  const plans = usePatient((patient) => patient.plans);
  const { startAt, endAt } = getDayRange(date, timeZone);
  const { intakes, symptoms, includesDay, error, retry } = useDayRecords(startAt);
  const curves = useMemo(
    () => getCurves({ catalog, profile, intakes, plans, startAt, endAt, now }),
    [catalog, profile, intakes, plans, startAt, endAt, now],
  );

  if (!includesDay) return <DayPlaceholder hasFailed={Boolean(error)} onRetry={retry} />;

  const isOnDay = ({ at }) => at >= startAt && at < endAt;
  const daySymptoms = symptoms.filter(isOnDay);
  const unmodelledNames = getUnmodelledDrugNames(catalog, intakes.filter(isOnDay));

  return (
    <>
      {error && <MissingDosesBanner onRetry={retry} />}
      {curves.length > 0 ? (
        <LevelsCard
          key={date}
          curves={curves}
          startAt={startAt}
          endAt={endAt}
          now={now}
          markers={daySymptoms}
        />
      ) : (
        <EmptyState
          icon="pulse"
          title="No curve for this day"
          message="No dose that Dosewave can draw was recorded."
        />
      )}
      {unmodelledNames.length > 0 && (
        <Text variant="caption">Taken but not yet modelled: {formatList(unmodelledNames)}.</Text>
      )}
      <DaySymptoms symptoms={daySymptoms} records={{ catalog, profile, intakes, plans, now }} />
    </>
  );
}

function DayPlaceholder({ hasFailed, onRetry }) {
  if (hasFailed) {
    return (
      <ErrorState
        title="This day is not on this phone"
        message="Go online to load its doses."
        onRetry={onRetry}
      />
    );
  }
  return (
    <>
      <SkeletonChart />
      <SkeletonList label="Loading this day" rowCount={2} />
    </>
  );
}

function MissingDosesBanner({ onRetry }) {
  const { timeZone } = useTimeFormat();
  const historyStartAt = usePatient((patient) => patient.historyStartAt);
  const date = formatLongDate(getLocalDate(historyStartAt, timeZone));
  return (
    <Banner
      icon="cloud-offline"
      message={`Doses from ${date} and earlier could not be loaded, so levels may have been higher.`}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
