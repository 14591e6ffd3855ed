import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { enterText, openTab, pressButton, signIn } from './support/appActions.js';
import { createPlannedPatient, getTestAt } from './support/plannedPatient.js';

test('a dose lowers the supply, and appears in Insights and in the export', async ({ page }) => {
  const drugId = 'lisinopril-10mg-tablet';
  const { account } = await createPlannedPatient([{ drugId, doseMg: 5 }]);
  await page.clock.setSystemTime(getTestAt('08:05'));
  await signIn(page, account);

  await openTab(page, 'You');
  await pressButton(page, /^Supply/);
  await pressButton(page, 'Start counting');
  await enterText(page, 'Amount you have now', '10');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, /^Take\b/);
  await openTab(page, 'You');
  await pressButton(page, /^Supply/);
  await expect(page.getByText('9.5 tablets left')).toBeVisible();
  await expect(page.getByText('Pending')).toHaveCount(0);

  await pressButton(page, 'Back');
  await pressButton(page, /^Insights/);
  await expect(page.getByText('1 of 1 planned dose was taken.')).toBeVisible();

  await pressButton(page, 'Export');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share JSON');
  const download = await downloadPromise;
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject({
    intakes: [{ drugId, status: 'taken' }],
    inventories: [{ drugId, unitCount: 10 }],
    failedWrites: [],
  });
});
