import { HOUR_MS } from '@dosewave/domain';
import { expect, test } from '@playwright/test';

import { buildIntake, buildProfile } from '../test/factories/records.js';
import { createPatient } from '../test/support/emulatorAccounts.js';
import { readDocument, writeDocuments } from '../test/support/emulatorDocuments.js';
import { enterText, getButton, pressButton, signIn } from './support/appActions.js';

test('a patient corrects a dose offline, and it syncs on reconnection', async ({
  page,
  context,
}) => {
  const account = await createPatient({ profile: buildProfile() });
  const intake = buildIntake({
    userId: account.uid,
    drugId: 'ibuprofen-200mg-tablet',
    at: Date.now() - HOUR_MS,
  });
  await writeDocuments('intakes', [intake]);
  await signIn(page, account);
  await page.goto('/history');
  await pressButton(page, /Ibuprofen 400 mg/);
  await context.setOffline(true);

  await enterText(page, /^Dose\b/, '200');
  await pressButton(page, 'Save');
  const row = getButton(page, /Ibuprofen 200 mg/);
  await expect(row).toContainText('Pending');
  await context.setOffline(false);

  await expect(row).not.toContainText('Pending');
  expect(await readDocument('intakes', intake.id)).toMatchObject({ doseMg: 200 });
});
