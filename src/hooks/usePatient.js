import { useStore } from 'zustand';

import { usePatientSource } from '../contexts/PatientSourceContext.js';

/** Selects from the current patient's records. An unchanged array keeps its identity. */
export function usePatient(selector) {
  return useStore(usePatientSource().store, selector);
}
