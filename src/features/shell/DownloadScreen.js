import {
  ErrorState,
  Screen,
  SkeletonChart,
  SkeletonList,
  Text,
} from '../../components/ui/index.js';
import { useClient } from '../../contexts/ClientContext.js';
import { useCatalogState } from '../../hooks/useCatalogState.js';
import { useSession } from '../../hooks/useSession.js';
import { SwitchAccountButton } from '../auth/index.js';

/** Shown after the first sign-in on a phone, until the account and the catalog are cached. */
export function DownloadScreen() {
  const client = useClient();
  const isOnline = useSession((session) => session.isOnline);
  const hasFailed = useCatalogState((state) => state.status === 'error');

  return (
    <Screen overline="Dosewave" title="Getting ready" hasBackButton={false}>
      {isOnline && !hasFailed ? (
        <>
          <Text color="textMuted">
            Downloading the medicine information. This happens only once.
          </Text>
          <SkeletonChart />
          <SkeletonList label="Downloading your account and the medicine information" />
        </>
      ) : (
        <ErrorState
          title={isOnline ? 'The download did not finish' : 'You are offline'}
          message="Dosewave needs a connection once, to get your account and the medicine information. After that it works offline."
          onRetry={client.synchronize}
        />
      )}
      <SwitchAccountButton />
    </Screen>
  );
}
