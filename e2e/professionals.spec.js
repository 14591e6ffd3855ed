import { expect, test } from '@playwright/test';
import { buildProfile } from '../test/factories/records.js';
import { createHcp, createPatient } from '../test/support/emulatorAccounts.js';
import { createLinkedAccounts } from '../test/support/emulatorCareLinks.js';
import { enterText, getButton, openTab, pressButton, signIn } from './support/appActions.js';
import { chooseMedicine } from './support/chooseMedicine.js';

async function openSecondPhone(browser, account) {
  const page = await browser.newPage();
  await signIn(page, account);
  return page;
}

test('a professional follows a patient from the invitation to the revocation', async ({
  page,
  browser,
}) => {
  const hcp = await createHcp();
  const hcpPage = await openSecondPhone(browser, hcp);
  await signIn(page, await createPatient({ profile: buildProfile() }));

  await openTab(page, 'You');
  await pressButton(page, /^Sharing/);
  await pressButton(page, 'Invite a professional');
  await enterText(page, 'Their email', hcp.email);
  await pressButton(page, 'Send invitation');
  await expect(getButton(hcpPage, /^Patient A. No alerts/)).toBeVisible();

  await page.goto('/simulate?drugId=ibuprofen-200mg-tablet');
  await enterText(page, 'Dose', '1600');
  await pressButton(page, 'Record as taken');
  await pressButton(page, 'I have read this');
  await pressButton(hcpPage, /^New danger alert for Patient A/);
  await expect(hcpPage.getByRole('dialog')).toContainText('1,600 mg');

  await page.goto('/sharing');
  await pressButton(page, /^Professional A/);
  await pressButton(page, 'Revoke access');
  await expect(hcpPage.getByText('Access has ended')).toBeVisible();
  await expect(hcpPage.getByText(/ibuprofen|Patient A/i)).toHaveCount(0);
  await hcpPage.close();
});

test('a professional prescribes a plan and sees the patient accept it', async ({
  page,
  browser,
}) => {
  const { patient, hcp } = await createLinkedAccounts();
  const hcpPage = await openSecondPhone(browser, hcp);
  await signIn(page, patient);

  await pressButton(hcpPage, /^Patient A/);
  await openTab(hcpPage, 'Plans');
  await pressButton(hcpPage, 'Prescribe');
  await chooseMedicine(hcpPage, 'Metformin', '500 mg tablet');
  await pressButton(hcpPage, 'Review proposal');
  await pressButton(hcpPage, 'Send proposal');

  await pressButton(page, /Proposed by Professional A/);
  await pressButton(page, 'Accept');

  await expect(page.getByText('You accepted this proposal')).toBeVisible();
  await expect(getButton(hcpPage, /Metformin 500 mg.*Prescribed by you/)).toBeVisible();
  await hcpPage.close();
});
