import { addDays, DAY_MS, expandPlans, MINUTE_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { buildIntake, buildOccurrenceIntake } from '../../test/factories/records.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';
import { createPlannedPatient, getTestAt, TEST_DATE } from '../support/plannedPatient.js';

const startDate = addDays(TEST_DATE, -2);
const PLANS = [
  {
    drugId: 'metformin-500mg-tablet',
    timesOfDay: ['07:30', '19:00'],
    note: 'with a meal',
    startDate,
  },
  { drugId: 'sertraline-50mg-tablet', doseMg: 50, timesOfDay: ['09:00'], startDate },
  {
    drugId: 'amoxicillin-500mg-capsule',
    timesOfDay: ['14:00', '22:00'],
    startDate,
    endDate: addDays(startDate, 6),
  },
  {
    drugId: 'acetaminophen-500mg-tablet',
    doseMg: 1000,
    timesOfDay: [],
    recurrence: { type: 'asNeeded' },
  },
].map((fields) => ({ doseMg: 500, ...fields }));

async function openAgenda(page, account, time) {
  await page.clock.setSystemTime(getTestAt(time));
  await signIn(page, account);
  await openTab(page, 'Agenda');
}

async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('agenda', async ({ page, context }) => {
  const { account, plans } = await createPlannedPatient(PLANS);
  const endAt = getTestAt('08:00');
  const userId = account.uid;
  await writeDocuments('intakes', [
    ...expandPlans({ plans, startAt: endAt - 3 * DAY_MS, endAt }).map((dose) =>
      buildOccurrenceIntake(dose, { userId, at: dose.at + 4 * MINUTE_MS }),
    ),
    ...['00:10', '04:10', '08:10', '12:10'].map((time) =>
      buildIntake({
        userId,
        drugId: 'acetaminophen-500mg-tablet',
        doseMg: 1000,
        at: getTestAt(time),
      }),
    ),
  ]);
  await openAgenda(page, account, '14:20');
  await expect(getButton(page, /^Sertraline.*No record/)).toBeVisible();
  await captureScreen(page, 'agenda-day', { height: 1150 });

  await captureSheet(page, /^Amoxicillin 500 mg, 14:00/, 'agenda-dose-due');
  await captureSheet(page, /^Sertraline 50 mg, 09:00/, 'agenda-dose-missed');
  await captureSheet(page, /^Metformin 500 mg, 19:00/, 'agenda-dose-early');
  await captureSheet(page, /^Metformin 500 mg, 07:30/, 'agenda-dose-taken');

  await pressButton(page, /^Acetaminophen 1,000 mg/);
  await captureScreen(page, 'agenda-as-needed');
  await pressButton(page, 'Record as taken');
  await expect(getButton(page, 'I have read this')).toBeVisible();
  await captureScreen(page, 'intake-warning');
  await pressButton(page, 'I have read this');

  await page.getByRole('radio', { name: 'Week' }).click();
  await captureScreen(page, 'agenda-week');
  await pressButton(page, /^Your plans/);
  await captureScreen(page, 'plans');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await context.setOffline(true);
  await pressButton(page, 'Take Amoxicillin 500 mg');
  await captureScreen(page, 'agenda-pending');
});

test('agenda with no plan', async ({ page }) => {
  const { account } = await createPlannedPatient([]);
  await openAgenda(page, account, '10:00');
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'agenda-empty');
});

test('agenda with notifications denied, several doses due and a long name', async ({ page }) => {
  const { account, plans } = await createPlannedPatient([
    { drugId: 'metformin-500mg-extended-tablet', doseMg: 1000 },
    { drugId: 'lisinopril-10mg-tablet', doseMg: 10 },
  ]);
  const id = `${account.uid}_custom`;
  const name = 'Glucosamine with chondroitin and vitamin D3, triple strength';
  await writeDocuments('customDrugs', [
    { id, userId: account.uid, name, form: 'capsule', updatedAt: 1 },
  ]);
  await writeDocuments('plans', [
    { ...plans[0], id, seriesId: id, drugId: id, doseMg: null, unitCount: 2 },
  ]);
  await openAgenda(page, account, '08:10');
  await page.goto('/agenda?notifications=denied');
  await expect(getButton(page, /^Glucosamine/)).toBeVisible();
  await captureScreen(page, 'agenda-denied', { height: 950 });
  await openTab(page, 'Home');
  await captureScreen(page, 'home-several-due');

  await pressButton(page, 'Take Lisinopril 10 mg');
  await expect(getButton(page, 'Take the rest at 08:00')).toBeVisible();
  await page.clock.setSystemTime(getTestAt('10:00'));
  await page.reload();
  await expect(getButton(page, /No record for 08:00/)).toBeVisible();
  await captureScreen(page, 'home-missed');
  await captureSheet(page, /No record for 08:00/, 'agenda-slot-missed');
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('time-zone prompt', async ({ page }) => {
    const { account } = await createPlannedPatient(PLANS);
    await openAgenda(page, account, '17:00');
    await expect(getButton(page, 'Choose which time to follow')).toBeVisible();
    await captureScreen(page, 'agenda-time-zone');
    await captureSheet(page, 'Choose which time to follow', 'time-zone-choice');
  });
});
