import { describeFinding } from '@dosewave/domain';
import { Icon, Row, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';

/** The `Result` of a PlanPreview for the footer: the worst finding, in view while fields change. */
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
