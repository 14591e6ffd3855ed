import { formatTimeZone, getZoneOffsetMs } from '@dosewave/domain';
import { Icon, Row, Text } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { MAX_HEADER_FONT_SCALE } from '../../../styles/theme.js';
import { formatLastSync, isSyncStale } from '../../patients/index.js';

/** Says how current the records are, and names the patient's time zone if it is not the phone's. */
export function MirrorStatus({ lastSyncedAt, now }) {
  const { clock } = useServices();
  const { timeZone } = useTimeFormat();
  const isOnline = useSession((session) => session.isOnline);
  const isOtherZone = getZoneOffsetMs(now, timeZone) !== getZoneOffsetMs(now, clock.getTimeZone());
  const isStale = isSyncStale(lastSyncedAt, now);
  const isCurrent = isOnline && !isStale;
  const syncText = `${formatLastSync(lastSyncedAt, now)}${isStale ? ', doses may be missing' : ''}`;

  return (
    <Row gap="xs" align="flex-start">
      <Icon
        name={isCurrent ? 'radio-outline' : 'cloud-offline-outline'}
        size={16}
        color={isCurrent ? 'brand' : 'caution'}
      />
      <Text
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        variant="caption"
        color={isCurrent ? 'textMuted' : 'caution'}
      >
        {isOnline ? syncText : 'Offline, not live'}
        {isOtherZone && ` · ${formatTimeZone(timeZone)} time`}
      </Text>
    </Row>
  );
}
