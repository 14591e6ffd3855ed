import { act, screen } from '@testing-library/react-native';
import { buildProfile, USER_ID } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import {
  enterText,
  pickDateTime,
  pickValue,
  pressButton,
  selectOption,
} from '../../../../test/support/screenActions.js';

async function renderProfile(profiles = [buildProfile({ weightKg: 70 })]) {
  const { services } = await renderPatientApp({ url: '/you', records: { profiles } });
  await pressButton(/^Profile:/);
  return { services, readProfile: () => services.server.readDocument('profiles', USER_ID) };
}

it('stores a new profile that was entered in pounds and feet in kg and cm', async () => {
  const { readProfile } = await renderProfile([]);
  await pickValue('Sex', 'male');
  await pickDateTime('Date of birth', '1960-05-04');
  await selectOption('lb, ft');
  await enterText('Weight', '200');
  await enterText('Height, feet', '6');
  await pressButton('Save profile');

  expect(readProfile()).toMatchObject({
    sex: 'male',
    birthDate: '1960-05-04',
    weightKg: 90.72,
    heightCm: 182.9,
  });
});

it('shows an invalid weight inline and keeps it', async () => {
  await renderProfile();
  await enterText('Weight', '700');
  await pressButton('Save profile');

  expect(screen.getByText('Enter a weight between 2 and 300 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('700');
});

it('stores a weight change of over 20% only after confirmation', async () => {
  const { readProfile } = await renderProfile();
  await enterText('Weight', '154');
  await pressButton('Save profile');
  expect(readProfile().weightKg).toBe(70);

  await pressButton('Yes, save it');
  expect(readProfile().weightKg).toBe(154);
});

it('asks about a first weight that is unusual for the age', async () => {
  await renderProfile([]);
  await pickValue('Sex', 'female');
  await pickDateTime('Date of birth', '2022-09-10');
  await enterText('Weight', '35');
  await enterText('Height', '102');
  await pressButton('Save profile');

  expect(screen.getByText(/35 kg is unusual at 4 years/)).toBeOnTheScreen();
});

it('does not ask again about a stored unusual weight', async () => {
  const profile = buildProfile({ birthDate: '2022-09-10', weightKg: 35 });
  const { readProfile } = await renderProfile([profile]);
  await enterText('Height', '110');
  await pressButton('Save profile');

  expect(readProfile().heightCm).toBe(110);
});

it('does not ask whether a young child smokes', async () => {
  await renderProfile([buildProfile({ birthDate: '2022-09-10', weightKg: 16 })]);

  expect(screen.queryByLabelText('Smoker')).toBeNull();
});

it('fills in the clearance from serum creatinine', async () => {
  await renderProfile([buildProfile({ sex: 'male', birthDate: '1967-01-01', weightKg: 72 })]);
  await pressButton('Work it out from a blood test');
  await enterText('Serum creatinine', '2');
  await pressButton(/^Use /);

  expect(screen.getByLabelText('Kidney function (optional)')).toHaveDisplayValue('40');
});

it('stores an allergy', async () => {
  const { readProfile } = await renderProfile();
  await pressButton('Add an allergy');
  await enterText('Search allergies', 'drug b');
  await pressButton('Drug B');
  await pressButton('Save profile');

  expect(readProfile().allergyIds).toEqual(['drug-b']);
});

describe('when another phone edits the profile while the form is open', () => {
  async function renderWithRemoteEdit(changes) {
    const { services, readProfile } = await renderProfile();
    const profile = { ...readProfile(), ...changes, updatedAt: services.clock.getNow() - 1 };
    await act(async () => services.server.writeDocuments('profiles', [profile]));
    return { readProfile };
  }

  it('keeps its value of a field that was not edited here', async () => {
    const { readProfile } = await renderWithRemoteEdit({ hepatic: 'severe' });
    await enterText('Weight', '71');
    await pressButton('Save profile');

    expect(readProfile()).toMatchObject({ hepatic: 'severe', weightKg: 71 });
  });

  it('keeps the allergies that both phones added', async () => {
    const { readProfile } = await renderWithRemoteEdit({ allergyIds: ['drug-a'] });
    await pressButton('Add an allergy');
    await enterText('Search allergies', 'drug b');
    await pressButton('Drug B');
    await pressButton('Save profile');

    expect(readProfile().allergyIds).toEqual(['drug-a', 'drug-b']);
  });
});

it('removes an allergy', async () => {
  const { readProfile } = await renderProfile([buildProfile({ allergyIds: ['drug-b'] })]);
  await pressButton('Remove Drug B');
  await pressButton('Save profile');

  expect(readProfile().allergyIds).toEqual([]);
});

it('asks before discarding changes', async () => {
  await renderProfile();
  await enterText('Weight', '71');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('stays open with a message when the storage is full', async () => {
  const { services } = await renderProfile();
  services.storage.setQuota(0);
  await enterText('Weight', '71');
  await pressButton('Save profile');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage/);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('71');
});
