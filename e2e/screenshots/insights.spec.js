import { DAY_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { DEMO_ACCOUNTS } from '../../dev/seed/demoAccounts.js';
import { buildInventory } from '../../test/factories/records.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';
import { createPatientWithPatterns, PATTERNS_NOW } from '../support/createPatientWithPatterns.js';
import { createPlannedPatient } from '../support/plannedPatient.js';

const waitForText = (page, text) => expect(page.getByText(text).first()).toBeVisible();
const selectOption = (page, name) => page.getByRole('radio', { name }).click();

async function openScreen(page, path, expectedText) {
  await page.goto(path);
  await waitForText(page, expectedText);
}

async function signInWithPatterns(page) {
  await page.clock.setSystemTime(PATTERNS_NOW);
  await signIn(page, await createPatientWithPatterns());
}

test('Insights over a week', async ({ page }) => {
  await signInWithPatterns(page);
  await openScreen(page, '/insights', /^Above the level/);
  await captureScreen(page, 'insights-7-days', { height: 2700 });
});

test('Insights over 30 and 90 days', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.patientA);
  await openScreen(page, '/insights', 'Doses taken');
  await selectOption(page, '30 days');
  await waitForText(page, /% of (29|30) days/);
  await captureScreen(page, 'insights-30-days', { height: 2100 });
  await selectOption(page, '90 days');
  await waitForText(page, /% of 4\d days/);
  await captureScreen(page, 'insights-90-days', { height: 2100 });
});

test('Insights in the Mirror view', async ({ page }) => {
  await signIn(page, DEMO_ACCOUNTS.hcp);
  await page.goto(`/hcp/mirror?patientId=${DEMO_ACCOUNTS.patientC.uid}`);
  await openTab(page, 'Insights');
  await waitForText(page, 'Doses taken');
  await captureScreen(page, 'mirror-insights');
});

test('Supply', async ({ page, context }) => {
  await signInWithPatterns(page);
  await openScreen(page, '/inventory', /^2\d\stablets left/);
  await captureScreen(page, 'supply', { height: 1000 });

  await pressButton(page, /^Metformin/);
  await captureScreen(page, 'supply-refill');
  await enterText(page, 'Amount added', '1,000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'supply-invalid');

  await context.setOffline(true);
  await selectOption(page, 'Count again');
  await enterText(page, 'Amount you have now', '0');
  await pressButton(page, 'Save');
  await waitForText(page, 'None left');
  await captureScreen(page, 'supply-pending');
});

test('Supply with a count that is older than the cache, offline', async ({ page, context }) => {
  const drugId = 'lisinopril-10mg-tablet';
  const { account } = await createPlannedPatient([{ drugId, doseMg: 10 }]);
  await signIn(page, account);
  await openScreen(page, '/inventory', 'Not counted yet');
  // The count arrives through an open listener, and the query for its intakes gets no answer.
  await page.route('**/Listen/channel*', async (route) => {
    if (!route.request().postData()?.includes(drugId)) await route.continue();
  });
  await writeDocuments('inventories', [
    buildInventory({ userId: account.uid, drugId, countedAt: PATTERNS_NOW - 365 * DAY_MS }),
  ]);
  await waitForText(page, 'Count not available');
  await context.setOffline(true);
  await captureScreen(page, 'supply-offline');
});

test('Export', async ({ page, context }) => {
  await signInWithPatterns(page);
  await openScreen(page, '/history', 'See curve');
  await pressButton(page, 'Export this list');
  await captureScreen(page, 'export-history');

  await openScreen(page, '/export', 'Appointment report');
  await captureScreen(page, 'export');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  const reportHtml = readFileSync(await (await downloadPromise).path(), 'utf8');

  // An unanswered request keeps the download in progress.
  await page.route('**/Listen/channel*', () => {});
  await pressButton(page, 'Share CSV');
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'export-progress');

  await page.unrouteAll();
  await page.route('**/Listen/channel*', (route) => route.abort());
  await openScreen(page, '/export', 'Appointment report');
  await context.setOffline(true);
  await pressButton(page, 'Share CSV');
  await waitForText(page, /no file was made/);
  await captureScreen(page, 'export-offline', { height: 1000 });

  await page.goto('about:blank');
  await page.setContent(reportHtml);
  await page.pdf({ path: 'screenshots/report.pdf', format: 'Letter' });
});

test('Insights and Supply, empty and expired', async ({ page }) => {
  const { account } = await createPlannedPatient([
    { drugId: 'lisinopril-10mg-tablet', doseMg: 10 },
  ]);
  await signIn(page, account);
  await openScreen(page, '/insights', 'Nothing in the last 7 days');
  await captureScreen(page, 'insights-empty');
  await openScreen(page, '/inventory', 'Know when to get a refill');
  await captureScreen(page, 'supply-empty');
  await pressButton(page, 'Start counting');
  await captureScreen(page, 'supply-first-count');

  await page.clock.setSystemTime(PATTERNS_NOW + 800 * DAY_MS);
  await openScreen(page, '/insights', /^In the usual range/);
  await captureScreen(page, 'insights-expired', { height: 1300 });
});
