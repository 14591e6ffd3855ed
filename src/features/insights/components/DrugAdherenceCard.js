import { describeDrugAdherence, formatPercent } from '@dosewave/domain';
import { Card, Column, Row, Text } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { createStyles } from '../InsightsScreen.style.js';
import { describeBuckets } from '../insightsText.js';
import { useDrugIdColor } from '../useDrugIdColor.js';
import { BucketAxis, FigureLine } from './ChartLabels.js';
import { OutcomeBar } from './OutcomeBar.js';

const CELL_HEIGHT = 14;

export function DrugAdherenceCard({ drugs, period }) {
  return (
    <Card title="By medicine">
      <Text>{describeDrugAdherence(drugs)}</Text>
      <Column gap="xs">
        <Column>
          {drugs.map((drug) => (
            <DrugAdherence key={drug.drugId} drug={drug} period={period} />
          ))}
        </Column>
        <BucketAxis period={period} />
      </Column>
    </Card>
  );
}

function DrugAdherence({ drug: { drugId, name, counts, bucketCounts }, period }) {
  const styles = useStyles(createStyles);
  const percent = formatPercent(counts.taken / counts.planned);
  const label = `${name}: ${percent}. ${describeBuckets(bucketCounts, period)}`;
  return (
    <Column gap="xs" accessible role="img" aria-label={label}>
      <FigureLine color={useDrugIdColor(drugId)} name={name} figure={percent} />
      <Row gap="xs">
        {bucketCounts.map((bucket, index) => (
          <OutcomeBar key={index} counts={bucket} height={CELL_HEIGHT} style={styles.fill} />
        ))}
      </Row>
    </Column>
  );
}
