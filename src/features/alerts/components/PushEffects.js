import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { usePreferences } from '../../../hooks/usePreferences.js';
import { useSession } from '../../../hooks/useSession.js';
import { showToast } from '../../../utils/toast.js';
import { registerPushToken } from '../alerts.api.js';

/** Returns the screen that a push opens, or null for a push to another account on this phone. */
function getPushHref({ alertId, planId, patientId }, { uid, role }) {
  if (role === 'hcp') return { pathname: '/hcp/mirror', params: { patientId, alertId } };
  if (patientId !== uid) return null;
  return alertId
    ? { pathname: '/alerts', params: { alertId } }
    : { pathname: '/proposal', params: { planId } };
}

/** Registers the signed-in user's push token, and opens what a push is about. */
export function PushEffects() {
  const router = useRouter();
  const client = useClient();
  const { pushGateway } = useServices();
  const uid = useSession((session) => session.uid);
  const role = useSession((session) => session.user?.role);
  const installationId = usePreferences((preferences) => preferences.installationId);

  useEffect(() => {
    registerPushToken({ client, pushGateway }, { uid, installationId }).catch(() =>
      showToast({
        tone: 'caution',
        message: 'Alert notifications could not be set up. Alerts still show in the app.',
      }),
    );
  }, [client, pushGateway, uid, installationId]);

  useEffect(
    () =>
      pushGateway.onMessage((payload) => {
        const href = getPushHref(payload, { uid, role });
        if (href) router.navigate(href);
      }),
    [pushGateway, router, uid, role],
  );

  return null;
}
