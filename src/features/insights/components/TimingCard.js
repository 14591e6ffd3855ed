import { describeTiming, formatNumber } from '@dosewave/domain';
import { Card, Column, StackedBar, Text } from '../../../components/ui/index.js';
import { FigureLine } from './ChartLabels.js';

const TIMINGS = [
  { name: 'early', label: 'Over 1 hour early', color: 'info' },
  { name: 'onTime', label: 'On time', color: 'brand' },
  { name: 'late', label: '1 to 3 hours late', color: 'cautionFill' },
  { name: 'veryLate', label: 'Over 3 hours late', color: 'caution' },
];

export function TimingCard({ timing }) {
  const segments = TIMINGS.map((segment) => ({ ...segment, value: timing[segment.name] })).filter(
    ({ value }) => value > 0,
  );
  return (
    <Card title="Timing">
      <Text>{describeTiming(timing)}</Text>
      <StackedBar segments={segments} total={timing.taken} height={14} />
      <Column gap="sm">
        {segments.map(({ name, label, color, value }) => (
          <Column key={name} accessible>
            <FigureLine color={color} name={label} figure={formatNumber(value)} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}
