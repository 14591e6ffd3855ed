import {
  findNextSeriesOccurrence,
  formatDrugDose,
  formatDuration,
  formatTimeZone,
  getMissedDoseAdvice,
  movePlanToTimeZone,
} from '@dosewave/domain';
import { DrugTile } from '../../../components/dose/index.js';
import {
  BottomSheet,
  Button,
  Column,
  FieldError,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { showToast } from '../../../utils/toast.js';
import { moveToTimeZone } from '../plans.api.js';

/** Returns how much later `firstLocalDose` is than the dose that home time would give next. */
function getDelayMs({ plan, firstLocalDose, gapMs, plans }) {
  if (gapMs === null) return 0;
  const homeDose = findNextSeriesOccurrence({
    plans,
    seriesId: plan.seriesId,
    at: firstLocalDose.at - gapMs,
  });
  return homeDose ? firstLocalDose.at - homeDose.at : 0;
}

function MovedPlan({ plan }) {
  const catalog = useCatalog();
  const drug = catalog.getDrug(plan.drugId);
  const plans = usePatient((patient) => patient.plans);
  const intakes = usePatient((patient) => patient.intakes);
  const now = useNow();
  const { timeZone, formatDayTime } = useTimeFormat();
  const { seriesId } = plan;
  const { firstLocalDose, gapMs } = movePlanToTimeZone({
    plans,
    seriesId,
    id: 'preview',
    timeZone,
    intakes,
    now,
  });
  const delayMs = getDelayMs({ plan, firstLocalDose, gapMs, plans });
  const advice = drug && delayMs > 0 && getMissedDoseAdvice(catalog, drug);

  return (
    <Row align="flex-start">
      <DrugTile drug={drug} />
      <Column gap="none" isFlexible>
        <Text variant="label">{formatDrugDose({ ...plan, drug })}</Text>
        <Text variant="caption">
          {firstLocalDose
            ? `First dose on local time: ${formatDayTime(firstLocalDose.at)}`
            : 'No dose is left on local time'}
        </Text>
        {gapMs !== null && (
          <Text variant="caption">{formatDuration(gapMs)} after the dose before it</Text>
        )}
        {delayMs !== 0 && (
          <Text variant="caption" color="caution" isBold>
            {formatDuration(Math.abs(delayMs))} {delayMs > 0 ? 'later' : 'sooner'} than usual
          </Text>
        )}
        {advice && (
          <Text variant="caption" color="text">
            The label, on a missed dose: {advice}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** Shows the gap that moving each of `movedPlans` to local time gives, and asks which time to use. */
export function TimeZoneSheet({ movedPlans, onKeepHomeTime, onClose }) {
  const client = useClient();
  const { clock } = useServices();
  const { timeZone } = useTimeFormat();
  const localName = formatTimeZone(timeZone);
  const homeName = formatTimeZone(movedPlans[0].timeZone);

  const request = useAsyncAction(async () => {
    await moveToTimeZone(client, { movedPlans, timeZone, now: clock.getNow() });
    showToast({ message: `Your plans now follow ${localName} time` });
    onClose();
  });

  const footer = (
    <>
      <FieldError message={request.error && STORAGE_ERROR_MESSAGE} />
      <Button
        label={`Move to ${localName} time`}
        isLoading={request.isRunning}
        onPress={request.run}
      />
      <Button variant="secondary" label={`Keep ${homeName} time`} onPress={onKeepHomeTime} />
    </>
  );

  return (
    <BottomSheet title="Which time should your plans follow?" footer={footer} onClose={onClose}>
      <Text>
        On {homeName} time, the gaps between doses stay the same. Moving to {localName} time changes
        one gap of each plan:
      </Text>
      {movedPlans.map((plan) => (
        <MovedPlan key={plan.id} plan={plan} />
      ))}
      <Text variant="caption">
        If the timing of a medicine matters, as for insulin or contraception, ask a pharmacist
        first.
      </Text>
    </BottomSheet>
  );
}
