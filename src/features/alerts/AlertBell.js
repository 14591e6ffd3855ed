import { isAlertOpen } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { IconButton } from '../../components/ui/index.js';
import { useAlerts } from './useAlerts.js';

/** Home's header button, with the number of open alerts. */
export function AlertBell() {
  const router = useRouter();
  const openCount = useAlerts().filter(isAlertOpen).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={openCount > 0 ? `Alerts, ${openCount} open` : 'Alerts'}
      badgeCount={openCount}
      onPress={() => router.push('/alerts')}
    />
  );
}
