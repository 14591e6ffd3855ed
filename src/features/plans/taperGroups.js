import { groupBy } from '@dosewave/domain';

/** Groups the steps of each taper, earliest first. Any other plan is a group of one. */
export function groupTaperSteps(plans) {
  const groups = groupBy(plans, (plan) => plan.taperId ?? plan.seriesId);
  return [...groups.values()].map((steps) =>
    steps.sort((first, second) => (first.startDate < second.startDate ? -1 : 1)),
  );
}
