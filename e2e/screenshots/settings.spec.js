import { HOUR_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';

import { buildIntake, buildProfile } from '../../test/factories/records.js';
import { createAdmin, createHcp, createPatient } from '../../test/support/emulatorAccounts.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';

async function openSettings(page, account) {
  await signIn(page, account);
  await page.goto('/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

async function captureChildScreen(page, rowName, name, options) {
  await pressButton(page, rowName);
  await captureScreen(page, name, options);
  await pressButton(page, 'Back');
}

test('patient settings', async ({ page, context }) => {
  await openSettings(page, await createPatient({ profile: buildProfile() }));
  await captureScreen(page, 'settings', { height: 1250 });
  await captureChildScreen(page, /^Sync/, 'sync');
  await captureChildScreen(page, /^Privacy/, 'privacy', { height: 1000 });
  await captureChildScreen(page, /^Device information/, 'device', { height: 1000 });
  await captureChildScreen(page, 'Change password', 'password');

  await pressButton(page, /^Name/);
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete account');
  await enterText(page, 'Current password', 'wrong password');
  await pressButton(page, 'Delete my account for good');
  await expect(page.getByText('This password is not right.')).toBeVisible();
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Email me a link instead');
  await expect(getButton(page, 'Send again')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'delete-account-link-offline');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'lb, ft' }).click();
  await captureChildScreen(page, /^Sync/, 'sync-pending');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('a refused write', async ({ page }) => {
  const account = await createPatient({ profile: buildProfile() });
  // The rules refuse this source, and an edit keeps it.
  const intake = buildIntake({
    userId: account.uid,
    drugId: 'ibuprofen-200mg-tablet',
    at: Date.now() - HOUR_MS,
    source: 'invalid',
  });
  await writeDocuments('intakes', [intake]);
  await signIn(page, account);
  await page.goto(`/intake?intakeId=${intake.id}`);
  await pressButton(page, 'Save');

  await pressButton(page, /1 change not saved/);
  await captureScreen(page, 'sync-failed');
});

for (const [role, createAccount] of Object.entries({ hcp: createHcp, admin: createAdmin })) {
  test(`${role} settings`, async ({ page }) => {
    await openSettings(page, await createAccount());
    await captureScreen(page, `settings-${role}`, { height: 1100 });
  });
}
