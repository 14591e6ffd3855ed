import { describeMissedDoses, formatNumber } from '@dosewave/domain';
import { Card, Column, Row, StackedBar, Text } from '../../../components/ui/index.js';

/** A full bar stands for at least this share, so that one miss in hundreds looks small. */
const MIN_FULL_SCALE_FRACTION = 0.25;

const getMissedFraction = ({ counts }) => counts.missed / counts.planned;

export function MissedDosesCard({ dayParts }) {
  const fullScale = Math.max(MIN_FULL_SCALE_FRACTION, ...dayParts.map(getMissedFraction));
  return (
    <Card title="Missed doses">
      <Text>{describeMissedDoses(dayParts)}</Text>
      {dayParts.map(({ dayPart, counts }) => (
        <Column key={dayPart} gap="xs" accessible>
          <Row justify="space-between">
            <Text variant="label">{dayPart}</Text>
            <Text color="textMuted">
              {formatNumber(counts.missed)} of {formatNumber(counts.planned)}
            </Text>
          </Row>
          <StackedBar
            segments={[{ value: getMissedFraction({ counts }), color: 'cautionFill' }]}
            total={fullScale}
          />
        </Column>
      ))}
    </Card>
  );
}
