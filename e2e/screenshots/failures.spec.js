import { expect, test } from '@playwright/test';
import { buildProfile } from '../../test/factories/records.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { createLinkedAccounts } from '../../test/support/emulatorCareLinks.js';
import { getButton, openTab, pressButton, signIn, submitSignIn } from '../support/appActions.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { failReads, holdReads } from '../support/interceptReads.js';

async function captureSkeleton(page, name) {
  await expect(page.getByRole('progressbar', { name: /loading/i }).first()).toBeVisible();
  await captureScreen(page, name);
}

async function openSimulation(page) {
  await signIn(page, await createPatient({ profile: buildProfile() }));
  await page.goto('/simulate?drugId=ibuprofen-200mg-tablet');
  await expect(page.getByText('No problem found')).toBeVisible();
}

test('the first download', async ({ page }) => {
  await holdReads(page, 'catalogSnapshots');
  await submitSignIn(page, await createPatient());
  await captureSkeleton(page, 'download');
});

test('a failed first download', async ({ page }) => {
  await failReads(page, 'catalogSnapshots');
  await submitSignIn(page, await createPatient());
  await captureWhenVisible(page, 'The download did not finish', 'download-error');
});

test('records that have not arrived', async ({ page, context }) => {
  await failReads(page, 'intakes');
  await signIn(page, await createPatient({ profile: buildProfile() }));
  await captureSkeleton(page, 'home-loading');
  await openTab(page, 'Agenda');
  await captureSkeleton(page, 'agenda-loading');
  await openTab(page, 'You');
  await pressButton(page, /^History/);
  await captureSkeleton(page, 'history-loading');

  await context.setOffline(true);
  await captureWhenVisible(page, 'Go online to download', 'history-not-downloaded');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sharing/);
  await captureWhenVisible(page, 'You are offline', 'sharing-offline');
});

test("a professional's data that has not arrived", async ({ page, context }) => {
  const { patient, hcp } = await createLinkedAccounts();
  await signIn(page, hcp);
  await expect(page.getByText('1 linked')).toBeVisible();
  await failReads(page, 'intakes');
  await page.goto(`/hcp/mirror?patientId=${patient.uid}`);
  await captureWhenVisible(page, 'The records did not load', 'mirror-error');

  await page.unrouteAll();
  await failReads(page, 'careLinks');
  await page.goto('/hcp/patients');
  await captureSkeleton(page, 'hcp-patients-loading');
  await context.setOffline(true);
  await captureWhenVisible(page, 'You are offline', 'hcp-patients-offline');
});

test('Simulate offline and with full storage', async ({ page, context }) => {
  await openSimulation(page);
  await context.setOffline(true);
  await captureWhenVisible(page, 'You are offline', 'simulate-offline');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Record as taken');
  await captureWhenVisible(page, 'Free some storage', 'storage-full');
});

test('a rendering error', async ({ page }) => {
  await openSimulation(page);
  await page.evaluate(() => {
    Math.exp = () => {
      throw new Error('Injected failure of the concentration formula');
    };
  });
  await pressButton(page, 'More');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'crash');
});
