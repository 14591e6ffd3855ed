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

/** Returns the whole group of `matchedDrugs`, with those first: a brand names only some forms. */
function getStrengthChoices(catalog, matchedDrugs) {
  const matchedKeys = matchedDrugs.map(getVariantKey);
  const isMatched = (drug) => matchedKeys.includes(getVariantKey(drug));
  const drugs = catalog.getGroupDrugs(matchedDrugs[0].groupId);
  return [...drugs.filter(isMatched), ...drugs.filter((drug) => !isMatched(drug))];
}

/** Finds a drug, then asks for its strength when it has several. */
export function DrugPickerSheet({ onSelect, onClose }) {
  const client = useClient();
  const catalog = useCatalog();
  const { isReadOnly } = usePatientSource();
  const [matchedDrugs, setMatchedDrugs] = useState(null);

  function selectDrug(drug) {
    // What a professional prescribes is patient data, which is not stored on their phone.
    if (!isReadOnly) saveRecentDrug({ client, catalog }, drug);
    onClose();
    onSelect(drug);
  }

  function selectEntry(drugs) {
    Keyboard.dismiss();
    if (drugs.length === 1) selectDrug(drugs[0]);
    else setMatchedDrugs(drugs);
  }

  return (
    <BottomSheet
      title={matchedDrugs ? 'Which one is on your package?' : 'Choose a medicine'}
      isFullHeight
      onClose={onClose}
    >
      {matchedDrugs ? (
        <StrengthList
          drugs={getStrengthChoices(catalog, matchedDrugs)}
          onSelect={selectDrug}
          onBack={() => setMatchedDrugs(null)}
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
