import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { EmptyState, ErrorState, Screen } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { PatientSourceProvider } from '../../../contexts/PatientSourceContext.js';
import { useCatalogState } from '../../../hooks/useCatalogState.js';
import { createMirrorSource } from '../../../stores/createMirrorSource.js';
import { PatientDataPlaceholder } from './PatientDataPlaceholder.js';
import { usePatientLinks } from '../PatientLinksContext.js';

/**
 * Renders the screen `children(link)` on a patient's live records. When the link leaves the
 * professional's list, the listeners close and the records leave memory.
 */
export function LinkedPatient({ patientId, children }) {
  const router = useRouter();
  const links = usePatientLinks();
  const link = links?.find((candidate) => candidate.patientId === patientId);

  if (link) {
    return (
      <MirroredRecords key={patientId} link={link}>
        {children(link)}
      </MirroredRecords>
    );
  }
  return (
    <Screen title="Patient">
      {links ? (
        <EmptyState
          icon="lock-closed"
          title="Access has ended"
          message="This patient no longer shares their records with you."
          action={{ label: 'Back to patients', onPress: () => router.dismissTo('/hcp/patients') }}
        />
      ) : (
        <PatientDataPlaceholder />
      )}
    </Screen>
  );
}

function MirroredRecords({ link: { patientId, summary }, children }) {
  const services = useServices();
  const catalog = useCatalogState((state) => state.catalog);
  const [source] = useState(() => createMirrorSource({ services, patientId, catalog }));
  const isLoaded = useStore(source.store, (patient) => patient.isHistoryComplete);
  const error = useStore(source.store, (patient) => patient.error);

  useEffect(() => {
    source.start();
    return source.stop;
  }, [source]);

  if (isLoaded) return <PatientSourceProvider source={source}>{children}</PatientSourceProvider>;
  return (
    <Screen title={summary.patientName}>
      {error ? (
        <ErrorState
          title="The records did not load"
          message="Check your connection, then try again."
          onRetry={source.start}
        />
      ) : (
        <PatientDataPlaceholder />
      )}
    </Screen>
  );
}
