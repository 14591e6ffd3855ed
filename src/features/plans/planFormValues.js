import { addDays, getDaysBetween, getLocalDate, getLocalTime, getWeekday } from '@dosewave/domain';
import { createDoseInput } from '../../components/dose/index.js';

const DEFAULT_TAKEN_DAYS = 30;

/** Usual times for one to four doses a day, by dose count. */
export const DEFAULT_TIMES = {
  1: ['08:00'],
  2: ['08:00', '20:00'],
  3: ['08:00', '14:00', '20:00'],
  4: ['08:00', '12:00', '16:00', '20:00'],
};

/** The form's `scheduleType` is a recurrence type, 'once' or 'taper'. Both of these are daily. */
function getScheduleType({ taperId, recurrence, startDate, endDate }) {
  if (taperId) return 'taper';
  return recurrence.type === 'daily' && startDate === endDate ? 'once' : recurrence.type;
}

/** Returns the values that depend on the drug. A weekly product starts as a weekly plan. */
export function getDrugValues({ drug, doseMg, unitCount }) {
  const dose = createDoseInput({ drug, doseMg, unitCount });
  const step = { seriesId: null, dose, dayCount: '7' };
  return {
    drugId: drug.id,
    dose,
    steps: [step, { ...step }],
    ...(drug.frequency === 'weekly' && { scheduleType: 'weekly', timesOfDay: DEFAULT_TIMES[1] }),
  };
}

/** Returns the values of a new plan's form. `drug` is null until the user chooses one. */
export function createFormValues({ drug, doseMg, unitCount, todayDate }) {
  return {
    drugId: null,
    dose: null,
    steps: [],
    scheduleType: 'daily',
    weekdays: [getWeekday(todayDate)],
    intervalDays: '2',
    activeDays: '21',
    inactiveDays: '7',
    timesOfDay: DEFAULT_TIMES[1],
    startDate: todayDate,
    hasEndDate: false,
    endDate: addDays(todayDate, 6),
    isAlreadyTaken: false,
    takenSinceDate: addDays(todayDate, -DEFAULT_TAKEN_DAYS),
    isPrescribed: false,
    note: '',
    ...(drug && getDrugValues({ drug, doseMg, unitCount })),
  };
}

/** Returns the values that plan a single dose at the instant `at`. */
export function getSingleDoseValues(at, timeZone) {
  return {
    scheduleType: 'once',
    startDate: getLocalDate(at, timeZone),
    timesOfDay: [getLocalTime(at, timeZone)],
  };
}

/** Returns the values that describe `editedPlans`: one plan, or the remaining steps of a taper. */
export function getPlanValues({ drug, editedPlans }) {
  const [plan] = editedPlans;
  const { weekdays, intervalDays, activeDays, inactiveDays } = plan.recurrence;
  return {
    dose: createDoseInput({ ...plan, drug }),
    steps: editedPlans.map((step) => ({
      seriesId: step.seriesId,
      dose: createDoseInput({ ...step, drug }),
      dayCount: String(getDaysBetween(step.startDate, step.endDate ?? step.startDate) + 1),
    })),
    scheduleType: getScheduleType(plan),
    ...(weekdays && { weekdays }),
    ...(intervalDays && { intervalDays: String(intervalDays) }),
    ...(activeDays && { activeDays: String(activeDays), inactiveDays: String(inactiveDays) }),
    ...(plan.timesOfDay.length > 0 && { timesOfDay: plan.timesOfDay }),
    startDate: plan.startDate,
    ...(plan.endDate && { hasEndDate: true, endDate: plan.endDate }),
    isPrescribed: plan.isPrescribed,
    note: plan.note ?? '',
  };
}

/** True for a schedule that repeats, and so can have started before the plan was entered. */
export function isRepeatingSchedule(scheduleType) {
  return ['daily', 'weekly', 'interval', 'cycle'].includes(scheduleType);
}
