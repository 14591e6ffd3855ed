import { HOUR_MS } from '@dosewave/domain';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { getParisAt } from '../factories/instants.js';
import { buildIntake, buildProfile } from '../factories/records.js';
import { createPatient } from '../support/emulatorAccounts.js';
import { publishFixtureCatalog } from '../support/emulatorCatalog.js';
import { writeDocuments } from '../support/emulatorDocuments.js';
import { renderEmulatorApp } from '../support/renderEmulatorApp.js';
import { enterText, pickDrug, pressButton, pressTab } from '../support/screenActions.js';

async function createPatientWithIntakes(intakes) {
  const account = await createPatient({ profile: buildProfile({ weightKg: 70 }) });
  await writeDocuments(
    'intakes',
    intakes.map((intake) => buildIntake({ ...intake, userId: account.uid })),
  );
  return account;
}

async function simulateOneTablet(drugName) {
  await pressTab('Simulate');
  await pressButton('Choose a medicine');
  await pickDrug(drugName);
}

beforeEach(() => publishFixtureCatalog());

it('check 1: asks for a profile and draws no curve without one', async () => {
  await renderEmulatorApp({
    account: await createPatient(),
    url: '/simulate?drugId=drug-a-400mg-tablet',
  });

  expect(await screen.findByRole('button', { name: 'Complete profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

it('check 2: shows the onset, peak and end that the formula gives', async () => {
  await renderEmulatorApp({
    account: await createPatientWithIntakes([]),
    now: getParisAt('01-04 12:00'),
  });
  await simulateOneTablet('Drug A');

  // The formula gives 11.5 min, 93 min and 464.9 min after the dose.
  expect(await screen.findByLabelText('Effect from 12:10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Peak 13:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wears off 19:45')).toBeOnTheScreen();
});

it('check 3: gives danger for 400 mg after 1,000 mg, with a daily maximum of 1,200 mg', async () => {
  const account = await createPatientWithIntakes([{ doseMg: 1000, at: Date.now() - 3 * HOUR_MS }]);
  await renderEmulatorApp({ account });
  await pressTab('Simulate');
  await screen.findByText('Your medicines');
  await pressButton(/^Drug A$/);
  await enterText('Dose', '400');

  expect(await screen.findByText('Danger: Over the daily limit')).toBeOnTheScreen();
  expect(screen.getByText('1,400 mg')).toBeOnTheScreen();
});

it('check 4: gives danger for a major interaction, with its name and advice', async () => {
  await renderEmulatorApp({
    account: await createPatientWithIntakes([{ at: Date.now() - HOUR_MS }]),
  });
  await simulateOneTablet('Drug B');

  expect(await screen.findByText(/^Danger: Drug B with Drug A$/i)).toBeOnTheScreen();
  expect(screen.getByText(/Ask your prescriber before taking them together/)).toBeOnTheScreen();
});

it('check 11: shows the expiry banner and no verdict 25 months after the last update', async () => {
  await publishFixtureCatalog({ updatedAt: dayjs().subtract(25, 'month').valueOf() });
  await renderEmulatorApp({ account: await createPatientWithIntakes([]) });
  await simulateOneTablet('Drug A');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Dosewave has expired/);
  expect(screen.queryByText(/^(No problem found|Caution|Danger)/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Record as taken' })).toBeEnabled();
});
