import { DAY_MS, HOUR_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';
import { buildImportRun } from '../../test/factories/labelImport.js';
import { buildProfile } from '../../test/factories/records.js';
import { createAdmin, createPatient } from '../../test/support/emulatorAccounts.js';
import { deleteDocument, writeDocuments } from '../../test/support/emulatorDocuments.js';
import { enterText, getButton, openTab, pressButton, signIn } from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';

const SAMPLE_RUN_IDS = ['1001', '1002'];

async function openCatalog(page) {
  await signIn(page, await createAdmin());
  await openTab(page, 'Catalog');
}

// The last test shows the drugs that the first one imports.
test.describe.configure({ mode: 'serial' });

test.afterEach(() => Promise.all(SAMPLE_RUN_IDS.map((id) => deleteDocument('labelImports', id))));

test('an import', async ({ page, context }) => {
  await page.clock.install();
  await openCatalog(page);
  await expect(getButton(page, 'Start import')).toBeVisible();
  await captureScreen(page, 'catalog-first');

  await pressButton(page, 'Start import');
  await expect(page.getByText(/\d+ of \d+ labels/)).toBeVisible();
  // The run would end during the capture, so the page stops receiving its updates.
  await page.route(/Firestore\/Listen/, (route) => route.abort());
  await page.evaluate(() => window.stop());
  await captureScreen(page, 'catalog-running');

  await page.clock.fastForward(HOUR_MS);
  await expect(page.getByText('Import interrupted')).toBeVisible();
  await captureScreen(page, 'catalog-stalled');

  await page.clock.setSystemTime(Date.now());
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Import finished')).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'catalog', { height: 1200 });

  await pressButton(page, /^Repackaged/);
  await expect(page.getByRole('link', { name: /Ibuprofen/ })).toBeVisible();
  await captureScreen(page, 'catalog-skipped');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await expect(page.getByText(/this may be out of date/)).toBeVisible();
  await captureScreen(page, 'catalog-offline');
});

test('a failed import', async ({ page }) => {
  const failure = { reason: 'unavailable', httpStatus: 503, needsRestart: false };
  await writeDocuments('labelImports', [
    buildImportRun({
      id: SAMPLE_RUN_IDS[0],
      startedAt: Date.now() - 7 * DAY_MS,
      status: 'failed',
      failure,
    }),
    buildImportRun({ id: SAMPLE_RUN_IDS[1], startedAt: Date.now(), status: 'failed', failure }),
  ]);
  await openCatalog(page);
  await expect(getButton(page, 'Resume import')).toBeVisible();
  await captureScreen(page, 'catalog-failed', { height: 1100 });
});

test('imported drugs', async ({ page }) => {
  await signIn(page, await createPatient({ profile: buildProfile() }));
  await openTab(page, 'Drugs');
  await enterText(page, 'Search by name or brand', 'alogliptin');
  await expect(getButton(page, /Alogliptin \+ metformin/)).toBeVisible();
  await captureScreen(page, 'imported-search');

  await pressButton(page, /Alogliptin benzoate/);
  await captureScreen(page, 'imported-drug');
  await pressButton(page, 'Back');

  await pressButton(page, /Alogliptin \+ metformin/);
  await captureScreen(page, 'imported-combination');

  await pressButton(page, 'Check a dose');
  await expect(page.getByText(/not fully checked/i).first()).toBeVisible();
  await captureScreen(page, 'imported-simulate');

  await page.goto('/drug?drugId=rifapentine-150mg-tablet');
  await expect(page.getByText('The label has changed')).toBeVisible();
  await captureScreen(page, 'drug-label-changed', { height: 1200 });
});
