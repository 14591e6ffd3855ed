import { formatNumber, getImportStatus, isImportResumable } from '@dosewave/domain';
import {
  Banner,
  Button,
  Card,
  Column,
  DetailList,
  FieldError,
  IconTile,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useNow } from '../../../hooks/useNow.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { formatElapsedTime } from '../../../utils/formatElapsedTime.js';
import { formatFailure } from '../importText.js';
import { startLabelImport } from '../labelImport.api.js';
import { useFormatRunStart } from '../useFormatRunStart.js';
import { RunProgress } from './RunProgress.js';

const HEADINGS = {
  none: { title: 'No import yet', icon: 'cloud-download', color: 'brand' },
  running: { title: 'Importing', icon: 'sync', color: 'info' },
  stalled: { title: 'Import interrupted', icon: 'pause-circle', color: 'caution' },
  failed: { title: 'Import failed', icon: 'alert-circle', color: 'danger' },
  succeeded: { title: 'Import finished', icon: 'checkmark-circle', color: 'brand' },
};

/** The state of the last `run`, which is undefined before the first one. */
export function RunCard({ run }) {
  const now = useNow();
  const isOnline = useSession((session) => session.isOnline);
  const formatRunStart = useFormatRunStart();
  const status = run ? getImportStatus({ run, now }) : 'none';
  const { title, icon, color } = HEADINGS[status];

  return (
    <Card gap="lg">
      <Row>
        <IconTile name={icon} color={color} />
        <Column gap="none" isFlexible>
          <Text variant="heading" role="heading" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption">{run ? formatRunStart(run) : 'One starts every Monday'}</Text>
        </Column>
      </Row>
      <RunDetails run={run} status={status} now={now} />
      {!isOnline && (
        <Banner
          tone="caution"
          icon="cloud-offline"
          message="You are offline, so this may be out of date."
        />
      )}
      {isOnline && status !== 'running' && (
        <StartButton isResumable={Boolean(run) && isImportResumable({ run, now })} />
      )}
    </Card>
  );
}

function RunDetails({ run, status, now }) {
  if (status === 'none') {
    return <Text>An import checks openFDA for revised labels and adds new products.</Text>;
  }
  if (status === 'running') return <RunProgress run={run} />;
  if (status === 'succeeded') return <DetailList details={listResults(run)} />;
  return (
    <Column gap="xs">
      <Text>
        {status === 'failed'
          ? formatFailure(run.failure)
          : `It last made progress ${formatElapsedTime(run.updatedAt, now)}.`}
      </Text>
      <Text variant="caption">Patients keep the current catalog.</Text>
    </Column>
  );
}

function listResults({ refresh, discovery }) {
  const foundCount = refresh.readCount - refresh.missingCount;
  return [
    {
      label: 'Labels checked',
      value: `${formatNumber(foundCount)} of ${formatNumber(refresh.readCount)}`,
    },
    { label: 'Labels revised', value: formatNumber(refresh.changedCount) },
    { label: 'Products added', value: formatNumber(discovery.addedDrugCount) },
  ];
}

function StartButton({ isResumable }) {
  const { functions } = useServices();
  const request = useServerAction(() => startLabelImport(functions));
  return (
    <Column gap="sm">
      <FieldError message={request.errorMessage} />
      <Button
        label={isResumable ? 'Resume import' : 'Start import'}
        isLoading={request.isRunning}
        onPress={request.run}
      />
    </Column>
  );
}
