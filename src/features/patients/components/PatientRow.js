import { DAY_MS, MAX_OPEN_ALERT_COUNT } from '@dosewave/domain';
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
import { formatLastSync } from '../formatLastSync.js';

/** After this long without a sync, the absence of alerts says little about a patient. */
const STALE_AFTER_MS = DAY_MS;

export function PatientRow({ summary, now, onPress }) {
  const { patientName, lastSyncedAt, openAlertCount } = summary;
  const [worstAlert] = summary.alerts;
  const isStale = lastSyncedAt === null || now - lastSyncedAt > STALE_AFTER_MS;
  const syncText = formatLastSync(lastSyncedAt, now);
  const countText = `${openAlertCount}${openAlertCount < MAX_OPEN_ALERT_COUNT ? '' : '+'}`;
  const alertText =
    worstAlert && `${worstAlert.title} · ${formatElapsedTime(worstAlert.lastOccurredAt, now)}`;
  const alertLabel = worstAlert
    ? `Open alerts: ${countText}. ${SEVERITY_LABELS[worstAlert.severity]}: ${alertText}`
    : 'No alerts';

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
      aria-label={`${patientName}. ${alertLabel}. ${syncText}`}
      onPress={onPress}
    >
      {(isStale || !worstAlert) && (
        <Row gap="xs">
          {isStale && <Icon name="cloud-offline-outline" size={14} />}
          <Text variant="caption">{syncText}</Text>
        </Row>
      )}
    </ListRow>
  );
}
