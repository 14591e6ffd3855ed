import { groupBy } from '@dosewave/domain';
import { ChipGroup, SelectField } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { getVariantKey } from '../drugText.js';

/** Switches between the forms and strengths of one drug group. */
export function StrengthChoice({ drug, onChange }) {
  const catalog = useCatalog();
  const drugsByVariant = groupBy(catalog.getGroupDrugs(drug.groupId), getVariantKey);
  const variantKey = getVariantKey(drug);
  const strengthOptions = drugsByVariant
    .get(variantKey)
    .map(({ id, strengthText }) => ({ value: id, label: strengthText }));

  return (
    <>
      {drugsByVariant.size > 1 && (
        <SelectField
          label="Form"
          options={[...drugsByVariant.keys()].map((key) => ({ value: key, label: key }))}
          value={variantKey}
          onChange={(key) => onChange(drugsByVariant.get(key)[0])}
        />
      )}
      {drug.strengthText !== '' && (
        <ChipGroup
          label="Strength"
          options={strengthOptions}
          value={drug.id}
          onChange={(id) => onChange(catalog.getDrug(id))}
        />
      )}
    </>
  );
}
