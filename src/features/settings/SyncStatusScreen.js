import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useClient } from '../../contexts/ClientContext.js';
import { useSession } from '../../hooks/useSession.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { FailedWriteCard } from './components/FailedWriteCard.js';
import { getSyncSummary } from './syncStatus.js';

export function SyncStatusScreen() {
  const client = useClient();
  const { formatDayTime } = useTimeFormat();
  const session = useSession((state) => state);
  const { icon, color, title, message } = getSyncSummary(session);
  const isBehind = !session.isOnline || session.pendingWriteCount > 0;

  return (
    <Screen title="Sync">
      <Card>
        <Row>
          <IconTile name={icon} color={color} size={48} />
          <Column gap="none" isFlexible aria-live="polite">
            <Text variant="heading">{title}</Text>
            {isBehind && session.lastSyncedAt !== null && (
              <Text variant="caption">Last synced {formatDayTime(session.lastSyncedAt)}</Text>
            )}
          </Column>
        </Row>
        <Text color="textMuted">{message}</Text>
        {session.pendingWriteCount > 0 && session.isOnline && (
          <Button variant="secondary" icon="sync" label="Sync now" onPress={client.synchronize} />
        )}
      </Card>
      {session.isStorageFull && (
        <Banner
          tone="caution"
          title="This phone’s storage is full"
          message="Free some space, or Dosewave cannot record doses or work offline."
        />
      )}
      {session.failedWrites.map((entry) => (
        <FailedWriteCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
