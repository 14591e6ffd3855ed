import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Each action waits for its target. `app` selects one of several rendered apps.

async function pressRole(role, name, app) {
  await fireEventAsync.press(await app.findByRole(role, { name }));
}

export const pressButton = (name, app = screen) => pressRole('button', name, app);

export const pressTab = (name, app = screen) => pressRole('tab', name, app);

export const selectOption = (name, app = screen) => pressRole('radio', name, app);

export async function enterText(label, text, app = screen) {
  await fireEventAsync.changeText(await app.findByLabelText(label), text);
}

/** Sets a DateField to YYYY-MM-DD, or a TimeField to HH:mm. */
export async function pickDateTime(label, value, app = screen) {
  await pressButton(new RegExp(`^${label},`), app);
  await enterText('Picker value', value, app);
  await pressButton('Done', app);
}

/** Sets a SelectField, which on iOS opens in a sheet. */
export async function pickValue(label, value, app = screen) {
  const usesSheet = Platform.OS === 'ios';
  if (usesSheet) await pressButton(new RegExp(`^${label},`), app);
  await fireEventAsync((await app.findAllByLabelText(label)).at(-1), 'valueChange', value);
  if (usesSheet) await pressButton('Done', app);
}

/** Chooses a medicine in the open drug picker; `product` is needed when it has several strengths. */
export async function pickDrug(name, product, app = screen) {
  await enterText('Search by name or brand', name, app);
  await pressButton(new RegExp(`^${name}$`), app);
  if (product) await pressButton(product, app);
}
