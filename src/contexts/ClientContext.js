import { createContext, useContext, useEffect, useMemo } from 'react';

import { createClient } from '../stores/createClient.js';
import { PatientSourceProvider } from './PatientSourceContext.js';

const ClientContext = createContext(null);

/** Runs a client on `services` while mounted, and provides the user's own patient source. */
export function ClientProvider({ services, children }) {
  const value = useMemo(() => ({ services, client: createClient(services) }), [services]);
  const { client } = value;

  useEffect(() => {
    client.start();
    return () => {
      client.stop();
    };
  }, [client]);

  return (
    <ClientContext value={value}>
      <PatientSourceProvider source={client.patientSource}>{children}</PatientSourceProvider>
    </ClientContext>
  );
}

/** Returns the adapters for Firebase and the phone; see `createServices`. */
export function useServices() {
  return useContext(ClientContext).services;
}

/** Returns the stores and actions; see `createClient`. */
export function useClient() {
  return useContext(ClientContext).client;
}
