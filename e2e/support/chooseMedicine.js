import { enterText, getButton, pressButton } from './appActions.js';

/** Opens a form's drug picker, and chooses the first result for `name` and then its `product`. */
export async function chooseMedicine(page, name, product) {
  const picker = page.getByRole('dialog');
  await pressButton(page, /Choose a medicine/);
  await enterText(page, 'Search by name or brand', name);
  await getButton(picker, new RegExp(`^${name}`))
    .first()
    .click();
  await getButton(picker, new RegExp(`^${product}`))
    .first()
    .click();
}
