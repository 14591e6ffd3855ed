import { DAY_MS } from '@dosewave/domain';
import { StyleSheet } from 'react-native';
import { AdaptiveRow, Badge, Button, Card, Column, Text } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useDoseActions } from '../../../hooks/useDoseActions.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DOSE_STATUSES, groupBySlot, isAwaitingAnswer } from '../doseStatus.js';
import { useAgendaDoses } from '../useAgendaDoses.js';

/** Answered doses keep their row, so that no other dose's button moves under the user's finger. */
function DueSlot({ doses, now }) {
  const styles = useStyles(createStyles);
  const { isReadOnly } = usePatientSource();
  const { takeDoses } = useDoseActions();
  const { formatTime } = useTimeFormat();
  const isLargeText = useIsLargeText();
  const dueDoses = doses.filter((dose) => isAwaitingAnswer(dose, now));
  const isSingleDose = doses.length === 1;
  const timeText = formatTime(doses[0].at);

  const heading = (
    <Text variant="overline" color="onBrandSurface" role="heading">
      {dueDoses.every((dose) => dose.status === 'snoozed') ? 'Snoozed' : 'Due now'} · {timeText}
    </Text>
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

  return (
    <Card tone="brand" gap={isLargeText ? 'xl' : 'sm'}>
      {!isSingleDose && heading}
      {doses.map((dose) => (
        <AdaptiveRow key={dose.id} style={styles.row}>
          <Column gap="none" isFlexible>
            {isSingleDose && heading}
            <Text variant={isSingleDose ? 'heading' : 'label'} color="onBrandSurface" isBold>
              {dose.name}
            </Text>
            {dose.plan.note && (
              <Text variant="caption" color="onBrandSurface" numberOfLines={2}>
                {dose.plan.note}
              </Text>
            )}
          </Column>
          {renderControl(dose)}
        </AdaptiveRow>
      ))}
      {dueDoses.length > 1 && !isReadOnly && (
        <Button
          label="Take all"
          aria-label={`Take all at ${timeText}`}
          onPress={() => takeDoses(dueDoses)}
        />
      )}
    </Card>
  );
}

/** A card for each time slot that is due now. Each dose is one tap. */
export function DueDoses() {
  const now = useNow();
  return groupBySlot(useAgendaDoses({ startAt: now - DAY_MS, endAt: now + 1, now }))
    .filter((doses) => doses.some((dose) => isAwaitingAnswer(dose, now)))
    .map((doses) => <DueSlot key={doses[0].at} doses={doses} now={now} />);
}

const createStyles = ({ spacing, controlHeight }) =>
  StyleSheet.create({
    row: { minHeight: controlHeight },
    button: { paddingHorizontal: spacing.xl },
  });
