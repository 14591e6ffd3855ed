import { z } from 'zod';
import { INPUT_LIMITS, noteSchema } from '../input/index.js';

/** The upper bound of `intervalDays`, `activeDays` and `inactiveDays`. */
export const MAX_PERIOD_DAYS = 365;

const DAY_COUNT_MESSAGE = `Enter a whole number of days from 1 to ${MAX_PERIOD_DAYS}.`;

const hasNoDuplicates = (values) => new Set(values).size === values.length;

export const dayCountSchema = z
  .int(DAY_COUNT_MESSAGE)
  .min(1, DAY_COUNT_MESSAGE)
  .max(MAX_PERIOD_DAYS, DAY_COUNT_MESSAGE);

const weekdaysSchema = z
  .array(z.int().min(1).max(7))
  .min(1, 'Choose at least one day.')
  .refine(hasNoDuplicates, 'Choose each day once.')
  .transform((weekdays) => [...weekdays].sort());

const recurrenceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekly'), weekdays: weekdaysSchema }),
  z.object({ type: z.literal('interval'), intervalDays: dayCountSchema }),
  z.object({ type: z.literal('cycle'), activeDays: dayCountSchema, inactiveDays: dayCountSchema }),
  z.object({ type: z.literal('asNeeded') }),
]);

const timesOfDaySchema = z
  .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'))
  .max(INPUT_LIMITS.maxTimesPerDay, `Use at most ${INPUT_LIMITS.maxTimesPerDay} times a day.`)
  .refine(hasNoDuplicates, 'Two doses have the same time. Change or remove one.')
  .transform((times) => [...times].sort());

const amountSchema = z.number().positive('Enter a dose above zero.').nullable();
const dateSchema = z.iso.date('Choose a date.');

/** The fields of a plan that a patient or a prescriber chooses. Times and weekdays are sorted. */
export const planFieldsSchema = z
  .object({
    drugId: z.string('Choose a medicine.').min(1, 'Choose a medicine.').max(200),
    doseMg: amountSchema,
    unitCount: amountSchema,
    timesOfDay: timesOfDaySchema,
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    recurrence: recurrenceSchema,
    note: noteSchema,
  })
  .refine(({ doseMg, unitCount }) => (doseMg === null) !== (unitCount === null), {
    path: ['doseMg'],
    error: 'Enter the dose either as an amount or as a number of units.',
  })
  .refine(({ recurrence, timesOfDay }) => recurrence.type === 'asNeeded' || timesOfDay.length > 0, {
    path: ['timesOfDay'],
    error: 'Add at least one time.',
  })
  .refine(({ recurrence, timesOfDay }) => recurrence.type !== 'asNeeded' || !timesOfDay.length, {
    path: ['timesOfDay'],
    error: 'A medicine taken as needed has no fixed times.',
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day cannot be before the first day.',
  });
