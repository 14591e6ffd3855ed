import {
  formatCount,
  formatDrugDose,
  formatRelativeDate,
  formatSchedule,
  formatTimeZone,
} from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { DrugTile } from '../../../components/dose/index.js';
import { Button, ListRow, PendingMark, Text } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { capitalize } from '../../../utils/capitalize.js';
import { formatPlanDates, getLastDate } from '../planDates.js';

function describeCurrentPlan([plan, ...laterSteps], { timeZone, todayDate }) {
  return [
    capitalize(formatPlanDates(plan, todayDate)),
    laterSteps.length > 0 && `then ${formatCount(laterSteps.length, 'more step')}`,
    plan.timesOfDay.length > 0 &&
      plan.timeZone !== timeZone &&
      `${formatTimeZone(plan.timeZone)} time`,
    plan.prescribedBy && `prescribed by ${plan.prescriberName}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A plan, or the `steps` of a taper. A current one opens the editor; a past one can start again. */
export function PlanRow({ steps, isPast, todayDate }) {
  const [plan] = steps;
  const { seriesId, drugId, doseMg, unitCount } = plan;
  const router = useRouter();
  const drug = useCatalog().getDrug(drugId);
  const { timeZone, uses24HourClock } = useTimeFormat();
  const isPending = usePatient((patient) => patient.pendingIds.has(plan.id));
  const title = formatDrugDose({ ...plan, drug });
  const openEditor = (params) => router.push({ pathname: '/plan', params });

  const restartButton = (
    <Button
      variant="text"
      label="Plan again"
      aria-label={`Plan ${title} again`}
      style={styles.restartButton}
      onPress={() => openEditor(doseMg === null ? { drugId, unitCount } : { drugId, doseMg })}
    />
  );

  return (
    <ListRow
      leading={<DrugTile drug={drug} />}
      title={title}
      subtitle={formatSchedule(plan, { uses24HourClock })}
      trailing={isPast && restartButton}
      onPress={isPast ? undefined : () => openEditor({ seriesId })}
    >
      <Text variant="caption">
        {isPast
          ? `Ended ${formatRelativeDate(getLastDate(steps.at(-1)), todayDate)}`
          : describeCurrentPlan(steps, { timeZone, todayDate })}
      </Text>
      {isPending && <PendingMark />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ restartButton: { paddingHorizontal: 0 } });
