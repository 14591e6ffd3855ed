import {
  createPlan,
  endPlan,
  getCurrentPlans,
  planFieldsSchema,
  revisePlan,
} from '../plans/index.js';

/** Returns the proposals among `plans` that wait for the patient's answer, oldest first. */
export function getOpenProposals(plans) {
  return plans
    .filter(({ status }) => status === 'proposed')
    .sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the running or future version of a series, or null if the series has ended. */
export function findCurrentPlan({ plans, seriesId, now }) {
  return getCurrentPlans({ plans, now }).find((plan) => plan.seriesId === seriesId) ?? null;
}

/**
 * Returns a proposal: a plan document with no `validFrom`, and so with no occurrences.
 * `kind` is `new`, `change` or `stop`; the last two need the `currentPlan` that they concern.
 */
export function createProposal({ id, userId, kind, hcp, fields, currentPlan, timeZone, now }) {
  return {
    ...createPlan({ id, seriesId: currentPlan?.seriesId, userId, fields, timeZone, now }),
    previousPlanId: currentPlan?.id ?? null,
    validFrom: null,
    status: 'proposed',
    proposalKind: kind,
    prescribedBy: hcp.id,
    prescriberName: hcp.displayName,
  };
}

/**
 * Returns the plan documents to write together when `proposal` is accepted at `now`; the first
 * replaces the proposal. `intakes` must hold the answers to occurrences after `now`.
 */
export function acceptProposal({ proposal, plans, intakes, timeZone, now }) {
  const { id, userId, seriesId, prescribedBy, prescriberName } = proposal;
  const fields = { ...planFieldsSchema.parse(proposal), prescribedBy, prescriberName };
  switch (proposal.proposalKind) {
    case 'new':
      return [createPlan({ id, userId, fields, timeZone, now })];
    case 'change':
      return revisePlan({ plans, seriesId, id, changes: fields, intakes, now });
    default:
      return [
        { ...proposal, status: 'ended', endReason: 'stopped' },
        ...endPlan({ plans, seriesId, now }),
      ];
  }
}

/** Returns `open`, `accepted`, `declined` or `withdrawn` for a plan that began as a proposal. */
export function getProposalState({ status, endReason }) {
  if (status === 'proposed') return 'open';
  return ['declined', 'withdrawn'].includes(endReason) ? endReason : 'accepted';
}
