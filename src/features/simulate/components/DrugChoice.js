import { useMemo, useState } from 'react';
import { DrugTile } from '../../../components/dose/index.js';
import { Card, EmptyState, ListGroup, ListRow } from '../../../components/ui/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { DrugPickerSheet, formatProduct } from '../../drugs/index.js';

const MAX_SUGGESTION_COUNT = 8;

/** The start of Simulate: a search button and the drugs that were taken last. */
export function DrugChoice({ onSelect }) {
  const { catalog, intakes } = usePatientRecords();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDrugs = useMemo(() => {
    const drugIds = new Set(intakes.map((intake) => intake.drugId).reverse());
    return [...drugIds].slice(0, MAX_SUGGESTION_COUNT).map(catalog.getDrug).filter(Boolean);
  }, [catalog, intakes]);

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
          {recentDrugs.map((drug) => (
            <ListRow
              key={drug.id}
              leading={<DrugTile drug={drug} />}
              title={drug.name}
              subtitle={formatProduct(drug)}
              onPress={() => onSelect(drug)}
            />
          ))}
        </ListGroup>
      )}
      {isPickerOpen && (
        <DrugPickerSheet onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
