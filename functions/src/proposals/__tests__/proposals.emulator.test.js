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

const { context, read, list, write, addAccount, addLinkedAccounts, call, runFanOut } =
  setUpBackend();

const PROPOSAL_ID = 'patient1_request';
const CURRENT_PLAN = buildPlan({ timesOfDay: ['20:00'] });
const CHANGE = {
  kind: 'change',
  seriesId: CURRENT_PLAN.seriesId,
  fields: buildPlanFields({ doseMg: 200 }),
};

function propose(input, hcp = HCP) {
  const defaults = {
    kind: 'new',
    patientId: PATIENT.uid,
    requestId: 'request',
    fields: buildPlanFields(),
  };
  return call(proposePlan, hcp, { ...defaults, ...input });
}

const respond = (isAccepted, patient = PATIENT) =>
  call(respondToProposal, patient, { proposalId: PROPOSAL_ID, isAccepted });
const withdraw = (hcp = HCP) => call(withdrawProposal, hcp, { proposalId: PROPOSAL_ID });

/** Returns the doses of the 24 h from `startAt`. */
async function listDoses(startAt = NOW) {
  return expandPlans({ plans: await list('plans'), startAt, endAt: startAt + DAY_MS });
}

beforeEach(addLinkedAccounts);

describe('proposePlan', () => {
  it("stores a proposal in the caller's name, with no doses yet", async () => {
    await propose({
      fields: { ...buildPlanFields(), prescribedBy: OTHER_HCP.uid, status: 'active' },
    });

    expect(await list('plans')).toMatchObject([
      { status: 'proposed', prescribedBy: HCP.uid, prescriberName: 'Professional A' },
    ]);
    expect(await listDoses()).toEqual([]);
  });

  it('gives one proposal and one push when the call is retried', async () => {
    await propose();
    await propose();
    await runFanOut();

    expect(await list('careLinks')).toMatchObject([{ summary: { proposalCount: 1 } }]);
    expect(context.pushGateway.sentMessages).toMatchObject([
      { userId: PATIENT.uid, payload: { planId: PROPOSAL_ID } },
    ]);
  });

  it("does not overwrite a patient's plan whose id it is given", async () => {
    await write('plans', buildPlan({ id: PROPOSAL_ID }));

    await propose();

    expect(await list('plans')).toMatchObject([{ status: 'active', prescribedBy: null }]);
  });

  it('refuses an unlinked professional', async () => {
    await addAccount(OTHER_HCP);

    await expectRefusal(propose({}, OTHER_HCP), 'notLinked');
  });

  it('refuses a revoked professional', async () => {
    await call(revokeCareLink, PATIENT, { hcpEmail: HCP.email });

    await expectRefusal(propose(), 'notLinked');
  });

  it.each([
    ['an unknown drug', { drugId: 'unknown' }],
    ['more than 10 times the strength', { doseMg: 4001 }],
    ['an end before the start', { endDate: '2027-01-31' }],
  ])('refuses %s', async (name, fields) => {
    await expectRefusal(propose({ fields: buildPlanFields(fields) }), 'invalidInput');
  });

  it('refuses a change to a plan that does not run', async () => {
    await expectRefusal(propose(CHANGE), 'planEnded');
  });

  it('refuses a second open proposal for one plan', async () => {
    await write('plans', CURRENT_PLAN);
    await propose(CHANGE);

    await expectRefusal(propose({ ...CHANGE, requestId: 'second' }), 'alreadyProposed');
  });
});

describe('respondToProposal', () => {
  it('starts an accepted plan at its acceptance, not at its start date', async () => {
    await propose();
    context.clock.advanceBy(DAY_MS);

    await respond(true);

    expect(await listDoses()).toEqual([]);
    expect(await listDoses(NOW + DAY_MS)).toMatchObject([
      { at: getParisAt('02-02 20:00'), doseMg: 400 },
    ]);
  });

  it('keeps the old dose until a change is accepted', async () => {
    await write('plans', CURRENT_PLAN);
    await propose(CHANGE);
    expect(await listDoses()).toMatchObject([{ doseMg: 400 }]);

    await respond(true);

    expect(await listDoses()).toMatchObject([{ doseMg: 200 }]);
    expect(await listDoses(NOW - DAY_MS)).toMatchObject([{ doseMg: 400 }]);
  });

  it('ends the plan when a stop is accepted', async () => {
    await write('plans', CURRENT_PLAN);
    await propose({ kind: 'stop', seriesId: CURRENT_PLAN.seriesId });

    await respond(true);

    expect(await listDoses()).toEqual([]);
  });

  it('leaves the plan unchanged when a change is declined', async () => {
    await write('plans', CURRENT_PLAN);
    await propose(CHANGE);

    await respond(false);

    expect(await read(`plans/${PROPOSAL_ID}`)).toMatchObject({ endReason: 'declined' });
    expect(await listDoses()).toMatchObject([{ doseMg: 400 }]);
  });

  it('changes nothing when an acceptance is retried', async () => {
    await propose();
    await respond(true);
    const plans = await list('plans');
    context.clock.advanceBy(HOUR_MS);

    await respond(true);

    expect(await list('plans')).toEqual(plans);
  });

  it('refuses a 51st active plan', async () => {
    await propose();
    const batch = context.db.batch();
    for (let index = 0; index < 50; index += 1) {
      batch.set(context.db.doc(`plans/patient1_${index}`), buildPlan({ id: `patient1_${index}` }));
    }
    await batch.commit();

    await expectRefusal(respond(true), 'tooManyPlans');
  });

  it.each([true, false])("refuses another patient's answer of %s", async (isAccepted) => {
    await Promise.all([addAccount(OTHER_PATIENT), propose()]);

    await expectRefusal(respond(isAccepted, OTHER_PATIENT), 'proposalClosed');
  });
});

describe('withdrawProposal', () => {
  beforeEach(() => propose());

  it('prevents a later acceptance', async () => {
    await withdraw();

    await expectRefusal(respond(true), 'proposalClosed');
  });

  it('cannot end an accepted plan', async () => {
    await respond(true);

    await expectRefusal(withdraw(), 'proposalClosed');
  });

  it("refuses another professional's proposal", async () => {
    await addAccount(OTHER_HCP);

    await expectRefusal(withdraw(OTHER_HCP), 'proposalClosed');
  });
});
