import {
  createProposal,
  findCurrentPlan,
  getOpenProposals,
  INPUT_LIMITS,
  planFieldsSchema,
  proposalSchema,
  validateDose,
} from '@dosewave/domain';
import { createPushWrite } from '../alerts/pushMessages.js';
import { requireActiveLink } from '../careLinks/careLinkDocument.js';
import { updateSummaries } from '../careLinks/updateSummaries.js';
import { createCallError, parseInput, requireRole } from '../support/callable.js';
import { stampEdit } from '../support/documents.js';
import { loadPatient } from '../support/patientRecords.js';
import { createPlanEndedError } from './proposalDocument.js';

function checkDose({ catalog, fields, now }) {
  const drug = catalog.getDrug(fields.drugId);
  const isValid =
    drug &&
    (fields.doseMg === null) === (drug.strengthMg === null) &&
    !validateDose({ catalog, dose: fields, now });
  if (!isValid) {
    throw createCallError('invalid-argument', 'invalidInput', 'Invalid fields.drugId or dose');
  }
}

function checkOpenProposals({ plans, seriesId }) {
  const proposals = getOpenProposals(plans);
  if (proposals.some((proposal) => proposal.seriesId === seriesId)) {
    throw createCallError('already-exists', 'alreadyProposed', 'seriesId has an open proposal');
  }
  if (proposals.length >= INPUT_LIMITS.maxActivePlans) {
    const message = `A patient can have at most ${INPUT_LIMITS.maxActivePlans} open proposals`;
    throw createCallError('resource-exhausted', 'tooManyPlans', message);
  }
}

async function buildProposal(context, { id, hcp, input }) {
  const { kind, patientId, seriesId } = input;
  const now = context.clock.getNow();
  const { catalog, profile, plans } = await loadPatient(context, patientId);
  if (!profile) {
    throw createCallError('failed-precondition', 'noProfile', 'patientId has no profile');
  }
  const currentPlan = findCurrentPlan({ plans, seriesId, now });
  if (kind !== 'new' && !currentPlan) throw createPlanEndedError();
  checkOpenProposals({ plans, seriesId });
  if (kind !== 'stop') checkDose({ catalog, fields: input.fields, now });

  const fields = input.fields ?? planFieldsSchema.parse({ ...currentPlan, note: input.note });
  const { timeZone } = currentPlan ?? profile;
  return createProposal({ id, userId: patientId, kind, hcp, fields, currentPlan, timeZone, now });
}

/** Proposes a new plan, a change or a stop to a linked patient. Returns `{ proposalId }`. */
export async function proposePlan(context, request) {
  const hcp = await requireRole(context, request, 'hcp');
  const input = parseInput(proposalSchema, request.data);
  const { patientId } = input;
  const id = `${patientId}_${input.requestId}`;

  await context.db.runTransaction(async (transaction) => {
    await requireActiveLink(context, transaction, { hcp, patientId });
    const stored = await transaction.get(context.db.doc(`plans/${id}`));
    if (stored.exists) return;

    const proposal = await buildProposal(context, { id, hcp, input });
    const push = createPushWrite(context, {
      userId: patientId,
      topic: 'proposal',
      target: { patientId, planId: id },
    });
    transaction.create(stored.ref, stampEdit({ changes: proposal, now: proposal.createdAt }));
    transaction.create(push.ref, push.data);
  });
  await updateSummaries(context, patientId);
  return { proposalId: id };
}
