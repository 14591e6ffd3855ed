import { IntakeWarningSheet } from '../../agenda/index.js';
import { PushEffects } from '../../alerts/index.js';
import { SharedFileCleanup } from '../../export/index.js';
import { EarlierUsageLoader } from '../../inventory/index.js';
import { DangerBanner } from '../../patients/index.js';
import { ReminderEffects } from '../../reminders/index.js';

/** Components that run in the background or show over any screen. */
export function SessionEffects({ stage }) {
  return (
    <>
      <ReminderEffects />
      <SharedFileCleanup />
      {stage === 'patient' && <IntakeWarningSheet />}
      {stage === 'patient' && <EarlierUsageLoader />}
      {(stage === 'patient' || stage === 'hcp') && <PushEffects />}
      {stage === 'hcp' && <DangerBanner />}
    </>
  );
}
