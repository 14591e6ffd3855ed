import { expect, test } from '@playwright/test';
import { createEmail, createPatient, findOobCode } from '../test/support/emulatorAccounts.js';
import {
  acceptNotice,
  enterText,
  getButton,
  openTab,
  pickDateTime,
  pressButton,
} from './support/appActions.js';

test('a new patient signs up, simulates 400 mg of ibuprofen, records it and sees it on Home', async ({
  page,
}) => {
  await acceptNotice(page);
  await enterText(page, 'Email', createEmail());
  await enterText(page, 'Password', 'long enough');
  await pressButton(page, 'Create account');
  await enterText(page, 'Your name', 'Patient A');
  await pressButton(page, 'Continue');

  await page.getByLabel('Sex').selectOption('female');
  await pickDateTime(page, 'Date of birth', '1987-01-01');
  await enterText(page, 'Weight', '70,5');
  await enterText(page, 'Height', '170');
  await pressButton(page, 'Save profile');

  await openTab(page, 'Drugs');
  await enterText(page, 'Search by name or brand', 'ibuprofin');
  await getButton(page, /^Ibuprofen/)
    .first()
    .click();
  await pressButton(page, 'Simulate');
  await enterText(page, 'Dose', '400');
  await expect(page.getByText('No problem found')).toBeVisible();
  await expect(page.getByLabel(/^Wears off/)).toBeVisible();

  await pressButton(page, 'Record as taken');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(
    page.getByRole('img', { name: /Chart of estimated levels. Ibuprofen/ }),
  ).toBeVisible();
});

test('a session from an email link survives a restart', async ({ page }) => {
  const { email } = await createPatient();
  await acceptNotice(page);
  await pressButton(page, 'Email me a link instead');
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send link');
  await expect(page.getByText('Check your email')).toBeVisible();
  const { oobLink } = await findOobCode({ email, requestType: 'EMAIL_SIGNIN' });
  await enterText(page, 'Sign-in link', oobLink);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
