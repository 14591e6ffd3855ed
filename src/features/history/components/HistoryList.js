import { getLocalDate } from '@dosewave/domain';
import { useRouter } from 'expo-router';

import { RecordsPlaceholder } from '../../../components/patient/RecordsPlaceholder.js';
import { Banner, EmptyState, GroupedList, SkeletonList } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatLongDate } from '../../../utils/dateFormats.js';
import { useHistorySections } from '../useHistorySections.js';
import { DayHeader } from './DayHeader.js';
import { IntakeRow } from './IntakeRow.js';
import { SymptomRow } from './SymptomRow.js';

export function HistoryList({ filter, onClearFilter, onOpenDay }) {
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const history = useHistorySections(filter);
  const isFiltered = Object.values(filter).some((value) => value !== null);
  const isFullyLoaded = isHistoryComplete && !history.hasMore;

  const renderRow = (record) =>
    record.drugId ? (
      <IntakeRow intake={record} />
    ) : (
      <SymptomRow symptom={record} onOpenDay={onOpenDay} />
    );

  return (
    <GroupedList
      aria-label="Doses and symptoms"
      sections={history.sections}
      renderRow={renderRow}
      renderSectionHeader={({ section }) => <DayHeader date={section.date} onOpenDay={onOpenDay} />}
      empty={
        isFullyLoaded ? (
          <EmptyHistory isFiltered={isFiltered} onClearFilter={onClearFilter} />
        ) : null
      }
      footer={isHistoryComplete ? <NextPageStatus history={history} /> : <RecordsPlaceholder />}
      onEndReached={history.loadMore}
    />
  );
}

function NextPageStatus({ history: { hasMore, error, loadedStartAt, retry } }) {
  const { timeZone } = useTimeFormat();
  if (!hasMore) return null;
  if (!error) return <SkeletonList label="Loading older entries" />;

  const date = formatLongDate(getLocalDate(loadedStartAt - 1, timeZone));
  return (
    <Banner
      icon="cloud-offline"
      title="Older entries need a connection"
      message={`Any entries from ${date} and earlier could not be loaded.`}
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

function EmptyHistory({ isFiltered, onClearFilter }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel"
        title="Nothing matches"
        message="Try another medicine or other dates."
        action={{ label: 'Clear filters', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="time"
      title="No history yet"
      message="Recorded doses and symptoms appear here."
      action={!isReadOnly && { label: 'Record a dose', onPress: () => router.push('/intake') }}
    />
  );
}
