import { getCurrentPlans, getLocalDate, getPastPlans } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import { EmptyState, GroupedList, IconButton, ListRow, Screen } from '../../components/ui/index.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { capitalize } from '../../utils/capitalize.js';
import { CustomDrugSheet } from '../customDrugs/index.js';
import { PlanRow } from './components/PlanRow.js';
import { getLastDate } from './planDates.js';
import { groupTaperSteps } from './taperGroups.js';

function getSections({ plans, customDrugs, now }) {
  const currentPlans = getCurrentPlans({ plans, now });
  const pastPlans = getPastPlans({ plans, now })
    .filter(({ taperId }) => !taperId || currentPlans.every((plan) => plan.taperId !== taperId))
    .sort((first, second) => (getLastDate(first) < getLastDate(second) ? 1 : -1));
  const getItems = (sectionPlans, isPast) =>
    groupTaperSteps(sectionPlans).map((steps) => ({ key: steps[0].seriesId, steps, isPast }));

  return [
    { key: 'current', title: 'Current', data: getItems(currentPlans, false) },
    {
      key: 'custom',
      title: 'Your own medicines',
      data: customDrugs.map((customDrug) => ({ key: customDrug.id, customDrug })),
    },
    { key: 'past', title: 'Ended', data: getItems(pastPlans, true) },
  ].filter((section) => section.data.length > 0);
}

export function PlansScreen() {
  const router = useRouter();
  const now = useNow();
  const plans = usePatient((patient) => patient.plans);
  const customDrugs = usePatient((patient) => patient.customDrugs);
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const todayDate = getLocalDate(now, useTimeFormat().timeZone);
  const [renamedDrug, setRenamedDrug] = useState(null);
  const addPlan = () => router.push('/plan');

  function renderRow({ steps, isPast, customDrug }) {
    if (steps) return <PlanRow steps={steps} isPast={isPast} todayDate={todayDate} />;
    return (
      <ListRow
        icon="create"
        title={customDrug.name}
        subtitle={capitalize(customDrug.form)}
        onPress={() => setRenamedDrug(customDrug)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="calendar"
      title="No plans yet"
      message="A plan says what you take and when."
      action={{ label: 'Add your first plan', onPress: addPlan }}
    />
  );

  return (
    <Screen
      title="Your plans"
      isScrollable={false}
      actions={<IconButton variant="primary" icon="add" label="Add a plan" onPress={addPlan} />}
    >
      <GroupedList
        sections={getSections({ plans, customDrugs, now })}
        renderRow={renderRow}
        empty={isHistoryComplete ? emptyState : <RecordsPlaceholder />}
      />
      {renamedDrug && (
        <CustomDrugSheet customDrug={renamedDrug} onClose={() => setRenamedDrug(null)} />
      )}
    </Screen>
  );
}
