import { HOUR_MS, isUrgentSymptom } from '@dosewave/domain';
import { useState } from 'react';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics.js';
import { showStorageError } from '../../utils/storageError.js';
import { showToast } from '../../utils/toast.js';
import { deleteSymptom, logSymptom } from './symptoms.api.js';

/**
 * Returns an async action that logs a term, calls `onClose` and offers undo. An urgent symptom is
 * held in `urgentSymptom` until `closeAdvice` is called.
 */
export function useSymptomLogging({ elapsedH, onClose }) {
  const client = useClient();
  const { clock } = useServices();
  const [urgentSymptom, setUrgentSymptom] = useState(null);

  function confirmSymptom(symptom) {
    const undoLog = () => deleteSymptom(client, symptom).catch(showStorageError);
    onClose();
    showToast({ message: `${symptom.term} logged`, action: { label: 'Undo', onPress: undoLog } });
  }

  const action = useAsyncAction(async (term) => {
    const symptom = await logSymptom(client, { term, at: clock.getNow() - elapsedH * HOUR_MS });
    if (isUrgentSymptom(term)) {
      playWarningHaptic();
      setUrgentSymptom(symptom);
    } else {
      playSuccessHaptic();
      confirmSymptom(symptom);
    }
  });
  return { ...action, urgentSymptom, closeAdvice: () => confirmSymptom(urgentSymptom) };
}
