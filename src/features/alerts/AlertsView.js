import { getLocalDate, groupBy, isAlertOpen } from '@dosewave/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { RecordsPlaceholder } from '../../components/patient/RecordsPlaceholder.js';
import {
  Banner,
  EmptyState,
  GroupedList,
  MedicalNotice,
  SegmentedControl,
} from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { AcknowledgeAllButton } from './components/AcknowledgeAllButton.js';
import { AlertRow } from './components/AlertRow.js';
import { AlertSheet } from './components/AlertSheet.js';
import { useAlerts } from './useAlerts.js';

const SECTION_TITLES = { danger: 'Danger', caution: 'Caution', info: 'Notes' };
const FILTER_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'past', label: 'Past' },
];
const EMPTY_STATES = {
  open: {
    icon: 'notifications',
    title: 'No alerts',
    message: 'Too high a dose, an interaction or a dose left unmarked would show here.',
  },
  expired: {
    icon: 'notifications-off',
    color: 'caution',
    title: 'Doses are not being checked',
    message: 'Only a dose left unmarked would show here.',
  },
  past: {
    icon: 'time',
    title: 'No past alerts',
    message: 'Acknowledged and resolved alerts from the last 90 days are kept here.',
  },
};

function getOpenSections(alerts) {
  const alertsBySeverity = groupBy(alerts.filter(isAlertOpen), ({ severity }) => severity);
  return [...alertsBySeverity].map(([key, data]) => ({ key, title: SECTION_TITLES[key], data }));
}

function getPastSections(alerts, { timeZone, formatDay }) {
  const getTime = ({ plannedAt, lastOccurredAt }) => plannedAt ?? lastOccurredAt;
  const pastAlerts = alerts
    .filter((alert) => !isAlertOpen(alert))
    .sort((first, second) => getTime(second) - getTime(first));
  const alertsByDate = groupBy(pastAlerts, (alert) => getLocalDate(getTime(alert), timeZone));
  return [...alertsByDate].map(([key, data]) => ({ key, title: formatDay(key), data }));
}

/** Open alerts by severity, and past ones by day. The route's `alertId` opens one. */
export function AlertsView() {
  const navigation = useNavigation();
  const { alertId } = useLocalSearchParams();
  const { isReadOnly } = usePatientSource();
  const isHistoryComplete = usePatient((patient) => patient.isHistoryComplete);
  const isExpired = useExpiryStatus()?.status === 'expired';
  const timeFormat = useTimeFormat();
  const alerts = useAlerts();
  const [filter, setFilter] = useState('open');
  const selectedAlert = alerts.find(({ id }) => id === alertId);
  const selectAlert = (id) => navigation.setParams({ alertId: id });
  // With dose checks off, "No alerts" would be a false reassurance.
  const emptyState = EMPTY_STATES[isExpired && filter === 'open' ? 'expired' : filter];

  const header = (
    <>
      <ExpiryBanner />
      {Boolean(alertId) && !selectedAlert && isHistoryComplete && (
        <Banner message="That alert is not on this phone yet. It opens once it has synced." />
      )}
      <SegmentedControl
        label="Alerts to show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  const footer = (
    <>
      {filter === 'open' && !isReadOnly && (
        <AcknowledgeAllButton openAlerts={alerts.filter(isAlertOpen)} />
      )}
      {!isHistoryComplete && <RecordsPlaceholder />}
      <MedicalNotice />
    </>
  );

  return (
    <>
      <GroupedList
        sections={filter === 'open' ? getOpenSections(alerts) : getPastSections(alerts, timeFormat)}
        keyExtractor={({ id }) => id}
        renderRow={(alert) => (
          <AlertRow
            alert={alert}
            isDateHidden={filter === 'past'}
            onPress={() => selectAlert(alert.id)}
          />
        )}
        header={header}
        footer={footer}
        empty={isHistoryComplete ? <EmptyState {...emptyState} /> : null}
      />
      {selectedAlert && (
        <AlertSheet key={alertId} alert={selectedAlert} onClose={() => selectAlert(undefined)} />
      )}
    </>
  );
}
