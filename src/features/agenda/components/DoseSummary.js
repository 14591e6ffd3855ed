import { formatUnitCount } from '@dosewave/domain';
import { DrugTile } from '../../../components/dose/index.js';
import { Column, Row, Text } from '../../../components/ui/index.js';

/** What to take for a `plan`: its `name`, the number of units and the plan's note. */
export function DoseSummary({ name, drug, plan }) {
  const hasStrength = drug?.strengthMg && drug.ingredients.length === 1;
  return (
    <Row align="flex-start">
      <DrugTile drug={drug} />
      <Column gap="none" isFlexible>
        <Text variant="label">{name}</Text>
        {hasStrength && (
          <Text variant="caption">
            {formatUnitCount({ drug, unitCount: plan.doseMg / drug.strengthMg })} of{' '}
            {drug.strengthText}
          </Text>
        )}
        {plan.note && <Text variant="caption">{plan.note}</Text>}
      </Column>
    </Row>
  );
}
