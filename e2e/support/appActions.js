import { expect } from '@playwright/test';

/** A string matches the whole accessible name; use a regular expression for part of it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, title) {
  return page.getByRole('tab', { name: title }).click();
}

export function enterText(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

/** Sets a DateField to YYYY-MM-DD, or a TimeField to HH:mm. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label},`));
  await enterText(page, 'Picker value', value);
  await pressButton(page, 'Done');
}

export async function acceptNotice(page) {
  await page.goto('/');
  await pressButton(page, 'I understand and accept');
}

export async function submitSignIn(page, { email, password }) {
  await acceptNotice(page);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Signs in through Welcome and waits for the account's first screen. */
export async function signIn(page, account) {
  await submitSignIn(page, account);
  await expect(page).not.toHaveURL(/\/(welcome)?$/);
}
