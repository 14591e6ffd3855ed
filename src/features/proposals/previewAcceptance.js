import { acceptProposal, findNextOccurrence, mergeById, simulatePlan } from '@dosewave/domain';

/**
 * Returns the `simulatePlan` result and the `nextDose` that accepting a new or changed plan at `now`
 * would give. It applies the same domain function as the server.
 */
export function previewAcceptance({ proposal, records, now }) {
  const documents = acceptProposal({
    ...records,
    proposal,
    timeZone: records.profile.timeZone,
    now,
  });
  const [plan] = documents;
  const plans = mergeById(records.plans, documents);
  const seriesPlans = plans.filter(({ seriesId }) => seriesId === plan.seriesId);
  return {
    ...simulatePlan({ ...records, plans, plan, now }),
    nextDose: findNextOccurrence({ plans: seriesPlans, at: now }),
  };
}
