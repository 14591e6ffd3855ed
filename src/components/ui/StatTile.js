import { Card } from './Card.js';
import { IconTile } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** One figure in a card. Two of them share a `<Row align="stretch">`. */
export function StatTile({ icon, color, label, value, valueVariant = 'heading', caption }) {
  return (
    <Card isFlexible accessible>
      <IconTile name={icon} color={color} />
      <Column gap="none">
        <Text variant="overline">{label}</Text>
        <Text variant={valueVariant}>{value}</Text>
        {caption && <Text variant="caption">{caption}</Text>}
      </Column>
    </Card>
  );
}
