import { applyScheduleChanges, simulateScheduleChanges } from '@dosewave/domain';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatient } from '../../hooks/usePatient.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { showToast } from '../../utils/toast.js';
import { savePlanVersions } from './recommendations.api.js';

function selectRecords({ profile, intakes, plans }) {
  return { profile, intakes, plans };
}

/** Returns the `preview` of changed plan times, and the async action `saving` that applies them. */
export function useScheduleChange({ changes, onSaved }) {
  const client = useClient();
  const { clock } = useServices();
  const catalog = useCatalog();
  const now = useNow();
  const records = usePatient(useShallow(selectRecords));

  const preview = useMemo(
    () => simulateScheduleChanges({ ...records, catalog, changes, now }),
    [records, catalog, changes, now],
  );
  const saving = useAsyncAction(async () => {
    const createId = () => client.createDocumentId();
    await savePlanVersions(
      client,
      applyScheduleChanges({ ...records, changes, createId, now: clock.getNow() }),
    );
    onSaved();
    playSuccessHaptic();
    showToast({ message: 'New times saved' });
  });
  return { preview, saving };
}
