import { addDays, getInstant, getLocalDate } from '@dosewave/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { buildIntake, buildProfile, TIME_ZONE } from '../factories/records.js';
import { createPatient } from '../support/emulatorAccounts.js';
import { publishFixtureCatalog } from '../support/emulatorCatalog.js';
import { queryDocuments, writeDocuments } from '../support/emulatorDocuments.js';
import { renderEmulatorApp } from '../support/renderEmulatorApp.js';
import { enterText, pickDrug, pressButton } from '../support/screenActions.js';
import { setOnline } from '../support/setOnline.js';

beforeAll(() => publishFixtureCatalog());

const readIntakes = (account) => queryDocuments('intakes', { userId: account.uid });

/** Opens History for a patient who took 400 mg of Drug A yesterday at 08:00. */
async function renderHistoryWithIntake() {
  const account = await createPatient({ profile: buildProfile() });
  const now = Date.now();
  const date = addDays(getLocalDate(now, TIME_ZONE), -1);
  const at = getInstant({ date, time: '08:00', timeZone: TIME_ZONE });
  await writeDocuments('intakes', [buildIntake({ userId: account.uid, at })]);
  await renderEmulatorApp({ account, url: '/history', now });
  return account;
}

it("check 7: redraws a day's curve after its dose is edited", async () => {
  await renderHistoryWithIntake();
  await pressButton('See curve, Yesterday');
  // The formula ends the effect of 400 mg after 464.9 min, and of 800 mg ln 2 / ke = 207.9 min later.
  expect(screen.getByRole('img', { name: /to 15:45/ })).toBeOnTheScreen();
  await pressButton('Close');

  await pressButton(/Drug A 400 mg/);
  await enterText(/^Dose\b/, '800');
  await pressButton('Save');
  await pressButton('See curve, Yesterday');

  expect(screen.getByRole('img', { name: /to 19:15/ })).toBeOnTheScreen();
});

it('check 7: removes a deleted intake from the list and the server', async () => {
  const account = await renderHistoryWithIntake();
  await pressButton(/Drug A 400 mg/);

  await pressButton('Delete this dose');

  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  await waitFor(async () => expect(await readIntakes(account)).toEqual([]));
});

it('check 12: shows an offline intake as pending, and syncs it on reconnection', async () => {
  const account = await createPatient({ profile: buildProfile() });
  const { services } = await renderEmulatorApp({ account, url: '/history' });
  await pressButton('Record a dose');
  await setOnline(services, false);

  await pressButton(/^Medicine/);
  await pickDrug('Drug A');
  await pressButton('Record as taken');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await readIntakes(account)).toEqual([]);
  await setOnline(services, true);

  await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));
  expect(await readIntakes(account)).toMatchObject([{ doseMg: 400, status: 'taken' }]);
});
