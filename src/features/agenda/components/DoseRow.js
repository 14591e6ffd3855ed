import { getDaysBetween, getLocalDate, isAnswered } from '@dosewave/domain';
import { DrugTile, formatUnitsHint } from '../../../components/dose/index.js';
import { Badge, Icon, ListRow, PendingMark, Text } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { DOSE_STATUSES } from '../doseStatus.js';
import { useRepeatWarning } from '../useRepeatWarning.js';

const ACCESSIBILITY_ACTIONS = [
  { name: 'takeDoses', label: 'Take' },
  { name: 'snoozeDoses', label: 'Snooze' },
  { name: 'skipDoses', label: 'Skip' },
];

/** Returns 'day 3 of 7' for a course of several days, otherwise null. */
function formatCourseDay({ at, plan: { startDate, endDate, timeZone } }) {
  if (!endDate || endDate === startDate) return null;
  const dayNumber = getDaysBetween(startDate, getLocalDate(at, timeZone)) + 1;
  return `day ${dayNumber} of ${getDaysBetween(startDate, endDate) + 1}`;
}

function getDetails(dose, { timeZone, formatTime, formatDay }) {
  const { status, intake, plan } = dose;
  if (status === 'snoozed') return [`until ${formatTime(intake.snoozedUntil)}`];
  if (status !== 'taken') return [formatUnitsHint(dose), formatCourseDay(dose), plan.note];
  const takenDate = getLocalDate(intake.at, timeZone);
  const isSameDay = takenDate === getLocalDate(dose.at, timeZone);
  return [`taken at ${formatTime(intake.at)}${isSameDay ? '' : ` (${formatDay(takenDate)})`}`];
}

/** One dose, labelled with `timeText`. `controls` is the result of `useDoseControls`. */
export function DoseRow({ dose, timeText, controls }) {
  const timeFormat = useTimeFormat();
  const { isReadOnly } = usePatientSource();
  const isPending = usePatient((patient) => patient.pendingIds.has(dose.intake?.id));
  const repeatWarning = useRepeatWarning(dose);
  const { label, icon, tone } = DOSE_STATUSES[dose.status];
  const subtitle = [timeText, ...getDetails(dose, timeFormat)].filter(Boolean).join(' · ');

  const isPlanned = dose.status === 'planned';
  const controlProps = !isReadOnly && {
    'aria-label': [dose.name, subtitle, repeatWarning, label, isPending && 'Pending']
      .filter(Boolean)
      .join(', '),
    accessibilityActions: isAnswered(dose) ? [] : ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => controls[nativeEvent.actionName]([dose]),
    onPress: () => controls.openDoses([dose]),
  };

  return (
    <ListRow
      leading={<DrugTile drug={dose.drug} />}
      title={dose.name}
      trailing={!isPlanned && <Badge label={label} icon={icon} tone={tone} />}
      indicator={isPlanned && !isReadOnly && <Icon name="ellipsis-horizontal" />}
      {...controlProps}
    >
      <Text variant="caption" numberOfLines={4}>
        {subtitle}
      </Text>
      {repeatWarning && (
        <Text variant="caption" color="caution" isBold>
          {repeatWarning}
        </Text>
      )}
      {isPending && <PendingMark />}
    </ListRow>
  );
}
