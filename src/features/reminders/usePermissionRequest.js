import { useEffect } from 'react';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { usePreferences } from '../../hooks/usePreferences.js';

/** Asks for the permission once, when the first scheduled plan is saved, accepted or synced. */
export function usePermissionRequest({ needsReminders, permission }) {
  const client = useClient();
  const { notifications } = useServices();
  const hasAsked = usePreferences((preferences) => preferences.hasRequestedNotifications);
  const shouldAsk = needsReminders && !hasAsked && permission?.canAskAgain && !permission.isGranted;

  useEffect(() => {
    if (!shouldAsk) return;
    client.setPreferences({ hasRequestedNotifications: true });
    notifications.requestPermission();
  }, [client, notifications, shouldAsk]);
}
