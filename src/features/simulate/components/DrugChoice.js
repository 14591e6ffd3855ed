import { formatUnitCount, getUnitCount } from '@dosewave/domain';
import { useMemo, useState } from 'react';
import { DrugTile } from '../../../components/dose/index.js';
import { Card, EmptyState, ListGroup, ListRow, Text } from '../../../components/ui/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DrugPickerSheet, formatProduct } from '../../drugs/index.js';

const MAX_SUGGESTION_COUNT = 8;

function formatLastAmount(drug, intake) {
  return formatUnitCount({ drug, unitCount: getUnitCount(drug, intake) });
}

/** Returns `{ drug, lastIntake }`, the most recent first. A drug that was only skipped has none. */
function getRecentDrugs({ catalog, intakes }) {
  const drugIds = new Set(intakes.map((intake) => intake.drugId).reverse());
  const drugs = [...drugIds].slice(0, MAX_SUGGESTION_COUNT).map(catalog.getDrug).filter(Boolean);
  return drugs.map((drug) => ({
    drug,
    lastIntake: intakes.findLast(({ drugId, status }) => drugId === drug.id && status === 'taken'),
  }));
}

/**
 * The start of Simulate: a search button and the drugs that were taken last. For one of those,
 * `onSelect` receives its last intake as well.
 */
export function DrugChoice({ onSelect }) {
  const { catalog, intakes } = usePatientRecords();
  const { formatDayTime } = useTimeFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDrugs = useMemo(() => getRecentDrugs({ catalog, intakes }), [catalog, intakes]);

  return (
    <>
      <Card>
        <EmptyState
          icon="shield-checkmark"
          title="Check a dose first"
          message="See when it will work, and whether it fits with everything else you take."
          action={{ label: 'Choose a medicine', onPress: () => setIsPickerOpen(true) }}
        />
      </Card>
      {recentDrugs.length > 0 && (
        <ListGroup title="Your medicines">
          {recentDrugs.map(({ drug, lastIntake }) => (
            <ListRow
              key={drug.id}
              leading={<DrugTile drug={drug} />}
              title={drug.name}
              subtitle={formatProduct(drug)}
              onPress={() => onSelect(drug, lastIntake)}
            >
              {lastIntake && (
                <Text variant="caption" color="text">
                  Last taken {formatDayTime(lastIntake.at)} · {formatLastAmount(drug, lastIntake)}
                </Text>
              )}
            </ListRow>
          ))}
        </ListGroup>
      )}
      {isPickerOpen && (
        <DrugPickerSheet onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
