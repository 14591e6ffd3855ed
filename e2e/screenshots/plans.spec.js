import { expect, test } from '@playwright/test';
import { enterText, getButton, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';
import { createPlannedPatient, getTestAt } from '../support/plannedPatient.js';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openEditor(page, query) {
  await page.goto(`/plan${query}`);
  await expect(getButton(page, query ? 'Review plan' : /Choose a medicine/)).toBeVisible();
}

test('plan editor', async ({ page }) => {
  const { account, plans } = await createPlannedPatient([
    {
      drugId: 'lisinopril-10mg-tablet',
      doseMg: 10,
      prescribedBy: 'hcp1',
      prescriberName: 'Professional A',
    },
  ]);
  await page.clock.setSystemTime(getTestAt('07:00'));
  await signIn(page, account);

  await openEditor(page, '');
  await captureScreen(page, 'plan-new');
  await pressButton(page, /Choose a medicine/);
  await enterText(page, 'Search by name or brand', 'Herbal mix');
  await pressButton(page, /own medicine/);
  await captureScreen(page, 'custom-drug');

  await openEditor(page, '?drugId=amoxicillin-500mg-capsule');
  await selectOption(page, '3');
  await page.getByRole('checkbox', { name: 'Ends on a set day' }).click();
  await captureScreen(page, 'plan-course', { height: 2400 });
  await pressButton(page, 'Review plan');
  await captureScreen(page, 'plan-review');
  await pressButton(page, 'Change it');
  await selectOption(page, 'In cycles');
  await enterText(page, 'Dose', '1,000');
  await enterText(page, 'Take for', '0');
  await pressButton(page, 'Review plan');
  await captureScreen(page, 'plan-errors');

  await openEditor(page, '?drugId=prednisone-10mg-tablet&doseMg=40');
  await selectOption(page, 'In steps (taper)');
  await enterText(page, 'Dose of step 2', '20');
  await captureScreen(page, 'plan-taper', { height: 2400 });

  await openEditor(page, '?drugId=methotrexate-15mg-tablet');
  await page.getByRole('checkbox', { name: 'I am already taking it' }).click();
  await captureScreen(page, 'plan-weekly', { height: 2400 });
  await selectOption(page, 'Every day');
  await pressButton(page, 'Review plan');
  await captureScreen(page, 'plan-danger');

  await openEditor(page, `?seriesId=${plans[0].seriesId}`);
  await captureScreen(page, 'plan-prescribed');
  await pressButton(page, 'End plan');
  await captureScreen(page, 'plan-end');
  await pressButton(page, 'End it now');
  await expect(page.getByText('No doses are planned for this day.')).toBeVisible();
  await captureScreen(page, 'agenda-empty-day');
  await page.goto('/plans');
  await expect(page.getByText('Ended today')).toBeVisible();
  await captureScreen(page, 'plans-ended');
});
