import { DAY_MS } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { buildProposal } from '../../../../test/factories/care.js';
import { buildPlan, USER_ID } from '../../../../test/factories/records.js';
import { DEFAULT_NOW } from '../../../../test/support/createTestServices.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import {
  enterText,
  pickDrug,
  pressButton,
  pressTab,
} from '../../../../test/support/screenActions.js';

const PLAN = buildPlan();

async function openPlans(plans) {
  const { services } = await renderHcpApp({
    url: `/hcp/mirror?patientId=${USER_ID}`,
    records: { plans },
  });
  await pressTab('Plans');
  const callables = Object.assign(services.server.callables, {
    proposePlan: jest.fn(),
    withdrawProposal: jest.fn(),
  });
  return { ...callables, services };
}

async function openChangeForm() {
  await pressButton(/Drug A 400 mg/);
  await pressButton('Propose a change');
}

const getInputs = (callable) => callable.mock.calls.map(([input]) => input);

it("needs an explicit confirmation for a drug that is dangerous with the patient's plan", async () => {
  const { proposePlan } = await openPlans([PLAN]);
  await pressButton('Prescribe');
  await pressButton(/Choose a medicine/);
  await pickDrug('Drug B');

  await pressButton('Review proposal');
  expect(screen.getByRole('heading', { name: 'This could harm Patient A' })).toBeOnTheScreen();
  await pressButton('I understand, send anyway');

  expect(getInputs(proposePlan)).toMatchObject([
    { kind: 'new', patientId: USER_ID, fields: { drugId: 'drug-b-400mg-tablet' } },
  ]);
});

it('updates the verdict when the patient adds an interacting plan during the review', async () => {
  const { services } = await openPlans([]);
  await pressButton('Prescribe');
  await pressButton(/Choose a medicine/);
  await pickDrug('Drug B');
  await pressButton('Review proposal');

  await act(async () =>
    services.server.writeDocuments('plans', [{ ...PLAN, updatedAt: DEFAULT_NOW }]),
  );

  expect(screen.getByRole('heading', { name: 'This could harm Patient A' })).toBeOnTheScreen();
});

it("does not store the selected drug on the professional's phone", async () => {
  const { services } = await openPlans([]);
  const storedValues = new Map(services.storage.values);

  await pressButton('Prescribe');
  await pressButton(/Choose a medicine/);
  await pickDrug('Drug B');

  expect(services.storage.values).toEqual(storedValues);
});

it('compares the peak of a changed dose with that of the current plan', async () => {
  await openPlans([PLAN]);
  await openChangeForm();

  await enterText('Dose', '800');

  // 400 mg peaks at 5.99 mg/L, or 6.04 mg/L with the previous day's dose; the model is linear.
  expect(await screen.findByLabelText('Drug A peak: from 6 mg/L to 12 mg/L')).toBeOnTheScreen();
});

it('shows the previous dose in the review of a change', async () => {
  await openPlans([PLAN]);
  await openChangeForm();
  await enterText('Dose', '200');

  await pressButton('Review proposal');

  // One comparison is in the form, and one in the sheet.
  expect(screen.getAllByLabelText('Dose: from Drug A 400 mg to Drug A 200 mg')).toHaveLength(2);
});

it("labels a finding's advice as the patient's", async () => {
  await openPlans([PLAN]);
  await openChangeForm();

  await enterText('Dose', '1600');

  expect(await screen.findAllByText('Advice to the patient:')).not.toHaveLength(0);
});

it('repeats the request id when a change is sent again after a failure', async () => {
  const { proposePlan } = await openPlans([PLAN]);
  proposePlan.mockRejectedValueOnce(new Error('deadline-exceeded'));
  await openChangeForm();
  await enterText('Dose', '200');
  await pressButton('Review proposal');

  await pressButton('Send proposal');
  expect(screen.getByText(/Dosewave did not answer/)).toBeOnTheScreen();
  await pressButton('Send proposal');

  const [firstInput, secondInput] = getInputs(proposePlan);
  expect(firstInput).toMatchObject({
    kind: 'change',
    seriesId: PLAN.seriesId,
    fields: { doseMg: 200 },
  });
  expect(secondInput).toEqual(firstInput);
});

it('says that the verdict leaves out another open proposal', async () => {
  await openPlans([PLAN, buildProposal({ drugId: 'drug-b-400mg-tablet' })]);
  await openChangeForm();

  await pressButton('Review proposal');

  expect(screen.getByText(/has not accepted yet: Drug B 400 mg/)).toBeOnTheScreen();
});

it('proposes a stop with a note', async () => {
  const { proposePlan } = await openPlans([PLAN]);

  await pressButton(/Drug A 400 mg/);
  await pressButton('Propose to stop');
  await enterText('Note for the patient (optional)', 'No longer needed');
  await pressButton('Send proposal');

  expect(getInputs(proposePlan)).toMatchObject([
    { kind: 'stop', seriesId: PLAN.seriesId, note: 'No longer needed' },
  ]);
});

it("opens a plan whose drug is not in the professional's catalog yet", async () => {
  await openPlans([buildPlan({ drugId: 'drug-z-400mg-tablet' })]);

  await pressButton(/Unknown medicine/);

  expect(screen.getByRole('button', { name: 'Propose to stop' })).toBeOnTheScreen();
});

it('withdraws an open proposal', async () => {
  const { withdrawProposal } = await openPlans([buildProposal()]);

  await pressButton(/Proposed by you/);
  await pressButton('Withdraw it');

  expect(getInputs(withdrawProposal)).toEqual([{ proposalId: `${USER_ID}_proposal` }]);
});

it("offers no action on another professional's proposal", async () => {
  await openPlans([buildProposal({ prescribedBy: 'hcp2', prescriberName: 'Professional B' })]);

  expect(screen.getByText(/Proposed by Professional B/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Drug A/ })).toBeNull();
});

it('shows that the patient declined', async () => {
  await openPlans([
    buildProposal({ status: 'ended', endReason: 'declined', updatedAt: DEFAULT_NOW }),
  ]);

  expect(screen.getByText(/Declined just now/)).toBeOnTheScreen();
});

describe('a plan that has ended', () => {
  const buildStoppedPlan = (dayCount) =>
    buildPlan({
      status: 'ended',
      endReason: 'stopped',
      validUntil: DEFAULT_NOW - dayCount * DAY_MS,
    });

  it('is attributed to the patient when no stop was proposed', async () => {
    await openPlans([buildStoppedPlan(2)]);

    expect(screen.getByText('Stopped by the patient 2 days ago')).toBeOnTheScreen();
  });

  it('is attributed to an accepted proposal', async () => {
    const { seriesId } = PLAN;
    await openPlans([
      buildStoppedPlan(2),
      buildProposal({ seriesId, proposalKind: 'stop', status: 'ended', endReason: 'stopped' }),
    ]);

    expect(screen.getByText('Stopped as proposed 2 days ago')).toBeOnTheScreen();
  });

  it('is listed when an offline edit is its newest version', async () => {
    const offlineEdit = { ...PLAN, id: `${PLAN.id}_edit`, createdAt: PLAN.createdAt + 1 };

    await openPlans([buildStoppedPlan(2), offlineEdit]);

    expect(screen.getByText('Stopped by the patient 2 days ago')).toBeOnTheScreen();
  });

  it('is finished after its last day', async () => {
    await openPlans([buildPlan({ endDate: '2027-01-28' })]);

    expect(screen.getByText('Finished 3 days ago')).toBeOnTheScreen();
  });

  it('is not listed after 30 days', async () => {
    await openPlans([buildStoppedPlan(31)]);

    expect(screen.queryByRole('heading', { name: 'Recently ended' })).toBeNull();
  });
});
