import { addDays } from '../time/index.js';

/**
 * Gives each step of a taper its dates: the first starts on `startDate`, and each lasts
 * `dayCount` days. Every step becomes a plan of its own, linked by `taperId`.
 */
export function scheduleTaperSteps({ startDate, steps }) {
  let nextDate = startDate;
  return steps.map(({ dayCount, ...step }) => {
    const stepStartDate = nextDate;
    nextDate = addDays(stepStartDate, dayCount);
    return { ...step, startDate: stepStartDate, endDate: addDays(nextDate, -1) };
  });
}
