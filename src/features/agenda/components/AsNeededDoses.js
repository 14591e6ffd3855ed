import { formatDrugDose, getCurrentPlans, getLocalDate } from '@dosewave/domain';
import { useState } from 'react';
import { DrugTile } from '../../../components/dose/index.js';
import { ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { AsNeededSheet } from './AsNeededSheet.js';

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
