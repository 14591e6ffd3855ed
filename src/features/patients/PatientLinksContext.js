import { createContext, useContext, useMemo } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useSession } from '../../hooks/useSession.js';
import { createPatientLinksQuery } from './patients.api.js';

const PatientLinksContext = createContext(null);

/** Watches the active links of a verified professional. For any other user it does nothing. */
export function PatientLinksProvider({ children }) {
  const hcpId = useSession(({ uid, user }) => (user?.hcpStatus === 'verified' ? uid : null));
  const links = useLiveQuery(useMemo(() => hcpId && createPatientLinksQuery(hcpId), [hcpId]));
  // A link gets its summary a moment after it becomes active.
  const summarizedLinks = useMemo(() => links && links.filter(({ summary }) => summary), [links]);
  return <PatientLinksContext value={summarizedLinks}>{children}</PatientLinksContext>;
}

/** Returns the professional's active links, or null until the server has sent them. */
export function usePatientLinks() {
  return useContext(PatientLinksContext);
}
