import { formatPeriod, PERIOD_DAY_COUNTS } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import {
  Card,
  EmptyState,
  MedicalNotice,
  ScrollContent,
  SectionTitle,
} from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { AdherenceCard } from './components/AdherenceCard.js';
import { BandTimeCard } from './components/BandTimeCard.js';
import { DrugAdherenceCard } from './components/DrugAdherenceCard.js';
import { SymptomsCard, UnscheduledUseCard } from './components/FrequencyCards.js';
import { MissedDosesCard } from './components/MissedDosesCard.js';
import { PeriodControl } from './components/PeriodControl.js';
import { TimingCard } from './components/TimingCard.js';
import { useInsights } from './useInsights.js';

/** The current patient's adherence, levels, as-needed use and symptoms over a chosen period. */
export function InsightsView() {
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const [dayCount, setDayCount] = useState(PERIOD_DAY_COUNTS[0]);
  const shownDayCount = useDeferredValue(dayCount);

  return (
    <ScrollContent>
      <ExpiryBanner />
      <PeriodControl value={dayCount} onChange={setDayCount} />
      {isHistoryComplete ? <InsightCards dayCount={shownDayCount} /> : <RecordsPlaceholder />}
      <MedicalNotice />
    </ScrollContent>
  );
}

const InsightCards = memo(function InsightCards({ dayCount }) {
  const { period, adherence, drugs, timing, dayParts, unscheduledUses, symptoms } =
    useInsights(dayCount);
  if (drugs.length + unscheduledUses.length + symptoms.length === 0) {
    return <NoInsights dayCount={dayCount} />;
  }

  return (
    <>
      <SectionTitle>{formatPeriod(period)}</SectionTitle>
      {drugs.length > 0 && <AdherenceCard adherence={adherence} period={period} />}
      {drugs.length > 1 && <DrugAdherenceCard drugs={drugs} period={period} />}
      {timing.taken > 0 && <TimingCard timing={timing} />}
      {adherence.counts.missed > 0 && <MissedDosesCard dayParts={dayParts} />}
      <BandTimeCard key={dayCount} period={period} />
      {unscheduledUses.length > 0 && <UnscheduledUseCard uses={unscheduledUses} period={period} />}
      {symptoms.length > 0 && <SymptomsCard symptoms={symptoms} period={period} />}
    </>
  );
});

function NoInsights({ dayCount }) {
  const router = useRouter();
  const { isReadOnly } = usePatientSource();
  return (
    <Card>
      <EmptyState
        icon="stats-chart"
        title={`Nothing in the last ${dayCount} days`}
        message="Patterns appear here once doses or symptoms are recorded."
        action={!isReadOnly && { label: 'Open Agenda', onPress: () => router.navigate('/agenda') }}
      />
    </Card>
  );
}
