import { addDays, DAY_MS, expandPlans, MINUTE_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';

import { buildIntake, buildOccurrenceIntake } from '../../test/factories/records.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, pickDateTime, pressButton, signIn } from '../support/appActions.js';
import { captureScreen, captureWhenVisible } from '../support/captureScreen.js';
import { createPlannedPatient, getTestAt, TEST_DATE } from '../support/plannedPatient.js';

const startDate = addDays(TEST_DATE, -2);
const PLANS = [
  { drugId: 'metformin-500mg-tablet', doseMg: 500, timesOfDay: ['07:30', '19:00'], startDate },
  { drugId: 'lisinopril-10mg-tablet', doseMg: 10, timesOfDay: ['09:00'], startDate },
];

async function createPatientWithHistory() {
  const { account, plans } = await createPlannedPatient(PLANS);
  const userId = account.uid;
  const endAt = getTestAt('14:00');
  const getYesterdayAt = (time) => getTestAt(time) - DAY_MS;
  const customDrug = {
    id: `${userId}_custom`,
    userId,
    name: 'Magnesium glycinate with vitamin B6 and valerian root extract',
    form: 'capsule',
  };

  await writeDocuments('customDrugs', [customDrug]);
  await writeDocuments('intakes', [
    ...expandPlans({ plans, startAt: endAt - 3 * DAY_MS, endAt }).map((dose) =>
      buildOccurrenceIntake(dose, {
        userId,
        ...(dose.at === getTestAt('09:00')
          ? { status: 'skipped' }
          : { at: dose.at + 4 * MINUTE_MS }),
      }),
    ),
    buildIntake({
      userId,
      drugId: 'acetaminophen-500mg-tablet',
      doseMg: 1000,
      at: getYesterdayAt('13:10'),
    }),
    buildIntake({
      userId,
      drugId: customDrug.id,
      doseMg: null,
      unitCount: 2,
      at: getYesterdayAt('22:15'),
    }),
  ]);
  await writeDocuments('symptoms', [
    { id: `${userId}_symptom`, userId, term: 'Nausea', at: getYesterdayAt('20:40') },
  ]);
  return account;
}

async function openHistory(page, account) {
  await page.clock.setSystemTime(getTestAt('14:20'));
  await signIn(page, account);
  await page.goto('/history');
}

test('history', async ({ page, context }) => {
  await openHistory(page, await createPatientWithHistory());
  await expect(getButton(page, 'See curve, Yesterday')).toBeVisible();
  await captureScreen(page, 'history');

  await pressButton(page, 'See curve, Yesterday');
  await captureScreen(page, 'history-day');
  await pickDateTime(page, 'Day', addDays(TEST_DATE, -200));
  await expect(page.getByText('No curve for this day')).toBeVisible();
  await captureScreen(page, 'history-day-empty');
  await pressButton(page, 'Close');

  await pressButton(page, /^Filter by medicine/);
  await captureScreen(page, 'history-filter-drug');
  await page.getByRole('radio', { name: /^Magnesium/ }).click();
  await pressButton(page, /^Filter by date/);
  await pickDateTime(page, 'From', TEST_DATE);
  await captureScreen(page, 'history-filter-dates');
  await pressButton(page, 'Show these dates');
  await captureScreen(page, 'history-no-match');
  await pressButton(page, 'Clear filters');

  await getButton(page, /^Metformin/)
    .first()
    .click();
  await captureScreen(page, 'intake-edit');
  await enterText(page, /^Dose\b/, '9000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'intake-error');

  await context.setOffline(true);
  await enterText(page, /^Dose\b/, '250');
  await pressButton(page, 'Save');
  await expect(page.getByText('Pending')).toBeVisible();
  await captureScreen(page, 'history-pending');

  await pressButton(page, /^Filter by medicine/);
  await page.getByRole('radio', { name: /^Acetaminophen/ }).click();
  await expect(page.getByText('Older entries need a connection')).toBeVisible();
  await captureScreen(page, 'history-offline');
});

test('empty history', async ({ page }) => {
  const { account } = await createPlannedPatient([]);
  await openHistory(page, account);
  await expect(page.getByText('No history yet')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await pressButton(page, 'Record a dose');
  await captureScreen(page, 'intake-add');
});

test('history after the expiry date', async ({ page }) => {
  const { account } = await createPlannedPatient([]);
  const at = getTestAt('14:20') + 800 * DAY_MS;
  await writeDocuments('intakes', [
    buildIntake({ userId: account.uid, drugId: 'ibuprofen-200mg-tablet', at }),
  ]);
  await page.clock.setSystemTime(at + DAY_MS);
  await signIn(page, account);
  await page.goto('/history');
  await pressButton(page, 'See curve, Yesterday');
  await captureWhenVisible(page, 'Dosewave has expired', 'history-expired');
});
