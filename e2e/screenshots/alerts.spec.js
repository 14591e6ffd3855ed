import { DAY_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { buildProfile } from '../../test/factories/records.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { enterText, getButton, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';
import { createAlertedPatient } from '../support/createAlertedPatient.js';

async function openScreen(page, path, expectedText) {
  await page.goto(path);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

test('Alerts, their detail and sharing', async ({ page, context }) => {
  await signIn(page, await createAlertedPatient());
  await pressButton(page, /^Alerts, \d+ open/);
  await captureScreen(page, 'alerts');

  await pressButton(page, /^Caution: No dose recorded/);
  await captureScreen(page, 'alert-missed');
  await pressButton(page, 'Acknowledge');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'alerts-past');

  await page.getByRole('radio', { name: 'Open' }).click();
  await pressButton(page, /^Danger: Over the daily limit/);
  await captureScreen(page, 'alert-danger');
  await pressButton(page, 'Share');
  await captureScreen(page, 'alert-share');
  await context.setOffline(true);
  await pressButton(page, 'Send to my professionals');
  await expect(page.getByText(/needs the internet/)).toBeVisible();
  await captureScreen(page, 'alert-share-offline');
});

test('Recommendations and symptoms', async ({ page }) => {
  await signIn(page, await createAlertedPatient());
  await expect(getButton(page, /^Alerts, \d+ open/)).toBeVisible();
  await captureScreen(page, 'home-alerts', { height: 1900 });
  await pressButton(page, 'Log a symptom');
  await captureScreen(page, 'symptom');
  await enterText(page, 'Search symptoms', 'pain');
  await captureScreen(page, 'symptom-search');
  await pressButton(page, 'Chest pain');
  await expect(page.getByText(/This can be serious/)).toBeVisible();
  await captureScreen(page, 'symptom-urgent');

  await openScreen(page, '/recommendations', 'See times');
  await captureScreen(page, 'recommendations', { height: 1100 });
  await pressButton(page, 'See times');
  await captureScreen(page, 'recommendation-times');
});

test('Alerts and Recommendations, empty and expired', async ({ page }) => {
  await signIn(page, await createPatient({ profile: buildProfile() }));
  await openScreen(page, '/alerts', 'No alerts');
  await captureScreen(page, 'alerts-empty');
  await openScreen(page, '/recommendations', 'No recommendations');
  await captureScreen(page, 'recommendations-empty');

  await page.clock.setSystemTime(Date.now() + 3 * 365 * DAY_MS);
  await openScreen(page, '/alerts', 'Dosewave has expired');
  await captureScreen(page, 'alerts-expired');
  await openScreen(page, '/recommendations', 'Dosewave has expired');
  await captureScreen(page, 'recommendations-expired');
});
