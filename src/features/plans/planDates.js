import { formatRelativeDate, getLocalDate } from '@dosewave/domain';

/** Describes a plan's dates inside a line: 'ongoing', 'from tomorrow', 'until Mon 8 Feb'. */
export function formatPlanDates({ startDate, endDate }, todayDate) {
  const formatDay = (date) => formatRelativeDate(date, todayDate);
  if (startDate === endDate) return formatDay(startDate);
  if (startDate <= todayDate) return endDate ? `until ${formatDay(endDate)}` : 'ongoing';
  return endDate
    ? `${formatDay(startDate)} to ${formatDay(endDate)}`
    : `from ${formatDay(startDate)}`;
}

/** Returns the last date of a plan that was stopped or has run out. */
export function getLastDate(plan) {
  if (plan.validUntil === null && plan.endDate) return plan.endDate;
  return getLocalDate(plan.validUntil ?? plan.createdAt, plan.timeZone);
}
