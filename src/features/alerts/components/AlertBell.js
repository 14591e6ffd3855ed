import { isAlertOpen } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { IconButton } from '../../../components/ui/index.js';

/** Home's header button, with the number of open alerts. */
export function AlertBell({ alerts }) {
  const router = useRouter();
  const openCount = alerts.filter(isAlertOpen).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={openCount > 0 ? `Alerts, ${openCount} open` : 'Alerts'}
      badgeCount={openCount}
      onPress={() => router.push('/alerts')}
    />
  );
}
