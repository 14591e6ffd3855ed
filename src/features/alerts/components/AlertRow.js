import { ListRow, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';
import { useAlertSubject } from '../useAlertSubject.js';

function getStatusLabel({ resolvedAt, acknowledged }) {
  if (resolvedAt) return 'Resolved';
  return acknowledged ? 'Acknowledged' : null;
}

/** Set `isDateHidden` under a heading that gives the date. */
export function AlertRow({ alert, isDateHidden, onPress }) {
  const subject = useAlertSubject(alert);
  const { formatDayTime, formatTime } = useTimeFormat();
  const { severity, title, findings, repeatCount } = alert;
  const color = alert.resolvedAt ? 'textMuted' : severity;
  const subtitle = findings[0]?.summary ?? subject;
  const at = alert.plannedAt ?? alert.lastOccurredAt;
  const details = [
    isDateHidden ? formatTime(at) : capitalize(formatDayTime(at)),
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
