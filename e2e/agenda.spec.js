import { expect, test } from '@playwright/test';
import { getButton, openTab, pressButton, signIn } from './support/appActions.js';
import { createPlannedPatient, getTestAt } from './support/plannedPatient.js';

test('a patient plans a medicine and answers its reminder', async ({ page }) => {
  const { account } = await createPlannedPatient([]);
  await page.clock.setSystemTime(getTestAt('07:30'));
  await signIn(page, account);

  await page.goto('/drug?drugId=metformin-500mg-tablet');
  await pressButton(page, 'Add to plan');
  await pressButton(page, 'Review plan');
  await pressButton(page, 'Save plan');
  await expect(getButton(page, /^Metformin 500 mg, 08:00, Planned/)).toBeVisible();

  await page.clock.setSystemTime(getTestAt('08:00'));
  await page.getByLabel('Notification').getByRole('button', { name: 'Taken' }).click();
  await expect(page.getByText('08:00 · taken at 08:00')).toBeVisible();
});

test('a patient takes one dose and skips another by swiping', async ({ page }) => {
  const { account } = await createPlannedPatient([
    { drugId: 'metformin-500mg-tablet', doseMg: 500 },
    { drugId: 'atorvastatin-20mg-tablet', doseMg: 20 },
  ]);
  await page.clock.setSystemTime(getTestAt('08:10'));
  await signIn(page, account);
  await openTab(page, 'Agenda');

  async function swipeRow(name, distance) {
    const { x, y, width, height } = await getButton(page, name).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await page.mouse.up();
  }

  await swipeRow(/^Metformin 500 mg, 08:00/, 150);
  await expect(getButton(page, /^Metformin 500 mg.*Taken$/)).toBeVisible();

  await swipeRow(/^Atorvastatin 20 mg, 08:00/, -170);
  await page.locator('[aria-hidden]').getByText('Skip', { exact: true }).last().click();
  await expect(getButton(page, /^Atorvastatin 20 mg.*Skipped$/)).toBeVisible();
});
