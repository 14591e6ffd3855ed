import { findNextSeriesOccurrence, formatDuration } from '@dosewave/domain';
import { Banner, Button, ButtonRow } from '../../../components/ui/index.js';
import { useDoseActions } from '../../../hooks/useDoseActions.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { isEarly, isLate } from '../doseStatus.js';
import { DoseChecks } from './DoseChecks.js';
import { MissedDoseAdvice } from './MissedDoseAdvice.js';

/** Returns the first instant at which a plan of `doses` has another dose, or Infinity. */
function getNextDoseAt(plans, doses) {
  return Math.min(
    ...doses.map(
      ({ seriesId, at }) => findNextSeriesOccurrence({ plans, seriesId, at })?.at ?? Infinity,
    ),
  );
}

/** The ways to answer the open `doses` of one slot. `onAnswer(action)` closes the sheet and runs it. */
export function DoseAnswers({ doses, now, onAnswer }) {
  const { takeDoses, snoozeDoses, skipDoses } = useDoseActions();
  const plans = usePatient((patient) => patient.plans);
  const { formatTime, formatDayTime } = useTimeFormat();
  const plannedAt = doses[0].at;

  const renderButton = (label, action, variant = 'secondary') => (
    <Button label={label} variant={variant} onPress={() => onAnswer(action)} />
  );
  const takeNow = () => takeDoses(doses);
  const skipSlot = () => skipDoses(doses);
  const skipButton = renderButton('Skip', skipSlot);
  const checks = <DoseChecks doses={doses} now={now} />;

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
    const pronoun = doses.length === 1 ? 'it' : 'them';
    const nextDoseAt = getNextDoseAt(plans, doses);
    // Once the next dose is due, taking this one as well would double it.
    const canTakeNow = now < nextDoseAt;
    const isNextDoseNearer = nextDoseAt - now < now - plannedAt;
    return (
      <>
        <Banner
          tone="caution"
          icon="help-circle"
          title="No dose recorded"
          message={`Did you take ${pronoun}? If you are not sure, ask a pharmacist before you take more.`}
        />
        {renderButton(
          `I took ${pronoun} at ${formatTime(plannedAt)}`,
          () => takeDoses(doses, plannedAt),
          'primary',
        )}
        {canTakeNow && (
          <>
            {isNextDoseNearer && (
              <Banner
                tone="caution"
                title={`Next dose: ${formatDayTime(nextDoseAt)}`}
                message={`Taking ${pronoun} now puts two doses ${formatDuration(nextDoseAt - now)} apart.`}
              />
            )}
            <MissedDoseAdvice doses={doses} />
            {checks}
          </>
        )}
        <ButtonRow>
          {canTakeNow && renderButton('Take now', takeNow)}
          {canTakeNow ? skipButton : renderButton(`I did not take ${pronoun}`, skipSlot)}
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
