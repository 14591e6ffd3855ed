import { screen, waitFor } from '@testing-library/react-native';
import { getLocalDate, getLocalTime, HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import { buildIntake, buildPlan, buildProfile } from '../factories/records.js';
import { buildPlanIntakes, DRUG_A, DRUG_B } from '../factories/simulation.js';
import { createPatient } from '../support/emulatorAccounts.js';
import { publishFixtureCatalog } from '../support/emulatorCatalog.js';
import { queryDocuments, writeDocuments } from '../support/emulatorDocuments.js';
import { renderApp } from '../support/renderApp.js';
import { enterText, pressButton } from '../support/screenActions.js';

import { renderEmulatorApp } from '../support/renderEmulatorApp.js';
import { setOnline } from '../support/setOnline.js';

/** `buildRecords(userId)` returns arrays of documents by collection. */
async function createPatientWithRecords(buildRecords = () => ({})) {
  const account = await createPatient({ profile: buildProfile() });
  for (const [collection, documents] of Object.entries(buildRecords(account.uid))) {
    await writeDocuments(collection, documents);
  }
  return account;
}

/**
 * A plan with a dose every 8 h: two taken ones, then an unmarked one at `at`. It is in UTC, where
 * no clock change can move a dose.
 */
function buildUnmarkedDoseRecords(userId, at) {
  const validFrom = at - 17 * HOUR_MS;
  const plan = buildPlan({
    userId,
    timesOfDay: [-8, 0, 8].map((offsetH) => getLocalTime(at + offsetH * HOUR_MS, 'UTC')).sort(),
    startDate: getLocalDate(validFrom, 'UTC'),
    timeZone: 'UTC',
    validFrom,
    createdAt: validFrom,
  });
  const intakes = buildPlanIntakes([plan], at - HOUR_MS).map((intake) => ({ ...intake, userId }));
  return { intakes, plans: [plan] };
}

const buildRecentIntakeRecords = (userId) => ({
  intakes: [buildIntake({ userId, at: Date.now() - HOUR_MS })],
});

/** Waits until the server has stored an alert with the expected fields, and no other of its kind. */
function expectStoredAlert(account, expected) {
  return waitFor(async () => {
    const alerts = await queryDocuments('alerts', { userId: account.uid, kind: expected.kind });
    expect(alerts).toMatchObject([{ resolvedAt: null, ...expected }]);
  });
}

beforeAll(() => publishFixtureCatalog());

it('alerts on an overdose of which two offline phones each recorded half', async () => {
  const account = await createPatientWithRecords();

  async function recordHalfOffline() {
    const phone = await renderEmulatorApp({ account, url: `/simulate?drugId=${DRUG_A}` });
    await enterText('Dose', '800');
    await screen.findByText('No problem found');
    await setOnline(phone.services, false);
    await pressButton('Record as taken');
    await screen.findByText(/800 mg recorded/);
    phone.unmount();
    return phone.services;
  }
  const phones = [await recordHalfOffline(), await recordHalfOffline()];
  const apps = [];
  for (const services of phones) {
    services.network.setOnline(true);
    apps.push(await renderApp({ services, url: '/alerts' }));
  }

  await expectStoredAlert(account, {
    kind: 'overdose',
    severity: 'danger',
    pushedAt: expect.any(Number),
  });
  for (const app of apps) expect(await app.findByText('Over the daily limit')).toBeTruthy();
});

it('alerts on a recorded dose with a major interaction', async () => {
  const account = await createPatientWithRecords(buildRecentIntakeRecords);
  await renderEmulatorApp({ account, url: `/simulate?drugId=${DRUG_B}` });
  await pressButton('Record as taken');

  await expectStoredAlert(account, { kind: 'interaction', severity: 'danger' });
});

it('alerts on a logged symptom that an active drug lists', async () => {
  const account = await createPatientWithRecords(buildRecentIntakeRecords);
  await renderEmulatorApp({ account, url: '/alerts' });
  await pressButton('Log a symptom');
  await pressButton('Nausea');

  await expectStoredAlert(account, { kind: 'sideEffect', drugIds: [DRUG_A] });
});

it('stores the acknowledgement of a missed dose’s alert', async () => {
  const at = Date.now() - 62 * MINUTE_MS;
  const account = await createPatientWithRecords((userId) => buildUnmarkedDoseRecords(userId, at));
  await renderEmulatorApp({ account, url: '/alerts' });
  await pressButton(/^Caution: No dose recorded/);
  await pressButton('Acknowledge');

  await expectStoredAlert(account, { kind: 'missed', acknowledged: true });
});

it('notes a low level, without a push, when a dose is skipped', async () => {
  const at = Date.now() - MINUTE_MS;
  const account = await createPatientWithRecords((userId) => buildUnmarkedDoseRecords(userId, at));
  await renderEmulatorApp({
    account,
    url: `/agenda?date=${getLocalDate(at, 'UTC')}`,
    timeZone: 'UTC',
  });
  await pressButton(/^Skip /);

  await expectStoredAlert(account, { kind: 'subtherapeutic', severity: 'info', pushedAt: null });
});
