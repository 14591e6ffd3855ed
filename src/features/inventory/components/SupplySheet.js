import { describeSupply } from '@dosewave/domain';
import { useWatch } from 'react-hook-form';
import { DrugTile } from '../../../components/dose/index.js';
import {
  Banner,
  BottomSheet,
  Button,
  Column,
  Field,
  FormField,
  FormTextField,
  Row,
  SegmentedControl,
  Text,
} from '../../../components/ui/index.js';
import { useSession } from '../../../hooks/useSession.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { DrugField, formatProduct } from '../../drugs/index.js';
import { getAmountUnit } from '../supplyForm.js';
import { useSupplyForm } from '../useSupplyForm.js';

const MODE_OPTIONS = [
  { value: 'refill', label: 'Add a refill' },
  { value: 'count', label: 'Count again' },
];

const AMOUNT_TEXTS = {
  refill: { label: 'Amount added', hint: 'It is added to what is left.' },
  count: { label: 'Amount you have now', hint: 'Each dose you take from now on is subtracted.' },
};

const LEAD_DAY_OPTIONS = [
  { value: null, label: 'Off' },
  ...[3, 7, 14].map((value) => ({ value, label: `${value} days` })),
];

/** Edits the supply of `drug`, which is null until the user has chosen one. */
export function SupplySheet({ drug, supply, onChangeDrug, onClose }) {
  return (
    <BottomSheet title={supply ? 'Update supply' : 'Count a medicine'} onClose={onClose}>
      {supply ? (
        <SupplySummary supply={supply} />
      ) : (
        <DrugField drug={drug} onChange={onChangeDrug} />
      )}
      {drug && (
        <SupplyForm
          key={`${drug.id}/${Boolean(supply)}`}
          drug={drug}
          supply={supply}
          onDone={onClose}
        />
      )}
    </BottomSheet>
  );
}

function SupplySummary({ supply }) {
  const { drug } = supply;
  return (
    <Row accessible>
      <DrugTile drug={drug} />
      <Column gap="none" isFlexible>
        <Text variant="label">{drug.name}</Text>
        <Text variant="caption">
          {formatProduct(drug)} · {describeSupply(supply).amount}
        </Text>
      </Column>
    </Row>
  );
}

function SupplyForm({ drug, supply, onDone }) {
  const form = useSupplyForm({ drug, supply, onDone });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  const hasReminders = useSession((session) => session.user?.settings.remindersEnabled);
  const reminderHint = hasReminders
    ? 'How long before it runs out.'
    : 'Reminders are off in Settings, so it shows only as a recommendation.';

  return (
    <>
      {form.canRefill && (
        <FormField
          component={SegmentedControl}
          control={control}
          name="mode"
          label="Kind of update"
          options={MODE_OPTIONS}
        />
      )}
      <FormTextField
        control={control}
        name="unitCount"
        {...AMOUNT_TEXTS[mode]}
        unit={getAmountUnit(drug)}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={form.saveSupply}
      />
      <Field label="Refill reminder" hint={reminderHint}>
        <FormField
          component={SegmentedControl}
          control={control}
          name="refillLeadDays"
          label="Refill reminder"
          options={LEAD_DAY_OPTIONS}
        />
      </Field>
      {form.hasFailed && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      <Button label="Save" isLoading={form.isSaving} onPress={form.saveSupply} />
      {supply && <Button variant="dangerText" label="Stop counting" onPress={form.stopCounting} />}
    </>
  );
}
