import { expect, test } from '@playwright/test';
import { createAdmin } from '../test/support/emulatorAccounts.js';
import { readDocument } from '../test/support/emulatorDocuments.js';
import { openTab, pressButton, signIn } from './support/appActions.js';

test('an admin imports labels and reads the result', async ({ page }) => {
  await signIn(page, await createAdmin());
  await openTab(page, 'Catalog');

  await pressButton(page, 'Start import');

  await expect(page.getByText('Importing', { exact: true })).toBeVisible();
  await expect(page.getByText('Import finished')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('4 imported')).toBeVisible();
  await expect(page.getByRole('link', { name: /Rifapentine/ })).toContainText('Version 1 to 2');
  expect(await readDocument('drugs', 'alogliptin-25mg-tablet')).toMatchObject({
    isReviewed: false,
  });

  await pressButton(page, /^Homeopathic/);
  await expect(page.getByRole('link', { name: /Arnica montana/ })).toBeVisible();
});
