import { HOUR_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { buildIntake, buildProfile } from '../../test/factories/records.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';

const THREE_YEARS_MS = 3 * 365 * 24 * HOUR_MS;

async function signInAfterIbuprofen(page) {
  const account = await createPatient({ profile: buildProfile() });
  const intakes = [15, 7].map((hours) =>
    buildIntake({
      userId: account.uid,
      drugId: 'ibuprofen-200mg-tablet',
      at: Date.now() - hours * HOUR_MS,
    }),
  );
  await writeDocuments('intakes', intakes);
  await signIn(page, account);
}

async function openSimulation(page, drugId) {
  await page.goto(`/simulate?drugId=${drugId}`);
  await expect(getButton(page, 'Record as taken')).toBeVisible();
  await expect(page.getByText('Not synced yet')).toBeHidden();
}

test('Home', async ({ page, context }) => {
  await signIn(page, DEMO_ACCOUNTS.patientA);
  await expect(page.getByText('In your body')).toBeVisible();
  await captureScreen(page, 'home', { height: 1900 });

  await page
    .getByRole('button', { expanded: false })
    .and(page.locator('[aria-expanded]'))
    .first()
    .click();
  await context.setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await captureScreen(page, 'home-selected-offline');
});

test('Drugs', async ({ page }) => {
  await signInAfterIbuprofen(page);
  await openTab(page, 'Drugs');
  await captureScreen(page, 'drugs');

  await enterText(page, 'Search by name or brand', 'zzzz');
  await captureScreen(page, 'drugs-empty');

  await enterText(page, 'Search by name or brand', 'ibuprofen');
  await getButton(page, /^Ibuprofen/)
    .first()
    .click();
  await captureScreen(page, 'drug', { height: 1200 });

  await pressButton(page, /^Warnings/);
  await captureScreen(page, 'drug-warnings');

  await pressButton(page, 'Close');
  await pressButton(page, /^Sources/);
  await captureScreen(page, 'drug-sources');
});

test('Simulate', async ({ page }) => {
  await signInAfterIbuprofen(page);
  await openTab(page, 'Simulate');
  await expect(page.getByText('Check a dose first')).toBeVisible();
  await captureScreen(page, 'simulate-start');

  await pressButton(page, 'Choose a medicine');
  await enterText(page, 'Search by name or brand', 'ibuprofen');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Ibuprofen/ })
    .first()
    .click();
  await captureScreen(page, 'simulate-strengths');

  await pressButton(page, /^200 mg tablet/);
  await pressButton(page, 'More');
  await captureScreen(page, 'simulate-ok');

  await pressButton(page, 'About this estimate');
  await captureScreen(page, 'chart-help');
  await pressButton(page, 'Close');
  await pressButton(page, 'When, Now');
  await captureScreen(page, 'simulate-time');
  await pressButton(page, 'In 2 h');
  await captureScreen(page, 'simulate-later');
  await pressButton(page, /^When,/);
  await pressButton(page, 'Now');

  await pressButton(page, 'What was checked');
  await captureScreen(page, 'simulate-checks');

  await pressButton(page, 'Close');
  await pressButton(page, 'Record as taken');
  await expect(page).toHaveURL(/history/);
  await openSimulation(page, 'ibuprofen-200mg-tablet');
  await captureScreen(page, 'simulate-danger', { height: 1400 });

  await enterText(page, 'Dose', '1,000');
  await captureScreen(page, 'simulate-invalid');

  await enterText(page, 'Dose', '4000');
  await captureScreen(page, 'simulate-oversized');

  await openSimulation(page, 'hydrocodone-acetaminophen-5-325mg-tablet');
  await captureScreen(page, 'simulate-combination', { height: 1200 });

  await openSimulation(page, 'levothyroxine-50mcg-tablet');
  await captureScreen(page, 'simulate-uncovered');

  await page.clock.setSystemTime(Date.now() + THREE_YEARS_MS);
  await openSimulation(page, 'ibuprofen-200mg-tablet');
  await captureScreen(page, 'simulate-expired');
});
