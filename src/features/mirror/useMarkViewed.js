import { useEffect } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { showToast } from '../../utils/toast.js';
import { markAlertViewed } from './mirror.api.js';

/** Tells the server when the professional has `alertId` open and `link` lists it as unviewed. */
export function useMarkViewed({ patientId, unviewedAlertIds }, alertId) {
  const { functions } = useServices();
  const isUnviewed = unviewedAlertIds.includes(alertId);

  useEffect(() => {
    if (!isUnviewed) return;
    markAlertViewed(functions, { patientId, alertId }).catch(() =>
      showToast({ tone: 'caution', message: 'The alert could not be marked as seen.' }),
    );
  }, [functions, patientId, alertId, isUnviewed]);
}
