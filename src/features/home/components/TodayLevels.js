import { getCurves, getDayRange, getLocalDate } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { ChartHelpButton, LevelsCard } from '../../../components/chart/index.js';
import { ProfilePrompt } from '../../../components/patient/ProfilePrompt.js';
import { RecordsPlaceholder } from '../../../components/patient/RecordsPlaceholder.js';
import { Card, EmptyState } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';

/** Today's chart, or the reason why there is none. */
export function TodayLevels() {
  const records = usePatientRecords();
  if (!records.isHistoryComplete) return <RecordsPlaceholder hasChart />;
  return records.profile ? <DayChart records={records} /> : <ProfilePrompt />;
}

function DayChart({ records }) {
  const { isReadOnly } = usePatientSource();
  const now = useNow();
  const { timeZone } = useTimeFormat();
  const { startAt, endAt } = getDayRange(getLocalDate(now, timeZone), timeZone);
  const curves = useMemo(
    () => getCurves({ ...records, startAt, endAt, now }),
    [records, startAt, endAt, now],
  );

  if (curves.length === 0) {
    return (
      <NoCurves
        hasRecords={records.plans.length + records.intakes.length > 0}
        isReadOnly={isReadOnly}
      />
    );
  }
  return (
    <LevelsCard
      title={isReadOnly ? 'Levels today' : 'In your body'}
      action={<ChartHelpButton />}
      curves={curves}
      startAt={startAt}
      endAt={endAt}
      now={now}
    />
  );
}

function NoCurves({ hasRecords, isReadOnly }) {
  const router = useRouter();
  return (
    <Card>
      {hasRecords || isReadOnly ? (
        <EmptyState
          icon="pulse"
          title="No curve today"
          message="A curve appears when a modelled medicine is taken or planned."
        />
      ) : (
        <EmptyState
          icon="medical"
          title="Add your first medicine"
          message="Make a plan with its dose and times. Dosewave reminds you, and shows here when it is working."
          action={{ label: 'Add a plan', onPress: () => router.push('/plan') }}
        />
      )}
    </Card>
  );
}
