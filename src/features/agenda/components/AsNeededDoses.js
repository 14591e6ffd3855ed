import { formatDrugDose, getCurrentPlans, getLocalDate } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { DrugTile } from '../../../components/dose/index.js';
import {
  BottomSheet,
  Button,
  ListGroup,
  ListRow,
  MedicalNotice,
} from '../../../components/ui/index.js';
import { ExpiryBanner } from '../../../components/verdict/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useRecordIntake } from '../../../hooks/useRecordIntake.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DoseCheck } from './DoseCheck.js';
import { DoseSummary } from './DoseSummary.js';

/** Gives the verdict on the usual dose of an as-needed `plan` before it is recorded. */
function AsNeededSheet({ name, drug, plan, now, onClose }) {
  const router = useRouter();
  const { clock } = useServices();
  const recordIntake = useRecordIntake();
  const { id: planId, drugId, doseMg, unitCount } = plan;
  const dose = { planId, drugId, doseMg, unitCount, at: now };

  // Each call would store a new intake, so a double tap must run it once.
  const take = useAsyncAction(() => {
    onClose();
    return recordIntake({ ...dose, at: clock.getNow() });
  });

  function simulateOtherDose() {
    onClose();
    router.navigate({ pathname: '/simulate', params: { drugId } });
  }

  const footer = (
    <>
      <Button label="Record as taken" onPress={take.run} />
      <Button variant="text" label="Another amount or time" onPress={simulateOtherDose} />
    </>
  );

  return (
    <BottomSheet title="Take a dose now?" footer={footer} onClose={onClose}>
      <DoseSummary name={name} drug={drug} plan={plan} />
      <ExpiryBanner />
      <DoseCheck dose={dose} showsOk />
      <MedicalNotice />
    </BottomSheet>
  );
}

function AsNeededRow({ plan, now }) {
  const { isReadOnly } = usePatientSource();
  const { formatDayTime } = useTimeFormat();
  const drug = useCatalog().getDrug(plan.drugId);
  const intakes = usePatient((patient) => patient.intakes);
  const [isOpen, setIsOpen] = useState(false);
  const name = formatDrugDose({ ...plan, drug });
  const lastIntake = intakes.findLast(
    ({ drugId, status }) => drugId === plan.drugId && status === 'taken',
  );

  return (
    <>
      <ListRow
        leading={<DrugTile drug={drug} />}
        title={name}
        subtitle={
          lastIntake ? `Last taken ${formatDayTime(lastIntake.at)}` : 'No recent dose recorded'
        }
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <AsNeededSheet
          name={name}
          drug={drug}
          plan={plan}
          now={now}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** The plans without fixed times. Their usual dose takes two taps. */
export function AsNeededDoses({ now }) {
  const plans = usePatient((patient) => patient.plans);
  const asNeededPlans = getCurrentPlans({ plans, now }).filter(
    (plan) =>
      plan.recurrence.type === 'asNeeded' && plan.startDate <= getLocalDate(now, plan.timeZone),
  );
  if (asNeededPlans.length === 0) return null;

  return (
    <ListGroup title="As needed">
      {asNeededPlans.map((plan) => (
        <AsNeededRow key={plan.seriesId} plan={plan} now={now} />
      ))}
    </ListGroup>
  );
}
