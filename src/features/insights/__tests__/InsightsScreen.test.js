import { act, screen } from '@testing-library/react-native';
import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import {
  buildCustomDrug,
  buildIntake,
  buildPlan,
  USER_ID,
} from '../../../../test/factories/records.js';
import { buildPlanIntakes, DRUG_D } from '../../../../test/factories/simulation.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { renderHcpApp } from '../../../../test/support/renderHcpApp.js';
import { pressTab, selectOption } from '../../../../test/support/screenActions.js';

// The clock reads 1 February, 12:00. Every daily dose since 1 January was taken, except today's.
const plans = [buildPlan()];
const allIntakes = buildPlanIntakes(plans, getParisAt('02-01 12:00'));
const records = { plans, intakes: allIntakes.slice(0, -1) };

const WEEK_SUMMARY = '6 of 7 planned doses were taken.';

const renderInsights = (options) => renderPatientApp({ url: '/insights', records, ...options });

it('opens on the last 7 days', async () => {
  await renderInsights();
  expect(await screen.findByText(WEEK_SUMMARY)).toBeOnTheScreen();
});

it('calls a missed dose not recorded', async () => {
  await renderInsights();
  expect(await screen.findByText('1 not recorded.')).toBeOnTheScreen();
});

it('gives the weekly figures of a longer period to screen readers', async () => {
  await renderInsights();
  await selectOption('30 days');
  expect(
    await screen.findByRole('img', { name: /^Doses taken by week: 3 Jan, 1 of 1; 4 Jan, 7 of 7;/ }),
  ).toBeOnTheScreen();
});

it('shows the time at the effective level beside what the plan gives', async () => {
  await renderInsights();
  // One dose is effective for 7.6 h: 6 and 7 doses, the last for 3.8 h, in 156 h.
  expect(
    await screen.findByText('At the effective level for 29% of 7 days (plan: 32%).'),
  ).toBeOnTheScreen();
});

it('shows when doses are missed', async () => {
  await renderInsights();
  expect(await screen.findByText('14% of morning doses were not recorded.')).toBeOnTheScreen();
});

it('follows a dose that another phone records', async () => {
  const { services } = await renderInsights();
  await act(async () => services.server.writeDocuments('intakes', allIntakes.slice(-1)));
  expect(await screen.findByText('7 of 7 planned doses were taken.')).toBeOnTheScreen();
});

it('shows as-needed use for a patient with no plan and no profile', async () => {
  const intakes = [buildIntake({ drugId: DRUG_D, at: getParisAt('01-30 10:00') })];
  await renderInsights({ records: { profiles: [], intakes } });
  expect(await screen.findByText('1 dose on 1 of 7 days.')).toBeOnTheScreen();
});

it.each(['=1+1', '<b>x</b>'])('shows a custom drug named %s as typed', async (name) => {
  const drug = buildCustomDrug({ name });
  const intakes = [
    buildIntake({ drugId: drug.id, doseMg: null, unitCount: 1, at: getParisAt('01-30 10:00') }),
  ];
  await renderInsights({ records: { customDrugs: [drug], intakes } });
  expect(await screen.findByText(name)).toBeOnTheScreen();
});

it('explains an empty period', async () => {
  await renderInsights({ records: {} });
  expect(await screen.findByText('Nothing in the last 7 days')).toBeOnTheScreen();
});

it('says that an expired device may be wrong', async () => {
  await renderInsights({
    snapshot: buildFixtureSnapshot({
      deviceInfo: { lastContentUpdate: '2025-01-01', version: '1' },
    }),
  });
  expect(await screen.findByText('Dosewave has expired')).toBeOnTheScreen();
});

it('shows the same figures in the Mirror view', async () => {
  await renderHcpApp({ url: `/hcp/mirror?patientId=${USER_ID}`, records });
  await pressTab('Insights');
  expect(await screen.findByText(WEEK_SUMMARY)).toBeOnTheScreen();
});
