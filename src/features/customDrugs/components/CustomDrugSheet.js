import { addCustomDrugs, groupDrugs, nameSchema, searchDrugs } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Banner,
  BottomSheet,
  Button,
  ChipGroup,
  Field,
  FieldError,
  FormField,
  FormTextField,
} from '../../../components/ui/index.js';
import { useClient } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCatalogState } from '../../../hooks/useCatalogState.js';
import { capitalize } from '../../../utils/capitalize.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { saveCustomDrug } from '../customDrugs.api.js';

const FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'drops',
  'inhaler',
  'spray',
  'injection',
  'patch',
  'cream',
  'other',
];
const FORM_OPTIONS = FORMS.map((form) => ({ value: form, label: capitalize(form) }));
const MIN_QUERY_LENGTH = 4;

const customDrugSchema = z.object({ name: nameSchema, form: z.string() });

/**
 * Adds a drug that the catalog lacks, or renames `customDrug`. `onSelect` receives a list: the new
 * drug, or the strengths of the catalog drug that the user chose instead.
 * The form cannot change afterwards, because it is the unit of every recorded amount.
 */
export function CustomDrugSheet({ customDrug, initialName = '', onSelect, onClose }) {
  const client = useClient();
  const catalog = useCatalogState((state) => state.catalog);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customDrugSchema),
    defaultValues: { name: customDrug?.name ?? initialName, form: customDrug?.form ?? 'tablet' },
  });
  const query = useWatch({ control, name: 'name' }).trim();
  const isSearchable = !customDrug && query.length >= MIN_QUERY_LENGTH;
  const [similarGroup] = isSearchable ? groupDrugs(searchDrugs({ catalog, query })) : [];

  const request = useAsyncAction(
    handleSubmit(async (fields) => {
      const savedDrug = await saveCustomDrug(client, { ...fields, id: customDrug?.id });
      if (customDrug) onClose();
      else onSelect([addCustomDrugs(catalog, [savedDrug]).getDrug(savedDrug.id)]);
    }),
  );

  const footer = (
    <>
      <FieldError message={request.error && STORAGE_ERROR_MESSAGE} />
      <Button label="Save medicine" isLoading={request.isRunning} onPress={() => request.run()} />
    </>
  );

  return (
    <BottomSheet
      title={customDrug ? 'Rename medicine' : 'Add your own medicine'}
      // Saving also closes the drug picker's sheet around this one.
      isIndependent
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Include the strength, as on the box."
        autoCorrect={false}
        enterKeyHint="done"
      />
      {similarGroup && (
        <Banner
          title={`Do you mean ${similarGroup.name}?`}
          message="It is already in Dosewave."
          action={{
            label: `Use ${similarGroup.name}`,
            onPress: () => onSelect(similarGroup.drugs),
          }}
        />
      )}
      {!customDrug && (
        <Field label="Form">
          <FormField
            component={ChipGroup}
            control={control}
            name="form"
            label="Form"
            options={FORM_OPTIONS}
          />
        </Field>
      )}
      <Banner
        tone="caution"
        message="You can plan and record your own medicine, but Dosewave cannot check its dose or its interactions."
      />
    </BottomSheet>
  );
}
