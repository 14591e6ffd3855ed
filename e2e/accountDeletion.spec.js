import { expect, test } from '@playwright/test';

import { buildProfile } from '../test/factories/records.js';
import { createPatient } from '../test/support/emulatorAccounts.js';
import { readDocument } from '../test/support/emulatorDocuments.js';
import { enterText, openTab, pressButton, signIn } from './support/appActions.js';

test('a patient deletes their account from the server and the phone', async ({ page }) => {
  const account = await createPatient({ profile: buildProfile() });
  await signIn(page, account);
  await openTab(page, 'You');
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Delete account');

  await enterText(page, 'Current password', account.password);
  await pressButton(page, 'Delete my account for good');

  await expect(page).toHaveURL(/\/welcome/);
  await expect.poll(() => readDocument('users', account.uid)).toBeNull();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.uid);
});
