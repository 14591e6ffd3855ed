import { formatNumber } from '@dosewave/domain';
import { useState } from 'react';
import { Badge, ListGroup, ListRow } from '../../../components/ui/index.js';
import { SKIP_REASONS } from '../importText.js';
import { SkippedLabelsSheet } from './SkippedLabelsSheet.js';

/** The labels of `run` that added no product, counted by reason, most frequent first. */
export function SkipReasons({ run }) {
  const [selectedReason, setSelectedReason] = useState(null);
  const entries = Object.entries(run.discovery.skipCounts).sort(
    ([, firstCount], [, secondCount]) => secondCount - firstCount,
  );

  if (entries.length === 0) return null;
  return (
    <>
      <ListGroup title="Skipped labels">
        {entries.map(([skipReason, labelCount]) => (
          <ListRow
            key={skipReason}
            title={SKIP_REASONS[skipReason].title}
            subtitle={SKIP_REASONS[skipReason].description}
            trailing={<Badge label={formatNumber(labelCount)} />}
            onPress={() => setSelectedReason(skipReason)}
          />
        ))}
      </ListGroup>
      {selectedReason && (
        <SkippedLabelsSheet
          run={run}
          skipReason={selectedReason}
          onClose={() => setSelectedReason(null)}
        />
      )}
    </>
  );
}
