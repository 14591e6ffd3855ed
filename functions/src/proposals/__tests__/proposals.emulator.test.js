import { DAY_MS, expandPlans, HOUR_MS } from '@dosewave/domain';
import { buildPlanFields } from '../../../../test/factories/care.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  expectRefusal,
  HCP,
  NOW,
  OTHER_HCP,
  OTHER_PATIENT,
  PATIENT,
  setUpBackend,
} from '../../../../test/support/emulatorBackend.js';
import { revokeCareLink } from '../../careLinks/revokeCareLink.js';
import { proposePlan } from '../proposePlan.js';
import { respondToProposal } from '../respondToProposal.js';
import { withdrawProposal } from '../withdrawProposal.js';

const {
  context,
  readDocument,
  listDocuments,
  writeDocument,
  addAccount,
  addLinkedAccounts,
  callHandler,
  runFanOut,
} = setUpBackend();

const PROPOSAL_ID = 'patient1_request';
const CURRENT_PLAN = buildPlan({ timesOfDay: ['20:00'] });
const CHANGE = {
  kind: 'change',
  seriesId: CURRENT_PLAN.seriesId,
  fields: buildPlanFields({ doseMg: 200 }),
};

function sendProposal(input, hcp = HCP) {
  const defaults = {
    kind: 'new',
    patientId: PATIENT.uid,
    requestId: 'request',
    fields: buildPlanFields(),
  };
  return callHandler(proposePlan, hcp, { ...defaults, ...input });
}

const sendResponse = (isAccepted, patient = PATIENT) =>
  callHandler(respondToProposal, patient, { proposalId: PROPOSAL_ID, isAccepted });
const sendWithdrawal = (hcp = HCP) =>
  callHandler(withdrawProposal, hcp, { proposalId: PROPOSAL_ID });

/** Returns the doses of the 24 h from `startAt`. */
async function listDoses(startAt = NOW) {
  return expandPlans({ plans: await listDocuments('plans'), startAt, endAt: startAt + DAY_MS });
}

beforeEach(addLinkedAccounts);

describe('proposePlan', () => {
  it("stores a proposal in the caller's name, with no doses yet", async () => {
    await sendProposal({
      fields: { ...buildPlanFields(), prescribedBy: OTHER_HCP.uid, status: 'active' },
    });

    expect(await listDocuments('plans')).toMatchObject([
      { status: 'proposed', prescribedBy: HCP.uid, prescriberName: 'Professional A' },
    ]);
    expect(await listDoses()).toEqual([]);
  });

  it('gives one proposal and one push when the call is retried', async () => {
    await sendProposal();
    await sendProposal();
    await runFanOut();

    expect(await listDocuments('careLinks')).toMatchObject([{ summary: { proposalCount: 1 } }]);
    expect(context.pushGateway.sentMessages).toMatchObject([
      { userId: PATIENT.uid, payload: { planId: PROPOSAL_ID } },
    ]);
  });

  it("does not overwrite a patient's plan whose id it is given", async () => {
    await writeDocument('plans', buildPlan({ id: PROPOSAL_ID }));

    await sendProposal();

    expect(await listDocuments('plans')).toMatchObject([{ status: 'active', prescribedBy: null }]);
  });

  it('refuses an unlinked professional', async () => {
    await addAccount(OTHER_HCP);

    await expectRefusal(sendProposal({}, OTHER_HCP), 'notLinked');
  });

  it('refuses a revoked professional', async () => {
    await callHandler(revokeCareLink, PATIENT, { hcpEmail: HCP.email });

    await expectRefusal(sendProposal(), 'notLinked');
  });

  it.each([
    ['an unknown drug', { drugId: 'unknown' }],
    ['more than 10 times the strength', { doseMg: 4001 }],
    ['an end before the start', { endDate: '2027-01-31' }],
  ])('refuses %s', async (name, fields) => {
    await expectRefusal(sendProposal({ fields: buildPlanFields(fields) }), 'invalidInput');
  });

  it('refuses a change to a plan that does not run', async () => {
    await expectRefusal(sendProposal(CHANGE), 'planEnded');
  });

  it('refuses a second open proposal for one plan', async () => {
    await writeDocument('plans', CURRENT_PLAN);
    await sendProposal(CHANGE);

    await expectRefusal(sendProposal({ ...CHANGE, requestId: 'second' }), 'alreadyProposed');
  });
});

describe('respondToProposal', () => {
  it('starts an accepted plan at its acceptance, not at its start date', async () => {
    await sendProposal();
    context.clock.advanceBy(DAY_MS);

    await sendResponse(true);

    expect(await listDoses()).toEqual([]);
    expect(await listDoses(NOW + DAY_MS)).toMatchObject([
      { at: getParisAt('02-02 20:00'), doseMg: 400 },
    ]);
  });

  it('keeps the old dose until a change is accepted', async () => {
    await writeDocument('plans', CURRENT_PLAN);
    await sendProposal(CHANGE);
    expect(await listDoses()).toMatchObject([{ doseMg: 400 }]);

    await sendResponse(true);

    expect(await listDoses()).toMatchObject([{ doseMg: 200 }]);
    expect(await listDoses(NOW - DAY_MS)).toMatchObject([{ doseMg: 400 }]);
  });

  it('ends the plan when a stop is accepted', async () => {
    await writeDocument('plans', CURRENT_PLAN);
    await sendProposal({ kind: 'stop', seriesId: CURRENT_PLAN.seriesId });

    await sendResponse(true);

    expect(await listDoses()).toEqual([]);
  });

  it('leaves the plan unchanged when a change is declined', async () => {
    await writeDocument('plans', CURRENT_PLAN);
    await sendProposal(CHANGE);

    await sendResponse(false);

    expect(await readDocument(`plans/${PROPOSAL_ID}`)).toMatchObject({ endReason: 'declined' });
    expect(await listDoses()).toMatchObject([{ doseMg: 400 }]);
  });

  it('changes nothing when an acceptance is retried', async () => {
    await sendProposal();
    await sendResponse(true);
    const plans = await listDocuments('plans');
    context.clock.advanceBy(HOUR_MS);

    await sendResponse(true);

    expect(await listDocuments('plans')).toEqual(plans);
  });

  it('refuses a 51st active plan', async () => {
    await sendProposal();
    const batch = context.db.batch();
    for (let index = 0; index < 50; index += 1) {
      batch.set(context.db.doc(`plans/patient1_${index}`), buildPlan({ id: `patient1_${index}` }));
    }
    await batch.commit();

    await expectRefusal(sendResponse(true), 'tooManyPlans');
  });

  it.each([true, false])("refuses another patient's answer of %s", async (isAccepted) => {
    await Promise.all([addAccount(OTHER_PATIENT), sendProposal()]);

    await expectRefusal(sendResponse(isAccepted, OTHER_PATIENT), 'proposalClosed');
  });
});

describe('withdrawProposal', () => {
  beforeEach(() => sendProposal());

  it('prevents a later acceptance', async () => {
    await sendWithdrawal();

    await expectRefusal(sendResponse(true), 'proposalClosed');
  });

  it('cannot end an accepted plan', async () => {
    await sendResponse(true);

    await expectRefusal(sendWithdrawal(), 'proposalClosed');
  });

  it("refuses another professional's proposal", async () => {
    await addAccount(OTHER_HCP);

    await expectRefusal(sendWithdrawal(OTHER_HCP), 'proposalClosed');
  });
});
