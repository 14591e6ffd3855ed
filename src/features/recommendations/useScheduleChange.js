import { applyScheduleChanges, simulateScheduleChanges } from '@dosewave/domain';
import { useMemo } from 'react';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatientRecords } from '../../hooks/usePatientRecords.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { showToast } from '../../utils/toast.js';
import { writePlans } from '../plans/index.js';

/** Returns the `preview` of changed plan times, and the async action `saving` that applies them. */
export function useScheduleChange({ changes, onSaved }) {
  const client = useClient();
  const { clock } = useServices();
  const now = useNow();
  const records = usePatientRecords();

  const preview = useMemo(
    () => simulateScheduleChanges({ ...records, changes, now }),
    [records, changes, now],
  );
  const saving = useAsyncAction(async () => {
    const createId = client.createDocumentId;
    await writePlans(
      client,
      applyScheduleChanges({ ...records, changes, createId, now: clock.getNow() }),
    );
    onSaved();
    playSuccessHaptic();
    showToast({ message: 'New times saved' });
  });
  return { preview, saving };
}
