import { useState } from 'react';
import {
  BottomSheet,
  Card,
  Chip,
  EmptyState,
  FieldError,
  GroupedList,
  ListRow,
  Row,
  SearchField,
  Text,
} from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { getAllergenName } from '../../../utils/describeProfile.js';
import { findAllergens } from '../findAllergens.js';

/** `value` is a list of ingredient and class ids. */
export function AllergyField({ value: allergyIds, error, onChange }) {
  const catalog = useCatalog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addAllergy(id) {
    setIsSheetOpen(false);
    if (!allergyIds.includes(id)) onChange([...allergyIds, id]);
  }

  return (
    <Card title="Medicine allergies">
      {allergyIds.length === 0 && <Text color="textMuted">None recorded.</Text>}
      <Row gap="sm" isWrapping>
        {allergyIds.map((id) => {
          const name = getAllergenName(catalog, id);
          return (
            <Chip
              key={id}
              label={name}
              icon="close"
              isSelected
              aria-label={`Remove ${name}`}
              onPress={() => onChange(allergyIds.filter((allergyId) => allergyId !== id))}
            />
          );
        })}
        <Chip label="Add an allergy" icon="add" onPress={() => setIsSheetOpen(true)} />
      </Row>
      <FieldError message={error} />
      {isSheetOpen && <AllergySheet onSelect={addAllergy} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function AllergySheet({ onSelect, onClose }) {
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const { classes, ingredients } = findAllergens({ catalog, query });
  const sections = [
    { key: 'ingredients', title: 'Ingredients', data: ingredients },
    { key: 'classes', title: 'Families of medicines', data: classes },
  ];

  return (
    <BottomSheet title="Add an allergy" isFullHeight onClose={onClose}>
      <GroupedList
        sections={sections.filter((section) => section.data.length > 0)}
        header={<SearchField label="Search allergies" value={query} onChangeText={setQuery} />}
        renderRow={({ id, name }) => <ListRow title={name} onPress={() => onSelect(id)} />}
        empty={
          <EmptyState
            icon="search"
            title="No match"
            message="Dosewave cannot check an allergy that is not in its list. Tell your pharmacist about it."
          />
        }
      />
    </BottomSheet>
  );
}
