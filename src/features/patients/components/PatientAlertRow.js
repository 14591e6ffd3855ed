import { ListRow, SEVERITY_LABELS, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';

export function PatientAlertRow({ alert, now, onPress }) {
  const { patientName, severity, title, message, lastOccurredAt, isShared } = alert;
  const headline = `${SEVERITY_LABELS[severity]}: ${title}`;
  const timeText = `${formatElapsedTime(lastOccurredAt, now)}${isShared ? ' · sent by the patient' : ''}`;
  return (
    <ListRow
      icon={TONE_ICONS[severity]}
      iconColor={severity}
      title={patientName}
      aria-label={`${patientName}. ${headline}. ${message} ${timeText}`}
      onPress={onPress}
    >
      <Text variant="caption">
        <Text variant="caption" color={severity} isBold>
          {headline}
        </Text>
        {` · ${timeText}`}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {message}
      </Text>
    </ListRow>
  );
}
