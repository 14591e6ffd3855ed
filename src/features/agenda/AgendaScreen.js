import { formatDate } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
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

/** The width, at the default text size, that the title and both header controls need. */
const FULL_HEADER_WIDTH = 320;

export function AgendaScreen() {
  const router = useRouter();
  const now = useNow();
  const calendar = useAgendaCalendar(now);
  const hasPlans = usePatient((patient) => patient.plans.some((plan) => plan.validFrom !== null));
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const [mode, setMode] = useState('day');
  const addPlan = () => router.push('/plan');

  const { width, fontScale } = useWindowDimensions();
  const isModeInHeader = width / fontScale >= FULL_HEADER_WIDTH;
  const modeControl = hasPlans && (
    <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
  );
  const actions = (
    <>
      {isModeInHeader && modeControl}
      <IconButton variant="primary" icon="add" label="Add a plan" onPress={addPlan} />
    </>
  );

  return (
    <Screen title="Agenda" overline={formatDate(calendar.date, 'MMMM')} actions={actions}>
      {!isModeInHeader && modeControl}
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
