import { formatInSentence } from '../../catalog/index.js';
import { groupBy } from '../../collections.js';
import { DAY_MS, formatDuration, getLocalTime, MINUTE_MS } from '../../time/index.js';
import { getScheduleChanges } from '../scheduleChanges.js';
import { getSpacingConstraints, isSatisfied, moveSlot } from '../spacingConstraints.js';

const OBSERVATION_MS = 14 * DAY_MS;
const MIN_INTAKE_COUNT = 5;
const MIN_OFFSET_MS = 30 * MINUTE_MS;
const MIN_CONSISTENT_FRACTION = 0.8;
const ROUNDING_MS = 15 * MINUTE_MS;

/** Returns the median offset from the planned time if most intakes share its direction, else null. */
function getUsualOffsetMs(intakes) {
  if (intakes.length < MIN_INTAKE_COUNT) return null;
  const offsetsMs = intakes
    .map(({ at, plannedAt }) => at - plannedAt)
    .sort((first, second) => first - second);
  const medianMs = offsetsMs[Math.floor(offsetsMs.length / 2)];
  const consistentOffsetsMs = offsetsMs.filter(
    (offsetMs) => offsetMs * Math.sign(medianMs) >= MIN_OFFSET_MS,
  );
  if (consistentOffsetsMs.length / offsetsMs.length < MIN_CONSISTENT_FRACTION) return null;
  return Math.round(medianMs / ROUNDING_MS) * ROUNDING_MS;
}

/** Recommends the time at which a dose is really taken, if it keeps every gap and its day. */
export function recommendReminderTime({ catalog, currentPlans, intakes, now, formatTimeOfDay }) {
  const { slots, constraints } = getSpacingConstraints({ catalog, plans: currentPlans, now });
  const currentTimesMs = slots.map(({ timeMs }) => timeMs);
  const intakesByPlanId = groupBy(
    intakes.filter(
      ({ plannedAt, status }) => plannedAt > now - OBSERVATION_MS && status === 'taken',
    ),
    ({ planId }) => planId,
  );

  return slots.flatMap((slot) => {
    const { plan, time } = slot;
    const drug = catalog.getDrug(plan.drugId);
    const slotIntakes = (intakesByPlanId.get(plan.id) ?? []).filter(
      ({ plannedAt }) => getLocalTime(plannedAt, plan.timeZone) === time,
    );
    const offsetMs = getUsualOffsetMs(slotIntakes);
    if (!drug || offsetMs === null) return [];

    const timeMs = slot.timeMs + offsetMs;
    const timesMs = moveSlot(currentTimesMs, slot, timeMs);
    const keepsGaps = constraints
      .filter(({ first, second }) => first === slot || second === slot)
      .every((constraint) => isSatisfied(constraint, timesMs));
    if (timeMs < 0 || timeMs >= DAY_MS || !keepsGaps) return [];

    const changes = getScheduleChanges(slots, timesMs);
    return {
      idParts: [plan.id, time.replace(':', '')],
      rule: 'reminderTime',
      text: `Move your ${formatInSentence(drug.name)} reminder to ${formatTimeOfDay(changes[0].moves[0].toTime)}`,
      reason: `In the last two weeks you usually took the ${formatTimeOfDay(time)} dose about ${formatDuration(Math.abs(offsetMs))} ${offsetMs > 0 ? 'later' : 'earlier'}.`,
      sourceRefs: [],
      action: { type: 'changeTimes', changes },
    };
  });
}
