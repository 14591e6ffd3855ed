import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Column, Screen, SegmentedControl } from '../../components/ui/index.js';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useUnitSystem } from '../../hooks/useUnitSystem.js';
import { AlertsView } from '../alerts/index.js';
import { HistoryView } from '../history/index.js';
import { HomeView } from '../home/index.js';
import { InsightsView } from '../insights/index.js';
import { LinkedPatient } from '../patients/index.js';
import { PatientPlansView, PrescribeButton } from '../prescribe/index.js';
import { MirrorStatus } from './components/MirrorStatus.js';
import { ProfileButton } from './components/ProfileButton.js';
import { UnviewedAlertBar } from './components/UnviewedAlertBar.js';
import { formatProfileLine } from '../../utils/describeProfile.js';
import { createStyles } from './MirrorScreen.style.js';
import { useMarkViewed } from './useMarkViewed.js';

const SECTIONS = [
  { value: 'home', label: 'Today', View: HomeView },
  { value: 'plans', label: 'Plans', View: PatientPlansView },
  { value: 'history', label: 'History', View: HistoryView },
  { value: 'insights', label: 'Insights', View: InsightsView },
  { value: 'alerts', label: 'Alerts', View: AlertsView },
];

/** A live, read-only copy of the screens of `patientId`. The route's `alertId` opens that alert. */
export function MirrorScreen() {
  const { patientId, alertId } = useLocalSearchParams();
  return (
    <LinkedPatient patientId={patientId}>
      {(link) => <Mirror link={link} alertId={alertId} />}
    </LinkedPatient>
  );
}

function Mirror({ link, alertId }) {
  const { patientName, lastSyncedAt, alerts } = link.summary;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const profile = usePatient((patient) => patient.profile);
  const unitSystem = useUnitSystem();
  const now = useNow();
  const [sectionName, setSectionName] = useState('home');
  if (alertId && sectionName !== 'alerts') setSectionName('alerts');
  const { View } = SECTIONS.find(({ value }) => value === sectionName);
  useMarkViewed(link, alertId);

  function selectSection(name) {
    navigation.setParams({ alertId: undefined });
    setSectionName(name);
  }

  return (
    <Screen
      title={patientName}
      overline={profile && formatProfileLine(profile, { unitSystem, now })}
      actions={profile && <ProfileButton profile={profile} />}
      footer={profile && <PrescribeButton />}
      isScrollable={false}
    >
      <Column gap="sm" style={styles.toolbar}>
        <MirrorStatus profile={profile} lastSyncedAt={lastSyncedAt} now={now} />
        <UnviewedAlertBar alerts={alerts} />
        <SegmentedControl
          label="Records to show"
          options={SECTIONS}
          value={sectionName}
          onChange={selectSection}
        />
      </Column>
      <View />
    </Screen>
  );
}
