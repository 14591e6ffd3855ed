import { formatTimeZone, getZoneOffsetMs } from '@dosewave/domain';
import { Badge, Icon, Row, Text, TONE_ICONS } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useSession } from '../../../hooks/useSession.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatLastSync } from '../../patients/index.js';
import { getProfileFlags } from '../../../utils/describeProfile.js';

/** Says how current the records are and whose clock they use, and flags the profile's risks. */
export function MirrorStatus({ profile, lastSyncedAt, now }) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const { timeZone } = useTimeFormat();
  const isOnline = useSession((session) => session.isOnline);
  const isOtherZone = getZoneOffsetMs(now, timeZone) !== getZoneOffsetMs(now, clock.getTimeZone());
  const flags = profile ? getProfileFlags(profile, catalog) : [];

  return (
    <>
      <Row gap="xs">
        <Icon
          name={isOnline ? 'radio-outline' : 'cloud-offline-outline'}
          size={16}
          color={isOnline ? 'brand' : 'caution'}
        />
        <Text variant="caption" color={isOnline ? 'textMuted' : 'caution'}>
          {isOnline ? formatLastSync(lastSyncedAt, now) : 'You are offline. This view is not live'}
          {isOtherZone && ` · ${formatTimeZone(timeZone)} time`}
        </Text>
      </Row>
      {flags.length > 0 && (
        <Row gap="xs" isWrapping>
          {flags.map((label) => (
            <Badge key={label} tone="caution" icon={TONE_ICONS.caution} label={label} />
          ))}
        </Row>
      )}
    </>
  );
}
