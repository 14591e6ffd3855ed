import { addDays, DAY_MS, expandPlans, MINUTE_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { buildIntake, buildOccurrenceIntake } from '../../test/factories/records.js';
import { updateDocument, writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { saveScreenshot } from '../support/captureScreen.js';
import { createPlannedPatient, getTestAt, TEST_DATE } from '../support/plannedPatient.js';

const startDate = addDays(TEST_DATE, -14);
const METFORMIN_PLAN = {
  drugId: 'metformin-500mg-tablet',
  doseMg: 500,
  timesOfDay: ['07:30', '19:00'],
  note: 'with a meal',
  startDate,
};
const SERTRALINE_PLAN = {
  drugId: 'sertraline-50mg-tablet',
  doseMg: 50,
  timesOfDay: ['09:00'],
  startDate,
};
const AMOXICILLIN_PLAN = {
  drugId: 'amoxicillin-500mg-capsule',
  doseMg: 500,
  timesOfDay: ['06:00', '14:00', '22:00'],
  startDate: addDays(TEST_DATE, -2),
  endDate: addDays(TEST_DATE, 4),
};

test.use({ viewport: { width: 390, height: 904 } });

/** Signs in at 14:20, after every planned dose before 14:00 and the unplanned `intakeFields`. */
async function signInAfterDoses(page, { planFields, intakeFields }) {
  const { account, plans } = await createPlannedPatient(planFields);
  const userId = account.uid;
  const endAt = getTestAt('14:00');
  await updateDocument('profiles', userId, { crClMlMin: 100 });
  await writeDocuments('intakes', [
    ...expandPlans({ plans, startAt: endAt - 15 * DAY_MS, endAt }).map((dose) =>
      buildOccurrenceIntake(dose, { userId, at: dose.at + 4 * MINUTE_MS }),
    ),
    ...intakeFields.map((fields) => buildIntake({ userId, ...fields })),
  ]);
  await page.clock.setSystemTime(getTestAt('14:20'));
  await signIn(page, account);
}

/** Saves the source of `docs/images/{name}.png`. */
function saveReadmeImage(page, name) {
  return saveScreenshot(page, `readme-${name}`, { scale: 'device' });
}

test('README: Home and Agenda', async ({ page }) => {
  await signInAfterDoses(page, {
    planFields: [METFORMIN_PLAN, SERTRALINE_PLAN, AMOXICILLIN_PLAN],
    intakeFields: [{ drugId: 'acetaminophen-500mg-tablet', doseMg: 1000, at: getTestAt('12:10') }],
  });
  await expect(getButton(page, /^Take /)).toBeVisible();
  await expect(page.getByText(/^Working until/)).toBeVisible();
  await saveReadmeImage(page, 'home');

  await openTab(page, 'Agenda');
  await expect(getButton(page, /^Snooze/)).toBeVisible();
  await saveReadmeImage(page, 'agenda');
});

test('README: Simulate', async ({ page }) => {
  const drugId = 'ibuprofen-200mg-tablet';
  const instants = [getTestAt('22:00') - DAY_MS, getTestAt('06:00'), getTestAt('10:10')];
  await signInAfterDoses(page, {
    planFields: [],
    intakeFields: instants.map((at) => ({ drugId, doseMg: 400, at })),
  });
  await openTab(page, 'Simulate');
  await pressButton(page, /^Ibuprofen 200 mg tablet/);
  await enterText(page, 'Dose', '400');
  await expect(page.getByText('Danger: Over the daily limit')).toBeVisible();
  await expect(page.getByText('Not synced yet')).toBeHidden();
  await saveReadmeImage(page, 'simulate');
});

test('README: Patients', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, DEMO_ACCOUNTS.hcp);
  await expect(page.getByText('5 linked')).toBeVisible();
  await saveReadmeImage(page, 'patients');
});
