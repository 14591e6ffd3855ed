import { MedicalNotice, ScrollContent } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { DueDoses, NextDoses } from '../agenda/index.js';
import { OpenAlerts } from '../alerts/index.js';
import { TimeZonePrompt } from '../plans/index.js';
import { PendingProposals } from '../proposals/index.js';
import { TopRecommendation } from '../recommendations/index.js';
import { Shortcuts } from './components/Shortcuts.js';
import { TodayLevels } from './components/TodayLevels.js';

/** The content of Home, for the patient and for the Mirror view. */
export function HomeView() {
  const { isReadOnly } = usePatientSource();
  return (
    <ScrollContent>
      <ExpiryBanner />
      <TimeZonePrompt />
      <DueDoses />
      <PendingProposals />
      <TodayLevels />
      <OpenAlerts />
      <NextDoses />
      <TopRecommendation />
      {!isReadOnly && <Shortcuts />}
      <MedicalNotice />
    </ScrollContent>
  );
}
