import { formatNumber, getDaysBetween } from '@dosewave/domain';
import { useState } from 'react';
import { BottomSheet, GroupedList, ListGroup, ListRow } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { LabelRow } from './LabelRow.js';

const TITLE = 'Labels to review';
const PREVIEW_COUNT = 3;

/** The labels that are newer than the version that the catalog cites, oldest revision first. */
export function FlaggedLabels() {
  const [isListOpen, setIsListOpen] = useState(false);
  const sources = useCatalog()
    .sources.filter((source) => source.needsReview)
    .sort((first, second) => getDaysBetween(second.date, first.date));

  if (sources.length === 0) {
    return (
      <ListGroup title={TITLE}>
        <ListRow
          icon="checkmark-done"
          title="Nothing to review"
          subtitle="A label shows here when an import finds a newer version."
        />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup
        title={TITLE}
        footnote="Dose checks follow the older version until the catalog is reviewed and published again."
      >
        {sources.slice(0, PREVIEW_COUNT).map((source) => (
          <LabelRow key={source.id} source={source} />
        ))}
        {sources.length > PREVIEW_COUNT && (
          <ListRow
            title={`Show all ${formatNumber(sources.length)}`}
            titleColor="brand"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ListGroup>
      {isListOpen && (
        <BottomSheet title={TITLE} isFullHeight onClose={() => setIsListOpen(false)}>
          <GroupedList
            sections={[{ key: 'labels', data: sources }]}
            renderRow={(source) => <LabelRow source={source} />}
          />
        </BottomSheet>
      )}
    </>
  );
}
