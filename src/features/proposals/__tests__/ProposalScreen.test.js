import { screen } from '@testing-library/react-native';
import { buildProposal } from '../../../../test/factories/care.js';
import { buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';

const PLAN = buildPlan();
const PROPOSAL_ID = buildProposal().id;
const CHANGE = buildProposal({ proposalKind: 'change', seriesId: PLAN.seriesId, doseMg: 200 });

async function renderProposal(plans) {
  const { services } = await renderPatientApp({
    url: `/proposal?planId=${PROPOSAL_ID}`,
    records: { plans },
  });
  return Object.assign(services.server.callables, { respondToProposal: jest.fn() });
}

it('shows who proposes a change and what would change', async () => {
  await renderProposal([PLAN, CHANGE]);

  expect(await screen.findByText('Professional A')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose: from Drug A 400 mg to Drug A 200 mg')).toBeOnTheScreen();
});

it('starts new times tomorrow when a dose was already due today', async () => {
  await renderProposal([PLAN, CHANGE]);

  expect(await screen.findByText(/^Tomorrow at 20:00/)).toBeOnTheScreen();
});

it('gives the next dose in units of the product', async () => {
  await renderProposal([buildProposal({ doseMg: 800 })]);

  expect(await screen.findByText(/: 2 tablets of Drug A 400 mg$/)).toBeOnTheScreen();
});

it('repeats the worst finding beside the buttons', async () => {
  await renderProposal([PLAN, buildProposal({ drugId: 'drug-b-400mg-tablet' })]);

  expect(await screen.findAllByText('Danger: Drug B with drug A', { exact: false })).toHaveLength(
    2,
  );
});

it('needs an explicit confirmation to accept a dangerous plan', async () => {
  const { respondToProposal } = await renderProposal([
    PLAN,
    buildProposal({ drugId: 'drug-b-400mg-tablet' }),
  ]);

  await pressButton('Accept');
  expect(respondToProposal).not.toHaveBeenCalled();
  await pressButton('I understand, accept anyway');

  expect(respondToProposal).toHaveBeenCalledWith(
    { proposalId: PROPOSAL_ID, isAccepted: true },
    expect.anything(),
  );
});

it('declines after a confirmation', async () => {
  const { respondToProposal } = await renderProposal([buildProposal()]);

  await pressButton('Decline');
  await pressButton('Decline it');

  expect(respondToProposal).toHaveBeenCalledWith(
    { proposalId: PROPOSAL_ID, isAccepted: false },
    expect.anything(),
  );
});

it('offers no acceptance of a change to a plan that has ended', async () => {
  await renderProposal([{ ...PLAN, endDate: '2027-01-31' }, CHANGE]);

  expect(await screen.findByText('This plan has already ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('says that a proposal was withdrawn', async () => {
  await renderProposal([buildProposal({ status: 'ended', endReason: 'withdrawn' })]);

  expect(await screen.findByText('This proposal was withdrawn')).toBeOnTheScreen();
});

it('waits for a proposal that has not synced', async () => {
  await renderProposal([]);

  expect(await screen.findByText('This proposal is not on this phone yet')).toBeOnTheScreen();
});
