import { formatDrugName } from '@dosewave/domain';

import { DoseField, DrugTile } from '../../../components/dose/index.js';
import {
  Button,
  Card,
  Column,
  DateField,
  DiscardChangesGuard,
  FormField,
  Row,
  Screen,
  SegmentedControl,
  Text,
  TimeField,
} from '../../../components/ui/index.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DrugField } from '../../drugs/index.js';
import { useIntakeForm } from '../useIntakeForm.js';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
];

export function IntakeEditor({ intake }) {
  const form = useIntakeForm(intake);
  const { control, drug } = form;
  // The id of a planned intake belongs to its plan's occurrence, so its drug cannot change.
  const isPlanned = Boolean(intake?.plannedAt && drug);
  const isTaken = form.status === 'taken';
  const saveButton = (
    <Button
      label={intake ? 'Save' : 'Record as taken'}
      isLoading={form.isBusy}
      onPress={form.saveIntake}
    />
  );

  return (
    <Screen title={intake ? 'Edit dose' : 'Add a dose'} footer={saveButton}>
      <Card>
        {isPlanned ? (
          <>
            <PlannedDrug drug={drug} plannedAt={intake.plannedAt} />
            <FormField
              component={SegmentedControl}
              control={control}
              name="status"
              label="Status"
              options={STATUS_OPTIONS}
            />
          </>
        ) : (
          <DrugField drug={drug} error={form.errors.drugId?.message} onChange={form.selectDrug} />
        )}
        {drug && isTaken && (
          <FormField component={DoseField} control={control} name="dose" drug={drug} />
        )}
      </Card>
      {isTaken && (
        <Card>
          <FormField component={DateField} control={control} name="date" label="Date taken" />
          <FormField
            component={TimeField}
            control={control}
            name="time"
            label="Time taken"
            hint={form.timeHint}
          />
        </Card>
      )}
      {intake && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label="Delete this dose"
          isDisabled={form.isBusy}
          onPress={form.deleteIntake}
        />
      )}
      <DiscardChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </Screen>
  );
}

function PlannedDrug({ drug, plannedAt }) {
  const { formatDayTime } = useTimeFormat();
  return (
    <Row>
      <DrugTile drug={drug} />
      <Column gap="none" isFlexible>
        <Text variant="label">{formatDrugName(drug)}</Text>
        <Text variant="caption">Planned for {formatDayTime(plannedAt)}</Text>
      </Column>
    </Row>
  );
}
