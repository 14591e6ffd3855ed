import { DAY_MS, isAnswered, MINUTE_MS } from '@dosewave/domain';
import { StyleSheet } from 'react-native';
import { formatUnitsHint } from '../../../components/dose/index.js';
import { AdaptiveRow, Badge, Button, Card, Column, Text } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useDoseActions } from '../../../hooks/useDoseActions.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import {
  DOSE_STATUSES,
  findRecentExtraIntake,
  groupBySlot,
  isAwaitingAnswer,
  isLate,
} from '../doseStatus.js';
import { useAgendaDoses } from '../useAgendaDoses.js';
import { useRepeatWarning } from '../useRepeatWarning.js';

/**
 * An answered dose keeps its row, and its slot stays for a minute, so that the second tap of a
 * double tap cannot reach another dose's button.
 */
function keepsSlotVisible(dose, now) {
  const isJustTaken = dose.status === 'taken' && now - dose.intake.at < MINUTE_MS;
  return isAwaitingAnswer(dose, now) || (isJustTaken && !isLate(dose, now));
}

function getSlotTitle(dueDoses) {
  if (dueDoses.length === 0) return 'Done';
  return dueDoses.every((dose) => dose.status === 'snoozed') ? 'Snoozed' : 'Due now';
}

function DoseHints({ dose }) {
  const unitsHint = formatUnitsHint(dose);
  const repeatWarning = useRepeatWarning(dose);
  return (
    <>
      {unitsHint && <Text color="onBrandSurface">{unitsHint}</Text>}
      {repeatWarning && (
        <Text variant="caption" color="caution" isBold>
          {repeatWarning}
        </Text>
      )}
      {dose.plan.note && (
        <Text variant="caption" color="onBrandSurface" numberOfLines={2}>
          {dose.plan.note}
        </Text>
      )}
    </>
  );
}

function DueSlot({ doses, now }) {
  const styles = useStyles(createStyles);
  const { isReadOnly } = usePatientSource();
  const { takeDoses } = useDoseActions();
  const { formatTime } = useTimeFormat();
  const catalog = useCatalog();
  const intakes = usePatient((patient) => patient.intakes);
  const isLargeText = useIsLargeText();
  const dueDoses = doses.filter((dose) => isAwaitingAnswer(dose, now));
  const isSingleDose = doses.length === 1;
  const timeText = formatTime(doses[0].at);

  const heading = (
    <Text variant="overline" color="onBrandSurface" role="heading">
      {getSlotTitle(dueDoses)} · {timeText}
    </Text>
  );

  const slotLabel = dueDoses.length > 0 && doses.some(isAnswered) ? 'Take the rest' : 'Take all';
  const slotButton = !isSingleDose && !isReadOnly && (
    <Button
      label={slotLabel}
      aria-label={`${slotLabel} at ${timeText}`}
      isDisabled={dueDoses.length === 0}
      onPress={() => takeDoses(dueDoses)}
    />
  );

  function renderControl(dose) {
    if (!dueDoses.includes(dose)) return <Badge {...DOSE_STATUSES[dose.status]} />;
    if (isReadOnly) return null;
    return (
      <Button
        label="Take"
        aria-label={`Take ${dose.name}`}
        variant={isSingleDose ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => takeDoses([dose])}
      />
    );
  }

  // Large text pushes a trailing button off the screen, but a repeat warning must be read first.
  const isButtonFirst =
    isLargeText && !doses.some((dose) => findRecentExtraIntake({ catalog, intakes, dose }));

  return (
    <Card tone="brand" gap={isLargeText ? 'lg' : 'sm'}>
      {!isSingleDose && heading}
      {isButtonFirst && slotButton}
      {doses.map((dose) => (
        <AdaptiveRow key={dose.id} style={styles.row}>
          <Column gap="none" isFlexible>
            {isSingleDose && heading}
            <Text variant={isSingleDose ? 'heading' : 'label'} color="onBrandSurface" isBold>
              {dose.name}
            </Text>
            <DoseHints dose={dose} />
          </Column>
          {renderControl(dose)}
        </AdaptiveRow>
      ))}
      {!isButtonFirst && slotButton}
    </Card>
  );
}

/** A card for each time slot that is due now. Each dose is one tap. */
export function DueDoses() {
  const now = useNow();
  return groupBySlot(useAgendaDoses({ startAt: now - DAY_MS, endAt: now + 1, now }))
    .filter((doses) => doses.some((dose) => keepsSlotVisible(dose, now)))
    .map((doses) => <DueSlot key={doses[0].at} doses={doses} now={now} />);
}

const createStyles = ({ spacing, controlHeight }) =>
  StyleSheet.create({
    row: { minHeight: controlHeight },
    button: { paddingHorizontal: spacing.xl },
  });
