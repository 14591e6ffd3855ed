import {
  createPlan,
  dayCountSchema,
  findNextOccurrence,
  getLocalDate,
  parseDecimal,
  planFieldsSchema,
  scheduleTaperSteps,
  validateDose,
} from '@dosewave/domain';
import { z } from 'zod';
import { parseDoseInput } from '../../components/dose/index.js';
import { isRepeatingSchedule } from './planFormValues.js';

// After an error, a parser returns a valid value so that the other fields are still checked.

function parseAmount(input, path, { catalog, drug, now, addError }) {
  const { error, ...amount } = parseDoseInput({ drug, input });
  const message =
    error ?? validateDose({ catalog, dose: { ...amount, drugId: drug.id }, now })?.message;
  if (message) addError(path, message);
  return error ? { doseMg: 1, unitCount: null } : amount;
}

function parseDayCount(text, path, { addError }) {
  const { data, error } = dayCountSchema.safeParse(parseDecimal(text).value);
  if (error) addError(path, error.issues[0].message);
  return data ?? 1;
}

function parseRecurrence(values, context) {
  const type = values.scheduleType;
  const parseDays = (name) => parseDayCount(values[name], [name], context);
  switch (type) {
    case 'weekly':
      return { type, weekdays: values.weekdays };
    case 'interval':
      return { type, intervalDays: parseDays('intervalDays') };
    case 'cycle':
      return { type, activeDays: parseDays('activeDays'), inactiveDays: parseDays('inactiveDays') };
    case 'asNeeded':
      return { type };
    default:
      return { type: 'daily' };
  }
}

/** Returns the series, amount and dates of each step. Only a taper has more than one. */
function parseSteps(values, context) {
  const { scheduleType, startDate } = values;
  if (scheduleType === 'taper') {
    const steps = values.steps.map((step, index) => ({
      seriesId: step.seriesId,
      ...parseAmount(step.dose, ['steps', index, 'dose'], context),
      dayCount: parseDayCount(step.dayCount, ['steps', index, 'dayCount'], context),
    }));
    return scheduleTaperSteps({ startDate, steps });
  }
  const chosenEndDate = values.hasEndDate ? values.endDate : null;
  const step = {
    seriesId: context.editedPlans[0]?.seriesId ?? null,
    ...parseAmount(values.dose, ['dose'], context),
    startDate,
    endDate: scheduleType === 'once' ? startDate : chosenEndDate,
  };
  return [step];
}

/** Refuses a first step that would give no dose from now on, on the field that decides its end. */
function checkRemainingDoses(values, step, { timeZone, now, addError }) {
  const endPaths = { once: ['startDate'], taper: ['steps', 0, 'dayCount'] };
  const path = endPaths[values.scheduleType] ?? ['endDate'];
  if (step.endDate !== null && step.endDate < getLocalDate(now, timeZone)) {
    addError(path, 'This would end before today.');
    return;
  }
  if (step.seriesId !== null || ['asNeeded', 'taper'].includes(values.scheduleType)) return;
  const plan = createPlan({ id: 'draft', fields: step, timeZone, now });
  if (findNextOccurrence({ plans: [plan], at: plan.validFrom }) === null) {
    addError(path, 'No dose is left in this plan. Choose a later day or time.');
  }
}

function parsePlanForm(values, context) {
  const sharedFields = {
    drugId: values.drugId,
    recurrence: parseRecurrence(values, context),
    timesOfDay: values.scheduleType === 'asNeeded' ? [] : values.timesOfDay,
    note: values.note,
  };
  const isAlreadyTaken = values.isAlreadyTaken && isRepeatingSchedule(values.scheduleType);
  const ownFields = {
    isPrescribed: values.isPrescribed,
    takenSinceDate: isAlreadyTaken ? values.takenSinceDate : null,
  };

  return parseSteps(values, context).map((step) => {
    const { data, error } = planFieldsSchema.safeParse({ ...sharedFields, ...step });
    // The last key of an issue's path is the name of its form field.
    error?.issues.forEach((issue) => context.addError(issue.path.slice(-1), issue.message));
    return { ...data, ...ownFields, seriesId: step.seriesId };
  });
}

/**
 * Returns the schema that turns form values into steps: the output of `planFieldsSchema`, with
 * `isPrescribed`, `takenSinceDate` and the `seriesId` that the step edits (null for a new one).
 */
export function createPlanFormSchema({ catalog, editedPlans, timeZone, clock }) {
  return z.any().transform((values, { issues }) => {
    const addError = (path, message) =>
      issues.push({ code: 'custom', input: values, path, message });
    const drug = catalog.getDrug(values.drugId);
    if (!drug) {
      addError(['drugId'], 'Choose a medicine.');
      return z.NEVER;
    }
    const context = { catalog, drug, editedPlans, timeZone, now: clock.getNow(), addError };
    const steps = parsePlanForm(values, context);
    if (issues.length === 0) checkRemainingDoses(values, steps[0], context);
    return steps;
  });
}
