import { Icon, Row, SectionTitle, Text, Touchable } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { createStyles } from '../HistoryScreen.style.js';

export function DayHeader({ date, onOpenDay }) {
  const styles = useStyles(createStyles);
  const day = useTimeFormat().formatDay(date);
  return (
    <Row justify="space-between">
      <SectionTitle>{day}</SectionTitle>
      <Touchable
        aria-label={`See curve, ${day}`}
        style={styles.dayButton}
        onPress={() => onOpenDay(date)}
      >
        <Icon name="pulse" size={16} color="brand" />
        <Text variant="caption" color="brand" isBold>
          See curve
        </Text>
      </Touchable>
    </Row>
  );
}
