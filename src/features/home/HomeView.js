import { MedicalNotice, ScrollContent } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { DoseProgress, DueDoses, NextDoses } from '../agenda/index.js';
import { OpenAlerts, useAlerts } from '../alerts/index.js';
import { TimeZonePrompt } from '../plans/index.js';
import { PendingProposals } from '../proposals/index.js';
import { TopRecommendation } from '../recommendations/index.js';
import { Shortcuts } from './components/Shortcuts.js';
import { TodayLevels } from './components/TodayLevels.js';

/** Home without its header, for the Mirror view. */
export function HomeView() {
  return <HomeContent alerts={useAlerts()} />;
}

/** Takes `alerts` from its parent, so that the header's bell shares one derivation with it. */
export function HomeContent({ alerts }) {
  const { isReadOnly } = usePatientSource();
  const dangerAlerts = alerts.filter(({ severity }) => severity === 'danger');
  const otherAlerts = alerts.filter(({ severity }) => severity !== 'danger');
  return (
    <ScrollContent>
      <ExpiryBanner />
      <TimeZonePrompt />
      <DueDoses />
      <OpenAlerts title="Needs attention" alerts={dangerAlerts} />
      <DoseProgress />
      <PendingProposals />
      <TodayLevels />
      <OpenAlerts title="Open alerts" alerts={otherAlerts} />
      <NextDoses />
      <TopRecommendation />
      {!isReadOnly && <Shortcuts />}
      <MedicalNotice />
    </ScrollContent>
  );
}
