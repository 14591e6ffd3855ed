import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { DrugTile } from '../../../components/dose/index.js';
import {
  Button,
  EmptyState,
  GroupedList,
  ListRow,
  SearchField,
  Text,
} from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { useSession } from '../../../hooks/useSession.js';
import { CustomDrugSheet } from '../../customDrugs/index.js';
import { createStyles } from '../DrugSearchScreen.style.js';
import { formatGroupSummary } from '../drugText.js';
import { useDrugSections } from '../useDrugSections.js';
import { CoverageBadge } from './CoverageBadge.js';

const MAX_LISTED_BRANDS = 3;

/** A search field over the catalog. `onSelect` receives an entry's drugs, the best match first. */
export function DrugList({ onSelect }) {
  const styles = useStyles(createStyles);
  const isPatient = useSession((session) => session.user?.role === 'patient');
  const [query, setQuery] = useState('');
  const [isAddingDrug, setIsAddingDrug] = useState(false);
  const sections = useDrugSections(useDeferredValue(query));
  const addAction = isPatient && {
    label: 'Add your own medicine',
    onPress: () => setIsAddingDrug(true),
  };

  function selectFromSheet(drugs) {
    setIsAddingDrug(false);
    onSelect(drugs);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search by name or brand" value={query} onChangeText={setQuery} />
      </View>
      <GroupedList
        sections={sections}
        keyExtractor={(drugs) => drugs[0]?.id}
        keyboardDismissMode="on-drag"
        renderRow={(drugs) => <DrugRow drugs={drugs} onPress={() => onSelect(drugs)} />}
        footer={
          addAction && sections.length > 0 && <Button variant="text" icon="add" {...addAction} />
        }
        empty={
          <EmptyState
            icon="search"
            title="No medicine found"
            message="Try the active ingredient, which is printed on the package."
            action={addAction}
          />
        }
      />
      {isAddingDrug && (
        <CustomDrugSheet
          initialName={query.trim()}
          onSelect={selectFromSheet}
          onClose={() => setIsAddingDrug(false)}
        />
      )}
    </>
  );
}

function DrugRow({ drugs, onPress }) {
  const [drug] = drugs;
  return (
    <ListRow
      leading={<DrugTile drug={drug} />}
      title={drug.name}
      subtitle={formatGroupSummary(drugs)}
      trailing={<CoverageBadge drug={drug} />}
      indicator={null}
      onPress={onPress}
    >
      {drug.brandNames.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          {drug.brandNames.slice(0, MAX_LISTED_BRANDS).join(', ')}
        </Text>
      )}
    </ListRow>
  );
}
