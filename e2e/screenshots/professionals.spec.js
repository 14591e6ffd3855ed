import { expect, test } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { buildIntake, buildProfile } from '../../test/factories/records.js';
import { createHcp } from '../../test/support/emulatorAccounts.js';
import { createLinkedAccounts } from '../../test/support/emulatorCareLinks.js';
import { updateDocument, writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { chooseMedicine } from '../support/chooseMedicine.js';

const LONG_NAME = 'Patient With An Unusually Long Double-Barrelled Family Name';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('patient list and Mirror view', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.hcp);
  await captureWhenVisible(page, '5 linked', 'hcp-patients');
  await enterText(page, 'Search by name', 'zzz');
  await captureScreen(page, 'hcp-patients-no-match');
  await pressButton(page, 'Show all patients');
  await openTab(page, 'Alerts');
  await captureWhenVisible(page, 'Still open', 'hcp-alerts');

  await openTab(page, 'Patients');
  await pressButton(page, /^Patient A. Open alerts/);
  await captureWhenVisible(page, 'Prescribe', 'mirror-today');
  for (const sectionName of ['Plans', 'History', 'Alerts']) {
    await openTab(page, sectionName);
    await captureScreen(page, `mirror-${sectionName.toLowerCase()}`);
  }
  await pressButton(page, 'Patient profile');
  await captureScreen(page, 'mirror-profile');
  await pressButton(page, 'Close');
  await getButton(page, /^Caution: Ibuprofen with sertraline/)
    .first()
    .click();
  await captureScreen(page, 'mirror-alert');
});

test('prescribing', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.hcp);
  await pressButton(page, /^Patient A. Open alerts/);
  await openTab(page, 'Plans');
  await pressButton(page, /Proposed by you/);
  await captureScreen(page, 'prescribe-withdraw');
  await pressButton(page, 'Keep waiting');

  await pressButton(page, /^Metformin/);
  await captureScreen(page, 'prescribe-plan');
  await pressButton(page, 'Propose to stop');
  await captureScreen(page, 'prescribe-stop');
  await pressButton(page, 'Keep the plan');

  await pressButton(page, /^Metformin/);
  await pressButton(page, 'Propose a change');
  await enterText(page, 'Dose', '1000');
  await captureWhenVisible(page, 'What changes', 'prescribe-change', { height: 2200 });
  await pressButton(page, 'Review proposal');
  await captureScreen(page, 'prescribe-review');

  await page.goto(`/hcp/prescribe?patientId=${DEMO_ACCOUNTS.patientA.uid}`);
  await captureWhenVisible(page, 'Choose a medicine', 'prescribe-new');
  await chooseMedicine(page, 'Linezolid', '600 mg');
  await captureScreen(page, 'prescribe-form-danger');
  await pressButton(page, 'Review proposal');
  await captureScreen(page, 'prescribe-danger');
});

test('a live alert, going offline and a revocation', async ({ page, context }) => {
  const profile = buildProfile({
    pregnant: true,
    crClMlMin: 45,
    allergyIds: ['amoxicillin'],
    timeZone: 'America/New_York',
  });
  const { patient, hcp } = await createLinkedAccounts({ displayName: LONG_NAME, profile });
  await signIn(page, hcp);
  await expect(page.getByText('1 linked')).toBeVisible();

  await writeDocuments('intakes', [
    buildIntake({
      userId: patient.uid,
      drugId: 'acetaminophen-500mg-tablet',
      doseMg: 5000,
      at: Date.now(),
    }),
  ]);
  await expect(getButton(page, /^New danger alert/)).toBeVisible();
  await captureScreen(page, 'hcp-danger-banner');
  await pressButton(page, 'Dismiss');

  await pressButton(page, /Open alerts: /);
  await expect(getButton(page, 'Prescribe')).toBeVisible();
  await context.setOffline(true);
  await captureWhenVisible(page, 'Offline, not live', 'mirror-offline');
  await context.setOffline(false);

  await updateDocument('careLinks', `${patient.uid}_${hcp.email}`, {
    status: 'revoked',
    summary: null,
  });
  await captureWhenVisible(page, 'Access has ended', 'mirror-revoked');
  await pressButton(page, 'Back to patients');
  await captureWhenVisible(page, 'No patients yet', 'hcp-patients-empty');
  await openTab(page, 'Alerts');
  await captureScreen(page, 'hcp-alerts-empty');
});

test('verification status', async ({ page }) => {
  const hcp = await createHcp({ hcpStatus: 'pending' });
  await signIn(page, hcp);
  await captureWhenVisible(page, 'We are checking your licence', 'hcp-pending');

  await updateDocument('users', hcp.uid, { hcpStatus: 'rejected', updatedAt: Date.now() });
  await captureWhenVisible(page, 'We could not verify', 'hcp-rejected');
});

test("the admin's review", async ({ page, context }) => {
  await signIn(page, DEMO_ACCOUNTS.admin);
  await captureWhenVisible(page, 'Professional B', 'admin-professionals');
  await pressButton(page, /DEMO-0002/);
  await captureScreen(page, 'admin-review');
  await pressButton(page, 'Close');

  await selectOption(page, 'Verified');
  await pressButton(page, /DEMO-0001/);
  await captureScreen(page, 'admin-withdraw');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await selectOption(page, 'Rejected');
  await captureWhenVisible(page, 'Go online to review', 'admin-offline');
});
