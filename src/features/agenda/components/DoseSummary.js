import { DrugTile, formatDoseUnits } from '../../../components/dose/index.js';
import { Column, Icon, Row, Text, Touchable } from '../../../components/ui/index.js';

/** What to take for a `plan`: its `name`, the number of units and the plan's note. */
export function DoseSummary({ name, drug, plan, onPress }) {
  const unitsText = formatDoseUnits({ ...plan, drug });
  const summary = (
    <Row align={onPress ? 'center' : 'flex-start'}>
      <DrugTile drug={drug} />
      <Column gap="none" isFlexible>
        <Text variant="label">{name}</Text>
        {unitsText && <Text variant="caption">{unitsText}</Text>}
        {plan.note && <Text variant="caption">{plan.note}</Text>}
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  if (!onPress) return summary;
  return (
    <Touchable aria-label={`Answer only ${name}`} hitSlop={4} onPress={onPress}>
      {summary}
    </Touchable>
  );
}
