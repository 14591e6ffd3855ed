import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Column, Screen } from '../../components/ui/index.js';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useUnitSystem } from '../../hooks/useUnitSystem.js';
import { MAX_HEADER_FONT_SCALE } from '../../styles/theme.js';
import { formatProfileLine } from '../../utils/describeProfile.js';
import { AlertsView } from '../alerts/index.js';
import { HistoryView } from '../history/index.js';
import { HomeView } from '../home/index.js';
import { InsightsView } from '../insights/index.js';
import { LinkedPatient, ProfileFlags } from '../patients/index.js';
import { PatientPlansView, PrescribeButton } from '../prescribe/index.js';
import { MirrorStatus } from './components/MirrorStatus.js';
import { ProfileButton } from './components/ProfileButton.js';
import { SectionTabs } from './components/SectionTabs.js';
import { UnviewedAlertBar } from './components/UnviewedAlertBar.js';
import { createStyles } from './MirrorScreen.style.js';
import { useMarkViewed } from './useMarkViewed.js';

const SECTION_VIEWS = {
  Today: HomeView,
  Alerts: AlertsView,
  Plans: PatientPlansView,
  History: HistoryView,
  Insights: InsightsView,
};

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
  const [sectionName, setSectionName] = useState('Today');
  if (alertId && sectionName !== 'Alerts') setSectionName('Alerts');
  const SectionView = SECTION_VIEWS[sectionName];
  useMarkViewed(link, alertId);

  function selectSection(name) {
    navigation.setParams({ alertId: undefined });
    setSectionName(name);
  }

  return (
    <Screen
      title={patientName}
      overline={profile && formatProfileLine(profile, { unitSystem, now })}
      actions={profile && <ProfileButton patientName={patientName} profile={profile} />}
      footer={profile && <PrescribeButton />}
      isScrollable={false}
    >
      <Column gap="xs" style={styles.toolbar}>
        <MirrorStatus lastSyncedAt={lastSyncedAt} now={now} />
        <ProfileFlags numberOfLines={3} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} />
        <UnviewedAlertBar alerts={alerts} />
      </Column>
      <SectionTabs
        names={Object.keys(SECTION_VIEWS)}
        selectedName={sectionName}
        onSelect={selectSection}
      />
      <SectionView />
    </Screen>
  );
}
