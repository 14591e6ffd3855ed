import { createContext, useContext } from 'react';

const PatientSourceContext = createContext(null);

/** Selects whose records the components below show: the user's own, or a mirrored patient's. */
export function PatientSourceProvider({ source, children }) {
  return <PatientSourceContext value={source}>{children}</PatientSourceContext>;
}

/** Returns `{ store, isReadOnly, loadRecords }`. */
export function usePatientSource() {
  return useContext(PatientSourceContext);
}
