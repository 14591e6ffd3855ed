import { StackedBar } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../InsightsScreen.style.js';
import { OUTCOMES } from '../insightsText.js';

/** The shares of taken, skipped and missed doses in one day or week. */
export function OutcomeBar({ counts, style, ...barProps }) {
  const styles = useStyles(createStyles);
  return (
    <StackedBar
      {...barProps}
      total={counts.planned}
      segments={OUTCOMES.map(({ name, color }) => ({ value: counts[name], color }))}
      style={[styles.outcomeBar, style, counts.planned === 0 && styles.emptyBar]}
    />
  );
}
