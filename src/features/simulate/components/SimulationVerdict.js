import { useState } from 'react';
import { Icon, Text, Touchable } from '../../../components/ui/index.js';
import { VerdictCard } from '../../../components/verdict/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../SimulateScreen.style.js';
import { ChecksSheet } from './ChecksSheet.js';

export function SimulationVerdict({
  result: { verdict, findings, checks },
  earliestAt,
  onApplyTime,
}) {
  const { formatDayTime } = useTimeFormat();
  const [isChecksSheetOpen, setIsChecksSheetOpen] = useState(false);

  return (
    <VerdictCard verdict={verdict} findings={findings}>
      {earliestAt !== null && (
        <VerdictAction icon="time-outline" onPress={() => onApplyTime(earliestAt)}>
          Within the limits from <Text isBold>{formatDayTime(earliestAt)}</Text>
        </VerdictAction>
      )}
      <VerdictAction icon="list" onPress={() => setIsChecksSheetOpen(true)}>
        What was checked
      </VerdictAction>
      {isChecksSheetOpen && (
        <ChecksSheet checks={checks} onClose={() => setIsChecksSheetOpen(false)} />
      )}
    </VerdictCard>
  );
}

function VerdictAction({ icon, onPress, children }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={styles.verdictAction} onPress={onPress}>
      <Icon name={icon} color="brand" />
      <Text style={styles.verdictActionText}>{children}</Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
