import { describeAdherence, describeOmissions, formatPercent } from '@dosewave/domain';
import { AdaptiveRow, Card, Column, Row, Text } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../InsightsScreen.style.js';
import { describeBuckets, OUTCOMES } from '../insightsText.js';
import { BucketAxis, ChartText, MAX_LABELLED_COLUMN_COUNT, Swatch } from './ChartLabels.js';
import { OutcomeBar } from './OutcomeBar.js';
import { PercentRing } from './PercentRing.js';

const COLUMN_HEIGHT = 88;

export function AdherenceCard({ adherence: { counts, bucketCounts }, period }) {
  const omissions = describeOmissions(counts);
  return (
    <Card title="Doses taken">
      <AdaptiveRow gap="lg">
        <PercentRing fraction={counts.taken / counts.planned} />
        <Column gap="xs" isFlexible accessible>
          <Text>{describeAdherence(counts)}</Text>
          {omissions && <Text variant="caption">{omissions}</Text>}
        </Column>
      </AdaptiveRow>
      <Column gap="xs" accessible role="img" aria-label={describeBuckets(bucketCounts, period)}>
        <Text variant="overline">By {period.bucketUnit}</Text>
        <OutcomeChart bucketCounts={bucketCounts} />
        <BucketAxis period={period} />
      </Column>
      <Row aria-hidden justify="center" isWrapping>
        {OUTCOMES.map(({ name, label, color }) => (
          <Row key={name} gap="xs">
            <Swatch color={color} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function OutcomeChart({ bucketCounts }) {
  const styles = useStyles(createStyles);
  const hasFigures = bucketCounts.length <= MAX_LABELLED_COLUMN_COUNT;
  return (
    <Row gap={hasFigures ? 'none' : 'xs'} align="flex-end">
      {bucketCounts.map((counts, index) => (
        <Column key={index} gap="xs" align="center" isFlexible>
          {hasFigures && counts.planned > 0 && (
            <ChartText color="text">{formatPercent(counts.taken / counts.planned)}</ChartText>
          )}
          <OutcomeBar isVertical counts={counts} height={COLUMN_HEIGHT} style={styles.column} />
        </Column>
      ))}
    </Row>
  );
}
