import { ServerPlaceholder } from '../../../components/server/ServerPlaceholder.js';

export function PatientDataPlaceholder() {
  return (
    <ServerPlaceholder
      loadingLabel="Loading patient records"
      offlineMessage="Patient records are never stored on this phone. Go online to see them."
    />
  );
}
