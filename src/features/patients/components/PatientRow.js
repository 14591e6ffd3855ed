import { formatCount, MAX_OPEN_ALERT_COUNT } from '@dosewave/domain';
import {
  Avatar,
  Badge,
  Icon,
  ListRow,
  Row,
  SEVERITY_LABELS,
  Text,
  TONE_ICONS,
} from '../../../components/ui/index.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';
import { formatLastSync, isSyncStale } from '../lastSync.js';

export function PatientRow({ summary, now, onPress }) {
  const { patientName, lastSyncedAt, openAlertCount, proposalCount } = summary;
  const [worstAlert] = summary.alerts;
  const isStale = isSyncStale(lastSyncedAt, now);
  const syncText = formatLastSync(lastSyncedAt, now);
  const countText = `${openAlertCount}${openAlertCount < MAX_OPEN_ALERT_COUNT ? '' : '+'}`;
  const alertText =
    worstAlert && `${worstAlert.title} · ${formatElapsedTime(worstAlert.lastOccurredAt, now)}`;
  const alertLabel = worstAlert
    ? `Open alerts: ${countText}. ${SEVERITY_LABELS[worstAlert.severity]}: ${alertText}`
    : 'No alerts';
  const proposalText = proposalCount > 0 && `${formatCount(proposalCount, 'proposal')} waiting`;

  return (
    <ListRow
      leading={<Avatar name={patientName} />}
      title={patientName}
      subtitle={alertText}
      trailing={
        worstAlert && (
          <Badge
            tone={worstAlert.severity}
            icon={TONE_ICONS[worstAlert.severity]}
            label={countText}
          />
        )
      }
      aria-label={[patientName, alertLabel, syncText, proposalText].filter(Boolean).join('. ')}
      onPress={onPress}
    >
      {(isStale || !worstAlert) && (
        <Row gap="xs">
          {isStale && <Icon name="cloud-offline-outline" size={14} />}
          <Text variant="caption">{syncText}</Text>
        </Row>
      )}
      {proposalText && (
        <Text variant="caption" color="info">
          {proposalText}
        </Text>
      )}
    </ListRow>
  );
}
