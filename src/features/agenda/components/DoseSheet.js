import { isAnswered } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { Banner, BottomSheet, Button } from '../../../components/ui/index.js';
import { useDoseActions } from '../../../hooks/useDoseActions.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DOSE_STATUSES } from '../doseStatus.js';
import { DoseAnswers } from './DoseAnswers.js';
import { DoseSummary } from './DoseSummary.js';

function RecordedAnswer({ dose, onAnswer }) {
  const router = useRouter();
  const { unmarkDose } = useDoseActions();
  const { formatDayTime } = useTimeFormat();
  const { label, icon, tone } = DOSE_STATUSES[dose.status];
  const isTaken = dose.status === 'taken';
  const editIntake = () =>
    router.push({ pathname: '/intake', params: { intakeId: dose.intake.id } });

  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={isTaken ? `${label} · ${formatDayTime(dose.intake.at)}` : label}
        message={dose.name}
      />
      {isTaken && (
        <Button
          variant="secondary"
          label="Change the time or amount"
          onPress={() => onAnswer(editIntake)}
        />
      )}
      <Button
        variant="secondary"
        label={isTaken ? 'Mark as not taken' : 'Undo skip'}
        onPress={() => onAnswer(() => unmarkDose(dose))}
      />
    </>
  );
}

/** The details and actions of the doses that `controls` (see `useDoseControls`) has opened. */
export function DoseSheet({ controls, now }) {
  const { selectedDoses, closeDoses } = controls;
  const router = useRouter();
  const { formatDayAtTime } = useTimeFormat();
  if (selectedDoses.length === 0) return null;

  const [{ at, seriesId }] = selectedDoses;
  const openDoses = selectedDoses.filter((dose) => !isAnswered(dose));
  const editPlan = () => router.push({ pathname: '/plan', params: { seriesId } });

  function runAction(action) {
    closeDoses();
    action();
  }

  return (
    <BottomSheet title={formatDayAtTime(at)} onClose={closeDoses}>
      {openDoses.map((dose) => (
        <DoseSummary
          key={dose.id}
          name={dose.name}
          drug={dose.drug}
          plan={dose.plan}
          onPress={openDoses.length > 1 ? () => controls.openDoses([dose]) : undefined}
        />
      ))}
      {openDoses.length > 0 ? (
        <DoseAnswers doses={openDoses} now={now} onAnswer={runAction} />
      ) : (
        <RecordedAnswer dose={selectedDoses[0]} onAnswer={runAction} />
      )}
      {selectedDoses.length === 1 && (
        <Button variant="text" label="Edit plan" onPress={() => runAction(editPlan)} />
      )}
    </BottomSheet>
  );
}
