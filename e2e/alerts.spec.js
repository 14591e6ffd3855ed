import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton, pressButton, signIn } from './support/appActions.js';
import { createAlertedPatient } from './support/createAlertedPatient.js';

test.beforeEach(async ({ page }) => signIn(page, await createAlertedPatient()));

test('a patient reads an overdose alert, shares it and acknowledges it', async ({ page }) => {
  await pressButton(page, /^Alerts, \d+ open/);
  await pressButton(page, /^Danger: Over the daily limit/);
  await pressButton(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share as text'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /4,300 mg of acetaminophen.*FDA label/s,
  );

  await pressButton(page, 'Done');
  await pressButton(page, 'Acknowledge');
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(getButton(page, /^Danger: Over the daily limit.*Acknowledged$/)).toBeVisible();
});

test('a patient applies the schedule that spaces two medicines', async ({ page }) => {
  await page.goto('/recommendations');
  await pressButton(page, 'See times');
  await pressButton(page, 'Apply');

  await expect(page.getByText('New times saved')).toBeVisible();
  await expect(getButton(page, 'See times')).toBeHidden();
});
