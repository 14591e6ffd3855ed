import { formatDate } from '@dosewave/domain';
import { View } from 'react-native';
import { Row, Text } from '../../../components/ui/index.js';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.js';
import { resolveColor } from '../../../styles/theme.js';
import { createStyles } from '../InsightsScreen.style.js';

/** More columns than this are too narrow for a label each. */
export const MAX_LABELLED_COLUMN_COUNT = 7;

/** Text inside a chart keeps its size, since it has a fixed width. Sentences carry the answer. */
export function ChartText({ style, ...textProps }) {
  const styles = useStyles(createStyles);
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      style={[styles.chartText, style]}
      {...textProps}
    />
  );
}

export function Swatch({ color }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.swatch, { backgroundColor: resolveColor(useTheme(), color) }]} />;
}

/** A name with its colour, and a figure at the end of the line. */
export function FigureLine({ color, name, figure }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="sm" isWrapping>
      <Swatch color={color} />
      <Text variant="label" style={styles.figureName}>
        {name}
      </Text>
      <Text isBold>{figure}</Text>
    </Row>
  );
}

/** Labels each day of a short period, and the two ends of a longer one. */
export function DateAxis({ period }) {
  if (period.bucketUnit === 'day') return <BucketAxis period={period} />;
  return (
    <Row aria-hidden justify="space-between">
      <ChartText>{formatDate(period.dates[0], 'D MMM')}</ChartText>
      <ChartText>Today</ChartText>
    </Row>
  );
}

/** Labels each bucket, if they fit. */
export function BucketAxis({ period }) {
  const styles = useStyles(createStyles);
  if (period.buckets.length > MAX_LABELLED_COLUMN_COUNT) return <DateAxis period={period} />;
  return (
    <Row aria-hidden gap="none">
      {period.buckets.map(({ label }) => (
        <ChartText key={label} align="center" style={styles.fill}>
          {label}
        </ChartText>
      ))}
    </Row>
  );
}
