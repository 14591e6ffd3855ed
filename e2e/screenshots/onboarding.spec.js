import { expect, test } from '@playwright/test';
import { createAuthUser } from '../../test/support/emulatorAccounts.js';
import {
  enterText,
  getButton,
  openTab,
  pickDateTime,
  pressButton,
  signIn,
} from '../support/appActions.js';
import { captureScreen } from '../support/captureScreen.js';

test('Welcome', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText(/valid until/)).toBeVisible();
  await captureScreen(page, 'welcome-notice');

  await pressButton(page, 'I understand and accept');
  await captureScreen(page, 'welcome-sign-up');

  await page.getByRole('radio', { name: 'Sign in' }).click();
  await enterText(page, 'Email', 'nobody@dosewave.test');
  await enterText(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'welcome-error');

  await pressButton(page, 'Email me a link instead');
  await pressButton(page, 'Send link');
  await expect(page.getByText('Check your email')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await captureScreen(page, 'welcome-link-offline');
});

test('Role choice, Profile and the first Home', async ({ page }) => {
  await signIn(page, await createAuthUser({ isEmailVerified: false }));
  await page.getByRole('radio', { name: 'Professional' }).click();
  await captureScreen(page, 'role-professional');

  await page.getByRole('radio', { name: 'Patient' }).click();
  await enterText(
    page,
    'Your name',
    'A patient whose display name runs to sixty characters in all',
  );
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save profile');
  await captureScreen(page, 'profile-errors', { height: 1200 });

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Complete profile')).toBeVisible();
  await captureScreen(page, 'home-no-profile');
  await openTab(page, 'Simulate');
  await captureScreen(page, 'simulate-no-profile');
  await openTab(page, 'Home');

  await pressButton(page, 'Complete profile');
  await page.getByLabel('Sex').selectOption('female');
  await pickDateTime(page, 'Date of birth', '1957-03-14');
  await enterText(page, 'Weight', '68');
  await enterText(page, 'Height', '165');
  await pressButton(page, 'Work it out from a blood test');
  await enterText(page, 'Serum creatinine', '1,1');
  await captureScreen(page, 'profile-clearance');

  await pressButton(page, /^Use \d+/);
  await pressButton(page, 'Add an allergy');
  await enterText(page, 'Search allergies', 'amox');
  await captureScreen(page, 'profile-allergies');

  await pressButton(page, 'Amoxicillin');
  await page.getByRole('radio', { name: 'lb, ft' }).click();
  await captureScreen(page, 'profile', { height: 1300 });

  await pressButton(page, 'Save profile');
  await expect(getButton(page, 'Add a plan')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await openTab(page, 'You');
  await captureScreen(page, 'you');
});
