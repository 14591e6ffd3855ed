import { getDayNumber, getIndexInPeriod, getWeekdayFromDayNumber } from '../time/dates.js';
import {
  getInstantInDay,
  getLocalDay,
  getLocalDayNumber,
  getTimeOfDayMs,
} from '../time/localTime.js';

/** Intervals and cycles count calendar days from `startDayNumber`, in both directions. */
function isDosingDay(recurrence, dayNumber, startDayNumber) {
  switch (recurrence.type) {
    case 'daily':
      return true;
    case 'weekly':
      return recurrence.weekdays.includes(getWeekdayFromDayNumber(dayNumber));
    case 'interval':
      return getIndexInPeriod(dayNumber - startDayNumber, recurrence.intervalDays) === 0;
    case 'cycle': {
      const periodDays = recurrence.activeDays + recurrence.inactiveDays;
      return getIndexInPeriod(dayNumber - startDayNumber, periodDays) < recurrence.activeDays;
    }
    case 'asNeeded':
      return false;
    default:
      throw new RangeError(`Unknown recurrence.type "${recurrence.type}"`);
  }
}

/** Sorts occurrences in place, earliest first. */
export function sortByTime(occurrences) {
  return occurrences.sort((first, second) => first.at - second.at);
}

/**
 * Returns the doses that the plan's times and recurrence give in [startAt, endAt), from
 * `firstDate` to the plan's `endDate`. It ignores `validFrom` and `validUntil`, and does not sort.
 */
export function expandSchedule({ plan, startAt, endAt, firstDate = plan.startDate }) {
  if (startAt >= endAt) return [];
  const { id: planId, seriesId, drugId, doseMg, unitCount, recurrence, timeZone } = plan;
  const startDayNumber = getDayNumber(plan.startDate);
  // A skipped time late in the previous day can move forward past midnight, into the range.
  const firstDayNumber = Math.max(
    getDayNumber(firstDate),
    getLocalDayNumber(startAt, timeZone) - 1,
  );
  const lastDayNumber = Math.min(
    plan.endDate ? getDayNumber(plan.endDate) : Infinity,
    getLocalDayNumber(endAt, timeZone),
  );
  const idPrefix = `${seriesId}_`;
  const times = plan.timesOfDay.map((time) => ({
    timeOfDayMs: getTimeOfDayMs(time),
    idSuffix: `_${time.replace(':', '')}`,
  }));

  const occurrences = [];
  for (let dayNumber = firstDayNumber; dayNumber <= lastDayNumber; dayNumber += 1) {
    if (!isDosingDay(recurrence, dayNumber, startDayNumber)) continue;
    const day = getLocalDay(dayNumber, timeZone);
    for (const { timeOfDayMs, idSuffix } of times) {
      const at = getInstantInDay(day, timeOfDayMs);
      if (at < startAt || at >= endAt) continue;
      const id = idPrefix + day.date + idSuffix;
      occurrences.push({ id, at, planId, seriesId, drugId, doseMg, unitCount });
    }
  }
  return occurrences;
}

/**
 * Returns the occurrences of one plan version in [startAt, endAt), earliest first. An occurrence's
 * id is `{seriesId}_{date}_{HHmm}`. A proposal (`validFrom` null) has none.
 */
export function expandPlan({ plan, startAt, endAt }) {
  if (plan.validFrom === null) return [];
  return sortByTime(
    expandSchedule({
      plan,
      startAt: Math.max(startAt, plan.validFrom),
      endAt: Math.min(endAt, plan.validUntil ?? Infinity),
    }),
  );
}
