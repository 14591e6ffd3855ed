import { addDays, getDayRange, getLocalDate, getWeekStartDate, groupBy } from '@dosewave/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { z } from 'zod';
import { usePatient } from '../../hooks/usePatient.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { useAgendaDoses } from './useAgendaDoses.js';

const dateSchema = z.iso.date();

/**
 * Returns the shown `date` and the `days` of its week, each `{ date, doses }`. The date is the
 * route's `date` parameter; without one it is today, and follows the clock past midnight.
 */
export function useAgendaCalendar(now) {
  const router = useRouter();
  const params = useLocalSearchParams();
  const { timeZone } = useTimeFormat();
  const historyStartAt = usePatient((patient) => patient.historyStartAt);
  const todayDate = getLocalDate(now, timeZone);

  // The phone holds no intakes before this week, so earlier doses would wrongly look unrecorded.
  const firstDate = getWeekStartDate(addDays(getLocalDate(historyStartAt, timeZone), 7));
  const requestedDate = dateSchema.safeParse(params.date).data ?? todayDate;
  const date = requestedDate < firstDate ? firstDate : requestedDate;

  const dates = Array.from({ length: 7 }, (_, index) => addDays(getWeekStartDate(date), index));
  const doses = useAgendaDoses({
    startAt: getDayRange(dates[0], timeZone).startAt,
    endAt: getDayRange(dates[6], timeZone).endAt,
    now,
  });
  const dosesByDate = groupBy(doses, (dose) => getLocalDate(dose.at, timeZone));
  const showDate = (newDate) =>
    router.setParams({ date: newDate === todayDate ? undefined : newDate });

  return {
    date,
    todayDate,
    days: dates.map((dayDate) => ({ date: dayDate, doses: dosesByDate.get(dayDate) ?? [] })),
    hasPreviousWeek: dates[0] > firstDate,
    showDate,
    moveByWeeks: (weekCount) => showDate(addDays(date, 7 * weekCount)),
  };
}
