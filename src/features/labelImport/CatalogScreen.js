import { ServerPlaceholder } from '../../components/server/ServerPlaceholder.js';
import { Screen } from '../../components/ui/index.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { CatalogSummary } from './components/CatalogSummary.js';
import { EarlierRuns } from './components/EarlierRuns.js';
import { FlaggedLabels } from './components/FlaggedLabels.js';
import { RunCard } from './components/RunCard.js';
import { SkipReasons } from './components/SkipReasons.js';
import { RECENT_RUNS_QUERY } from './labelImport.api.js';

export function CatalogScreen() {
  const { deviceInfo } = useCatalog();
  const runs = useLiveQuery(RECENT_RUNS_QUERY);
  const [lastRun, ...earlierRuns] = runs ?? [];

  return (
    <Screen title="Catalog" overline={`Version ${deviceInfo.version}`}>
      <CatalogSummary />
      {runs ? (
        <RunCard run={lastRun} />
      ) : (
        <ServerPlaceholder
          loadingLabel="Loading imports"
          offlineMessage="Go online to see the last import or start one."
        />
      )}
      <FlaggedLabels />
      {lastRun && <SkipReasons run={lastRun} />}
      {earlierRuns.length > 0 && <EarlierRuns runs={earlierRuns} />}
    </Screen>
  );
}
