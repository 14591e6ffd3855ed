import { useRef } from 'react';
import { useServices } from '../../contexts/ClientContext.js';
import { usePatient } from '../../hooks/usePatient.js';
import { useServerAction } from '../../hooks/useServerAction.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { showToast } from '../../utils/toast.js';
import { proposePlan } from './prescribe.api.js';

/** Returns a server action whose `run(proposal)` sends it to the mirrored patient and calls `onSent`. */
export function usePropose(onSent) {
  const { functions, createId } = useServices();
  const patientId = usePatient((patient) => patient.userId);
  const requestIds = useRef({});

  return useServerAction(async (proposal) => {
    // A retry after a lost reply reuses its id and is stored once; an edited proposal gets a new id.
    const key = JSON.stringify(proposal);
    requestIds.current[key] ??= createId();
    await proposePlan(functions, { ...proposal, patientId, requestId: requestIds.current[key] });
    playSuccessHaptic();
    showToast({ message: 'Proposal sent. It applies once the patient accepts.' });
    onSent();
  });
}
