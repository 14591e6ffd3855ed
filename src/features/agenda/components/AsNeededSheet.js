import { evaluateDose, findEarliestDoseTime } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { UnsyncedDosesNotice } from '../../../components/patient/UnsyncedDosesNotice.js';
import {
  Banner,
  BottomSheet,
  Button,
  ButtonRow,
  MedicalNotice,
} from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { useRecordIntake } from '../../../hooks/useRecordIntake.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DoseSummary } from './DoseSummary.js';

/** Gives the verdict on the usual dose of an as-needed `plan` before it is recorded. */
export function AsNeededSheet({ name, drug, plan, now, onClose }) {
  const router = useRouter();
  const { clock } = useServices();
  const records = usePatientRecords();
  const recordIntake = useRecordIntake();
  const { formatDayTime } = useTimeFormat();
  const { id: planId, drugId, doseMg, unitCount } = plan;
  const dose = { planId, drugId, doseMg, unitCount, at: now };

  const { verdict, findings } = evaluateDose({ ...records, dose, now });
  const hasWarning = verdict === 'caution' || verdict === 'danger';
  const earliestAt = hasWarning ? findEarliestDoseTime({ ...records, dose, now }) : null;

  // Each call would store a new intake, so a double tap must run it once.
  const request = useAsyncAction(() => {
    onClose();
    return recordIntake({ ...dose, at: clock.getNow() });
  });

  function simulateOtherDose() {
    onClose();
    router.navigate({ pathname: '/simulate', params: { drugId } });
  }

  const footer = (
    <>
      <ButtonRow>
        {verdict === 'danger' && <Button label="Not now" onPress={onClose} />}
        <Button
          variant={hasWarning ? 'secondary' : 'primary'}
          label="Record as taken"
          onPress={request.run}
        />
      </ButtonRow>
      <Button variant="text" label="Another amount or time" onPress={simulateOtherDose} />
    </>
  );

  return (
    <BottomSheet title="Take a dose now?" footer={footer} onClose={onClose}>
      <DoseSummary name={name} drug={drug} plan={plan} />
      <ExpiryBanner />
      {earliestAt > now && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={`Wait until ${formatDayTime(earliestAt)} to stay within the limits.`}
        />
      )}
      <VerdictCard verdict={verdict} findings={findings} />
      <UnsyncedDosesNotice />
      <MedicalNotice />
    </BottomSheet>
  );
}
