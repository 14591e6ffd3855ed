import { formatCount } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useSession } from '../../hooks/useSession.js';
import { Badge, Touchable } from '../ui/index.js';

function getBadge({ failedWriteCount, pendingWriteCount, isOnline }) {
  if (failedWriteCount > 0) {
    const label = `${formatCount(failedWriteCount, 'change')} not saved. Review`;
    return { tone: 'danger', icon: 'alert-circle', label };
  }
  if (isOnline) return null;
  const label =
    pendingWriteCount > 0
      ? `Offline · ${formatCount(pendingWriteCount, 'change')} to sync`
      : 'Offline';
  return { tone: 'info', icon: 'cloud-offline', label };
}

/** Reports refused writes, or that the phone is offline, above the tab bar. */
export function SyncBanner() {
  const styles = useStyles(createStyles);
  const router = useRouter();
  const badge = getBadge({
    failedWriteCount: useSession((session) => session.failedWrites.length),
    pendingWriteCount: useSession((session) => session.pendingWriteCount),
    isOnline: useSession((session) => session.isOnline),
  });
  if (!badge) return null;
  return (
    <Touchable style={styles.banner} onPress={() => router.push('/sync-status')}>
      <Badge {...badge} />
    </Touchable>
  );
}

const createStyles = ({ touchTarget }) =>
  StyleSheet.create({
    banner: { minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  });
