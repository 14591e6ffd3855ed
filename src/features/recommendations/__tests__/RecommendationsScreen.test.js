import { screen } from '@testing-library/react-native';
import { getCurrentPlans } from '@dosewave/domain';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { buildPlan } from '../../../../test/factories/records.js';
import {
  buildEarlierIntake,
  buildExpiredCatalog,
  buildPlanIntakes,
  DRUG_A,
  DRUG_C,
  NOW,
} from '../../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';

const SPACING_TEXT = 'Space out Drug A and Drug C';
const CONFLICTING_PLANS = [DRUG_A, DRUG_C].map((drugId) => buildPlan({ drugId }));

function renderRecommendations({ plans = CONFLICTING_PLANS, records, ...options } = {}) {
  const allRecords = { plans, intakes: buildPlanIntakes(plans), ...records };
  return renderPatientApp({ url: '/recommendations', now: NOW, records: allRecords, ...options });
}

it('gives a recommendation’s reason and source', async () => {
  await renderRecommendations();
  expect(await screen.findByText(/less of Drug A is absorbed/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /FDA label: Fixture/ })).toBeOnTheScreen();
});

it('previews the new times and the next dose before saving', async () => {
  const { services } = await renderRecommendations();
  await pressButton('See times');
  expect(await screen.findByLabelText('From 08:00 to 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Next dose: tomorrow 12:00')).toBeOnTheScreen();
  expect(services.server.listDocuments('plans')).toHaveLength(2);
});

it('saves the new times on Apply', async () => {
  const { services } = await renderRecommendations();
  await pressButton('See times');
  await pressButton('Apply');
  expect(await screen.findByText('No recommendations')).toBeOnTheScreen();
  expect(
    getCurrentPlans({ plans: services.server.listDocuments('plans'), now: NOW }),
  ).toMatchObject([
    { drugId: DRUG_A, timesOfDay: ['08:00'] },
    { drugId: DRUG_C, timesOfDay: ['12:00'] },
  ]);
});

it('asks for an explicit confirmation when a moved plan is dangerous', async () => {
  await renderRecommendations({
    plans: [buildPlan(), buildPlan({ drugId: DRUG_C, doseMg: 1600 })],
  });
  await pressButton('See times');
  expect(await screen.findByRole('button', { name: 'Apply despite the danger' })).toBeOnTheScreen();
});

it('keeps the preview open when the save fails', async () => {
  const { services } = await renderRecommendations();
  await pressButton('See times');
  services.storage.setQuota(0);
  await pressButton('Apply');
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});

it('stores a dismissal', async () => {
  const { services } = await renderRecommendations();
  await pressButton(`Dismiss: ${SPACING_TEXT}`);
  expect(await screen.findByText('No recommendations')).toBeOnTheScreen();
  expect(services.server.listDocuments('recommendations')).toMatchObject([
    { text: SPACING_TEXT, dismissed: true },
  ]);
});

it.each(['Undo', 'Restore 1 dismissed'])(
  'restores a dismissed recommendation with "%s"',
  async (buttonName) => {
    await renderRecommendations();
    await pressButton(`Dismiss: ${SPACING_TEXT}`);
    await pressButton(buttonName);
    expect(await screen.findByText(SPACING_TEXT)).toBeOnTheScreen();
  },
);

it('opens Simulate with the drug of a next dose', async () => {
  const intakes = [14, 8, 2].map((elapsedH) => buildEarlierIntake(elapsedH));
  await renderRecommendations({ plans: [], records: { intakes } });
  await pressButton('Simulate');
  expect(await screen.findByText('Danger: Over the daily limit')).toBeOnTheScreen();
});

it('leads from Home’s top recommendation to the list', async () => {
  await renderRecommendations({ url: '/home' });
  await pressButton(new RegExp(`^${SPACING_TEXT}`));
  expect(await screen.findByRole('button', { name: 'See times' })).toBeOnTheScreen();
});

it('asks for a profile first', async () => {
  await renderRecommendations({ records: { profiles: [] } });
  expect(await screen.findByRole('button', { name: 'Complete profile' })).toBeOnTheScreen();
});

it('shows only the banner on an expired device', async () => {
  await renderRecommendations({
    snapshot: buildFixtureSnapshot({ deviceInfo: buildExpiredCatalog().deviceInfo }),
  });
  expect(await screen.findByText('Dosewave has expired')).toBeOnTheScreen();
  expect(screen.queryByText(SPACING_TEXT)).toBeNull();
});
