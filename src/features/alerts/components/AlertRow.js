import { formatList, getDrugName } from '@dosewave/domain';
import { ListRow, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';

function getStatusLabel({ resolvedAt, acknowledged }) {
  if (resolvedAt) return 'Resolved';
  return acknowledged ? 'Acknowledged' : null;
}

export function AlertRow({ alert, onPress }) {
  const catalog = useCatalog();
  const { formatDayTime } = useTimeFormat();
  const { severity, title, findings, drugIds, repeatCount } = alert;
  const color = alert.resolvedAt ? 'textMuted' : severity;
  const subtitle =
    findings[0]?.summary ?? formatList(drugIds.map((drugId) => getDrugName(catalog, drugId)));
  const details = [
    capitalize(formatDayTime(alert.plannedAt ?? alert.lastOccurredAt)),
    repeatCount > 1 && `${repeatCount} doses`,
    getStatusLabel(alert),
  ].filter(Boolean);

  return (
    <ListRow
      icon={TONE_ICONS[severity]}
      iconColor={color}
      title={title}
      subtitle={subtitle}
      aria-label={[`${SEVERITY_LABELS[severity]}: ${title}`, subtitle, ...details].join('. ')}
      onPress={onPress}
    >
      <Text variant="caption">
        <Text variant="caption" color={color} isBold>
          {SEVERITY_LABELS[severity]}
        </Text>
        {` · ${details.join(' · ')}`}
      </Text>
    </ListRow>
  );
}
