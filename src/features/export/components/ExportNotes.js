import { Banner, Text } from '../../../components/ui/index.js';
import { useSession } from '../../../hooks/useSession.js';

export function OfflineNote() {
  const isOnline = useSession((session) => session.isOnline);
  if (isOnline) return null;
  return (
    <Banner
      tone="caution"
      icon="cloud-offline"
      message="Offline, a file can cover only the last 90 days, and may lack recent changes from another phone."
    />
  );
}

export function PrivacyNote() {
  return (
    <Text variant="caption" align="center">
      Anyone who gets the file can read the health information in it.
    </Text>
  );
}
