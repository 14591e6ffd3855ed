import { formatDose, formatDrugDose, formatSchedule } from '@dosewave/domain';
import { formatUnitsHint } from '../../../components/dose/index.js';
import { UnsyncedDosesNotice } from '../../../components/patient/UnsyncedDosesNotice.js';
import { Banner, Column, ConfirmSheet, Text } from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { STORAGE_ERROR_MESSAGE } from '../../../utils/storageError.js';
import { formatPlanDates } from '../planDates.js';

/** Shows what will be saved, its next dose and its verdict. `save` is a `useAsyncAction`. */
export function SavePlanSheet({ steps, preview, todayDate, save, onCancel }) {
  const drug = useCatalog().getDrug(steps[0].drugId);
  const { uses24HourClock, formatDayAtTime } = useTimeFormat();
  const { verdict, findings, nextDose } = preview;
  const isDanger = verdict === 'danger';

  return (
    <ConfirmSheet
      title={isDanger ? 'This plan could be harmful' : 'Check your plan'}
      confirmLabel={isDanger ? 'I understand, save anyway' : 'Save plan'}
      cancelLabel="Change it"
      isCancelPrimary={isDanger}
      isLoading={save.isRunning}
      error={save.error && STORAGE_ERROR_MESSAGE}
      onConfirm={() => save.run(steps)}
      onCancel={onCancel}
    >
      {isDanger && <VerdictCard verdict={verdict} findings={findings} />}
      {steps.map((step) => (
        <Column key={step.startDate} gap="none">
          <Text variant="label">{formatDrugDose({ ...step, drug })}</Text>
          <Text variant="caption">
            {[
              formatUnitsHint({ ...step, drug }),
              formatSchedule(step, { uses24HourClock }),
              formatPlanDates(step, todayDate),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Column>
      ))}
      {nextDose && (
        <Banner
          tone="neutral"
          icon="time-outline"
          title="Next dose"
          message={`${formatDayAtTime(nextDose.at)}, ${formatDose({ ...nextDose, drug })}`}
        />
      )}
      {preview.isShortenedCourse && (
        <Banner message="Today’s earlier times have passed and are left out. If you have not taken those doses, start tomorrow or end later to plan the whole course." />
      )}
      <ExpiryBanner />
      {!isDanger && <VerdictCard verdict={verdict} findings={findings} />}
      {verdict !== null && <UnsyncedDosesNotice />}
    </ConfirmSheet>
  );
}
