import { formatNumber } from '@dosewave/domain';
import { useState } from 'react';
import { Badge, ListGroup, ListRow } from '../../../components/ui/index.js';
import { SKIP_REASONS } from '../importText.js';
import { SkippedLabelsSheet } from './SkippedLabelsSheet.js';

/** The labels that `run` skipped, counted by reason, most frequent first. */
export function SkipReasons({ run }) {
  const [selectedReason, setSelectedReason] = useState(null);
  const labelCounts = { ...run.discovery.skipCounts, notFound: run.refresh.missingCount };
  const skipReasons = Object.keys(SKIP_REASONS)
    .filter((skipReason) => labelCounts[skipReason] > 0)
    .sort((first, second) => labelCounts[second] - labelCounts[first]);

  if (skipReasons.length === 0) return null;
  return (
    <>
      <ListGroup title="Skipped labels">
        {skipReasons.map((skipReason) => (
          <ListRow
            key={skipReason}
            title={SKIP_REASONS[skipReason].title}
            subtitle={SKIP_REASONS[skipReason].description}
            trailing={<Badge label={formatNumber(labelCounts[skipReason])} />}
            onPress={() => setSelectedReason(skipReason)}
          />
        ))}
      </ListGroup>
      {selectedReason && (
        <SkippedLabelsSheet
          runId={run.id}
          labelCount={labelCounts[selectedReason]}
          skipReason={selectedReason}
          onClose={() => setSelectedReason(null)}
        />
      )}
    </>
  );
}
