import { formatDuration, getOccurrenceDose, isSuperseded } from '@dosewave/domain';
import { Banner, Button, ButtonRow } from '../../../components/ui/index.js';
import { useDoseActions } from '../../../hooks/useDoseActions.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { isEarly, isLate } from '../doseStatus.js';
import { DoseCheck } from './DoseCheck.js';

/** The ways to answer the open `doses` of one slot. `onAnswer(action)` closes the sheet and runs it. */
export function DoseAnswers({ doses, now, onAnswer }) {
  const { takeDoses, snoozeDoses, skipDoses } = useDoseActions();
  const plans = usePatient((patient) => patient.plans);
  const { formatTime } = useTimeFormat();
  const plannedAt = doses[0].at;

  const renderButton = (label, action, variant = 'secondary') => (
    <Button label={label} variant={variant} onPress={() => onAnswer(action)} />
  );
  const takeNow = () => takeDoses(doses);
  const skipButton = renderButton('Skip', () => skipDoses(doses));
  const checks = doses.map((dose) => (
    <DoseCheck key={dose.id} dose={getOccurrenceDose(dose, now)} />
  ));

  if (isEarly(doses[0], now)) {
    return (
      <>
        <Banner
          tone="caution"
          title="Take it early?"
          message={`It is not due for another ${formatDuration(plannedAt - now)}.`}
        />
        {checks}
        <ButtonRow>
          {renderButton('Take early', takeNow)}
          {skipButton}
        </ButtonRow>
      </>
    );
  }

  if (doses.some((dose) => isLate(dose, now))) {
    // Once the next dose is due, taking this one as well would double it.
    const canTakeNow = doses.every((occurrence) => !isSuperseded({ plans, occurrence, now }));
    return (
      <>
        <Banner
          tone="caution"
          icon="help-circle"
          title="No dose recorded"
          message="Did you take it? If you are not sure, ask a pharmacist before you take another."
        />
        {renderButton(
          `I took it at ${formatTime(plannedAt)}`,
          () => takeDoses(doses, plannedAt),
          'primary',
        )}
        {canTakeNow && checks}
        <ButtonRow>
          {canTakeNow && renderButton('Take now', takeNow)}
          {skipButton}
        </ButtonRow>
      </>
    );
  }

  return (
    <>
      {checks}
      {renderButton('Take now', takeNow, 'primary')}
      <ButtonRow>
        {renderButton('Snooze', () => snoozeDoses(doses))}
        {skipButton}
      </ButtonRow>
    </>
  );
}
