import { useMemo } from 'react';
import { EmptyState, GroupedList, MedicalNotice, Screen } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useNow } from '../../hooks/useNow.js';
import { PatientAlertRow } from './components/PatientAlertRow.js';
import { PatientDataPlaceholder } from './components/PatientDataPlaceholder.js';
import { getAlertSections } from './linkSummaries.js';
import { usePatientLinks } from './PatientLinksContext.js';
import { useOpenMirror } from './useOpenMirror.js';

/** The professional's Alerts tab: the worst and latest open alerts of each patient. */
export function PatientAlertsScreen() {
  const links = usePatientLinks();
  const now = useNow();
  const openMirror = useOpenMirror();
  const sections = useMemo(() => getAlertSections(links ?? []), [links]);

  const empty = links ? (
    <EmptyState
      icon="notifications"
      title="No alerts"
      message="Your patients’ open alerts, and those that they send you, show here."
    />
  ) : (
    <PatientDataPlaceholder />
  );

  return (
    <Screen title="Alerts" overline="All your patients" isScrollable={false}>
      <GroupedList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderRow={(alert) => (
          <PatientAlertRow
            alert={alert}
            now={now}
            onPress={() => openMirror({ patientId: alert.patientId, alertId: alert.id })}
          />
        )}
        header={<ExpiryBanner />}
        footer={sections.length > 0 && <MedicalNotice />}
        empty={empty}
      />
    </Screen>
  );
}
