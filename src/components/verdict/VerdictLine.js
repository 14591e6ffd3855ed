import { describeFinding } from '@dosewave/domain';
import { useCatalog } from '../../hooks/useCatalog.js';
import { Icon, Row, SEVERITY_LABELS, Text, TONE_ICONS } from '../ui/index.js';

/** The worst finding of `simulation`, for a footer. Renders nothing below `caution`. */
export function VerdictLine({ simulation: { verdict, findings } }) {
  const catalog = useCatalog();
  if (verdict !== 'caution' && verdict !== 'danger') return null;
  const { title } = describeFinding({ catalog, finding: findings[0] });
  return (
    <Row gap="xs" justify="center">
      <Icon name={TONE_ICONS[verdict]} size={16} color={verdict} />
      <Text variant="caption" color={verdict} numberOfLines={2} isBold>
        {SEVERITY_LABELS[verdict]}: {title}
      </Text>
    </Row>
  );
}
