import { formatDrugName, getDrugName } from '@dosewave/domain';
import { useState } from 'react';

import { DrugTile } from '../../../components/dose/index.js';
import {
  BottomSheet,
  Chip,
  Column,
  Field,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
} from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { DrugField } from '../../drugs/index.js';

const ALL_DRUGS_OPTION = { value: null, label: 'All medicines' };

export function DrugFilter({ drugId, onChange }) {
  const catalog = useCatalog();
  const [isOpen, setIsOpen] = useState(false);
  const label = drugId ? getDrugName(catalog, drugId) : ALL_DRUGS_OPTION.label;

  function selectDrug(selectedId) {
    setIsOpen(false);
    onChange({ drugId: selectedId });
  }

  return (
    <>
      <Chip
        icon="funnel-outline"
        label={drugId ? label : 'Medicine'}
        aria-label={`Filter by medicine, ${label}`}
        isSelected={drugId !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title="Filter by medicine" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <DrugOptions drugId={drugId} onSelect={selectDrug} />
      </BottomSheet>
    </>
  );
}

function DrugOptions({ drugId, onSelect }) {
  const catalog = useCatalog();
  const intakes = usePatient((patient) => patient.intakes);
  const plans = usePatient((patient) => patient.plans);
  const drugIds = new Set([...intakes, ...plans].map((record) => record.drugId));
  const options = [...drugIds]
    .map((id) => catalog.getDrug(id))
    .filter(Boolean)
    .map((drug) => ({ drug, value: drug.id, label: `${formatDrugName(drug)} ${drug.form}` }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <>
      <Column role="radiogroup" aria-label="Medicine">
        <ListGroup>
          {[ALL_DRUGS_OPTION, ...options].map(({ drug, value, label }) => (
            <ListRow
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === drugId}
              leading={
                drug ? <DrugTile drug={drug} size={32} /> : <IconTile name="apps" size={32} />
              }
              title={label}
              indicator={value === drugId && <Icon name="checkmark" color="brand" />}
              onPress={() => onSelect(value)}
            />
          ))}
        </ListGroup>
      </Column>
      <Field label="Taken longer ago?">
        <DrugField drug={null} onChange={(drug) => onSelect(drug.id)} />
      </Field>
    </>
  );
}
