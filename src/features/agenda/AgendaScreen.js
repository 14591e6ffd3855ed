import { formatDate } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import { EmptyState, IconButton, Screen, SegmentedControl } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { TimeZonePrompt } from '../plans/index.js';
import { PendingProposals } from '../proposals/index.js';
import { ReminderWarning } from '../reminders/index.js';
import { AgendaCalendar } from './components/AgendaCalendar.js';
import { useAgendaCalendar } from './useAgendaCalendar.js';

const MODE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

export function AgendaScreen() {
  const router = useRouter();
  const now = useNow();
  const calendar = useAgendaCalendar(now);
  const hasPlans = usePatient((patient) => patient.plans.some((plan) => plan.validFrom !== null));
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const [mode, setMode] = useState('day');
  const addPlan = () => router.push('/plan');

  const actions = (
    <>
      {hasPlans && (
        <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      <IconButton variant="primary" icon="add" label="Add a plan" onPress={addPlan} />
    </>
  );

  return (
    <Screen title="Agenda" overline={formatDate(calendar.date, 'MMMM')} actions={actions}>
      <ReminderWarning />
      <TimeZonePrompt isPersistent />
      <PendingProposals />
      {!isHistoryComplete && <RecordsPlaceholder />}
      {hasPlans && (
        <AgendaCalendar calendar={calendar} mode={mode} now={now} onChangeMode={setMode} />
      )}
      {isHistoryComplete && !hasPlans && (
        <EmptyState
          icon="calendar"
          title="Nothing planned yet"
          message="Add what you take and when. Dosewave checks the plan and reminds you."
          action={{ label: 'Add your first plan', onPress: addPlan }}
        />
      )}
    </Screen>
  );
}
