import { formatCount } from '@dosewave/domain';
import { useMemo } from 'react';
import { ServerPlaceholder } from '../../../components/server/ServerPlaceholder.js';
import { BottomSheet, EmptyState, GroupedList, Text } from '../../../components/ui/index.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { SKIP_REASONS } from '../importText.js';
import { createSkippedLabelsQuery } from '../labelImport.api.js';
import { LabelRow } from './LabelRow.js';

export function SkippedLabelsSheet({ runId, skipReason, labelCount, onClose }) {
  const sources = useLiveQuery(
    useMemo(() => createSkippedLabelsQuery({ runId, skipReason }), [runId, skipReason]),
  );
  const { title, description } = SKIP_REASONS[skipReason];
  const listedCount = sources?.length ?? 0;

  const header = listedCount > 0 && (
    <Text variant="caption">
      {description}.
      {listedCount < labelCount &&
        ` Showing ${listedCount} of ${formatCount(labelCount, 'label')}.`}
    </Text>
  );
  const empty = sources ? (
    <EmptyState
      icon="document-text"
      title="No labels to list"
      message="These records could be counted but not identified."
    />
  ) : (
    <ServerPlaceholder
      loadingLabel="Loading labels"
      offlineMessage="Go online to see the labels."
    />
  );

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <GroupedList
        sections={listedCount > 0 ? [{ key: 'labels', data: sources }] : []}
        renderRow={(source) => <LabelRow source={source} />}
        header={header}
        empty={empty}
      />
    </BottomSheet>
  );
}
