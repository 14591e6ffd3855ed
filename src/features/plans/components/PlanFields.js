import { formatDrugName } from '@dosewave/domain';
import { useController, useWatch } from 'react-hook-form';
import { DoseField, DrugTile } from '../../../components/dose/index.js';
import { Card, EmptyState, FormField, Row, Text } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { DrugField } from '../../drugs/index.js';
import { getDrugValues } from '../planFormValues.js';
import { DateFields } from './DateFields.js';
import { DetailFields } from './DetailFields.js';
import { RecurrenceFields } from './RecurrenceFields.js';
import { TaperSteps } from './TaperSteps.js';
import { TimesField } from './TimesField.js';

/** The fields of a `usePlanForm`. The schedule appears once a medicine is chosen. */
export function PlanFields({ form }) {
  const { control, editedPlans, timeZone } = form;
  const catalog = useCatalog();
  const { field: drugIdField, fieldState } = useController({ control, name: 'drugId' });
  const scheduleType = useWatch({ control, name: 'scheduleType' });
  const drug = catalog.getDrug(drugIdField.value);

  function selectDrug(selectedDrug) {
    const { drugId, ...values } = getDrugValues({ drug: selectedDrug });
    for (const [name, value] of Object.entries(values)) form.setValue(name, value);
    drugIdField.onChange(drugId);
  }

  return (
    <>
      <Card>
        {drug && editedPlans.length > 0 ? (
          <Row>
            <DrugTile drug={drug} />
            <Text variant="label">
              {formatDrugName(drug)} {drug.form}
            </Text>
          </Row>
        ) : (
          <DrugField drug={drug} error={fieldState.error?.message} onChange={selectDrug} />
        )}
        {drug && scheduleType !== 'taper' && (
          <FormField component={DoseField} control={control} name="dose" drug={drug} />
        )}
      </Card>
      {!drug && (
        <EmptyState
          icon="medical"
          title="Start with the medicine"
          message="Then set its dose and times, and see how it would act before you save."
        />
      )}
      {drug && (
        <>
          <Card title="Schedule" gap="lg">
            <RecurrenceFields form={form} drug={drug} />
            {scheduleType !== 'asNeeded' && (
              <FormField
                component={TimesField}
                control={control}
                name="timesOfDay"
                timeZone={timeZone}
              />
            )}
            <DateFields form={form} />
          </Card>
          {scheduleType === 'taper' && <TaperSteps form={form} drug={drug} />}
          <DetailFields form={form} />
        </>
      )}
    </>
  );
}
