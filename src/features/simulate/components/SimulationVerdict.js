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
  const styles = useStyles(createStyles);
  const { formatDayTime } = useTimeFormat();
  const [isChecksSheetOpen, setIsChecksSheetOpen] = useState(false);

  return (
    <VerdictCard verdict={verdict} findings={findings}>
      {earliestAt !== null && (
        <Touchable style={styles.earliestTime} onPress={() => onApplyTime(earliestAt)}>
          <Icon name="time-outline" color="brand" />
          <Text style={styles.earliestTimeText}>
            Within the limits from <Text isBold>{formatDayTime(earliestAt)}</Text>
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
      <Touchable style={styles.checksLink} onPress={() => setIsChecksSheetOpen(true)}>
        <Text variant="label" style={styles.checksLinkText}>
          What was checked
        </Text>
        <Icon name="chevron-forward" size={14} color="text" />
      </Touchable>
      {isChecksSheetOpen && (
        <ChecksSheet checks={checks} onClose={() => setIsChecksSheetOpen(false)} />
      )}
    </VerdictCard>
  );
}
