import { groupBy } from '@dosewave/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet, Button, GroupedList, ListRow } from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { saveRecentDrug } from '../drugs.api.js';
import { formatProduct, getVariantKey } from '../drugText.js';
import { DrugList } from './DrugList.js';

/** Finds a drug, then asks for its strength when it has several. */
export function DrugPickerSheet({ onSelect, onClose }) {
  const client = useClient();
  const catalog = useCatalog();
  const { isReadOnly } = usePatientSource();
  const [groupId, setGroupId] = useState(null);

  function selectDrug(drug) {
    // What a professional prescribes is patient data, which is not stored on their phone.
    if (!isReadOnly) saveRecentDrug({ client, catalog }, drug);
    onClose();
    onSelect(drug);
  }

  function selectEntry(drugs) {
    Keyboard.dismiss();
    if (drugs.length === 1) selectDrug(drugs[0]);
    else setGroupId(drugs[0].groupId);
  }

  return (
    <BottomSheet
      title={groupId ? 'Which one is on your package?' : 'Choose a medicine'}
      isFullHeight
      onClose={onClose}
    >
      {groupId ? (
        <StrengthList
          drugs={catalog.getGroupDrugs(groupId)}
          onSelect={selectDrug}
          onBack={() => setGroupId(null)}
        />
      ) : (
        <DrugList onSelect={selectEntry} />
      )}
    </BottomSheet>
  );
}

function StrengthList({ drugs, onSelect, onBack }) {
  const sections = [...groupBy(drugs, getVariantKey)].map(([key, data]) => ({
    key,
    title: key,
    data,
  }));
  return (
    <GroupedList
      sections={sections}
      initialNumToRender={20}
      renderRow={(drug) => (
        <ListRow
          title={formatProduct(drug)}
          subtitle={drug.brandNames.join(', ')}
          onPress={() => onSelect(drug)}
        />
      )}
      footer={<Button variant="text" icon="search" label="Search again" onPress={onBack} />}
    />
  );
}
