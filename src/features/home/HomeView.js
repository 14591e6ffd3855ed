import { MedicalNotice, ScrollContent } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { Shortcuts } from './components/Shortcuts.js';
import { TodayLevels } from './components/TodayLevels.js';

/** The content of Home, for the patient and for the Mirror view. */
export function HomeView() {
  const { isReadOnly } = usePatientSource();
  return (
    <ScrollContent>
      <ExpiryBanner />
      <TodayLevels />
      {!isReadOnly && <Shortcuts />}
      <MedicalNotice />
    </ScrollContent>
  );
}
