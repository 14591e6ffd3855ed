import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildFixtureSnapshot } from '../../../../test/factories/catalog.js';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildIntake, buildPlan, buildUser, USER_ID } from '../../../../test/factories/records.js';
import { TEST_PASSWORD } from '../../../../test/support/fakes/fakeServer.js';
import { renderApp, renderPatientApp } from '../../../../test/support/renderApp.js';
import { enterText, pressButton, selectOption } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

async function renderSettings(options) {
  const { services } = await renderPatientApp({ url: '/settings', ...options });
  return services;
}

const setSwitch = (label, value) =>
  fireEventAsync(screen.getByLabelText(label), 'valueChange', value);

describe('preferences', () => {
  it.each([
    ['Dose reminders', 'remindersEnabled', false],
    ['Show medicine names', 'showDrugNames', true],
  ])('saves the switch "%s"', async (label, name, value) => {
    const { server } = await renderSettings();

    await setSwitch(label, value);

    expect(server.readDocument('users', USER_ID).settings).toEqual(
      buildUser({ settings: { [name]: value } }).settings,
    );
  });

  it('changes no stored record when the units change', async () => {
    const { server } = await renderSettings({
      records: { plans: [buildPlan()], intakes: [buildIntake()] },
    });
    const listRecords = () => ['profiles', 'plans', 'intakes'].flatMap(server.listDocuments);
    const expectedRecords = listRecords();

    await selectOption('lb, ft');

    expect(server.readDocument('users', USER_ID).settings.unitSystem).toBe('imperial');
    expect(listRecords()).toEqual(expectedRecords);
  });

  it('keeps the theme after a restart', async () => {
    const services = await renderSettings();
    await selectOption('Dark');
    await screen.unmountAsync();

    await renderApp({ services, url: '/settings' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('saves a trimmed display name', async () => {
    const { server } = await renderSettings();
    await pressButton(/^Name/);
    await enterText('Name', '  New Name ');

    await pressButton('Save');

    expect(server.readDocument('users', USER_ID).displayName).toBe('New Name');
  });

  it("shows a professional's licence and no reminder settings", async () => {
    await renderSettings({
      user: buildUser({
        role: 'hcp',
        hcpStatus: 'pending',
        licenceNumber: 'L-1',
        specialty: 'Pharmacy',
      }),
    });

    expect(screen.getByText('L-1 · Pharmacy')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Dose reminders')).toBeNull();
  });
});

it('shows an expiry date two years after the content date', async () => {
  await renderSettings({
    url: '/device',
    snapshot: buildFixtureSnapshot({
      deviceInfo: { version: '3', lastContentUpdate: '2026-06-03' },
    }),
  });

  expect(screen.getByText('Version 3, updated 3 June 2026')).toBeOnTheScreen();
  expect(screen.getByText('3 June 2028')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it("removes this phone's push token", async () => {
    const { auth, server } = await renderSettings();
    expect(server.listDocuments('pushTokens')).toHaveLength(1);

    await pressButton('Sign out');

    expect(auth.getAccount()).toBeNull();
    expect(server.listDocuments('pushTokens')).toEqual([]);
  });

  it('warns an offline patient that reminders stop', async () => {
    const services = await renderSettings();
    await setOnline(services, false);

    await pressButton('Sign out');

    expect(screen.getByText(/Dose reminders stop. You are offline/)).toBeOnTheScreen();
  });

  it('asks first while a write is pending', async () => {
    const services = await renderSettings();
    await setOnline(services, false);
    await selectOption('lb, ft');

    await pressButton('Sign out');
    expect(screen.getByText(/1 change still to sync/)).toBeOnTheScreen();
    expect(services.auth.getAccount()).not.toBeNull();
    await pressButton('Sign out anyway');

    expect(services.auth.getAccount()).toBeNull();
  });
});

describe('a refused write', () => {
  async function renderRefusedEdit() {
    const intake = buildIntake({ at: getParisAt('01-31 08:00') });
    const services = await renderSettings({
      url: `/intake?intakeId=${intake.id}`,
      records: { intakes: [intake] },
    });
    services.server.refusesWrite = ({ collection }) => collection === 'intakes';
    await enterText(/^Dose\b/, '200');
    await pressButton('Save');
    await pressButton(/1 change not saved/);
    return services;
  }

  it('is listed with its content', async () => {
    await renderRefusedEdit();

    expect(screen.getByText('Drug A 200 mg, taken yesterday 08:00')).toBeOnTheScreen();
  });

  it('renders the writes of a profile, which share one id, without a key conflict', async () => {
    const { server } = await renderSettings({ url: '/profile' });
    server.refusesWrite = ({ collection }) => collection === 'profiles';
    await pressButton('Save profile');
    const consoleError = jest.spyOn(console, 'error');

    await pressButton(/1 change not saved/);

    expect(screen.getByText('Your settings')).toBeOnTheScreen();
    expect(consoleError.mock.calls.join()).not.toContain('same key');
    consoleError.mockRestore();
  });

  it('is named before a sign-out', async () => {
    const { server } = await renderSettings();
    server.refusesWrite = ({ collection }) => collection === 'users';
    await selectOption('lb, ft');

    await pressButton('Sign out');

    expect(screen.getByText(/did not save 1 change/)).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    const { server } = await renderRefusedEdit();
    server.refusesWrite = () => false;

    await pressButton('Try again');

    expect(server.listDocuments('intakes')).toMatchObject([{ doseMg: 200 }]);
  });

  it('can be dismissed after a confirmation', async () => {
    await renderRefusedEdit();

    await pressButton('Dismiss');
    await pressButton('Dismiss change');

    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });
});

it('changes the password', async () => {
  const { server } = await renderSettings({ url: '/password' });
  await enterText('New password', 'a new password');
  await enterText('Current password', TEST_PASSWORD);

  await pressButton('Save new password');

  expect(server.accounts.get(USER_ID).password).toBe('a new password');
});

describe('account deletion', () => {
  async function renderDeletion() {
    const services = await renderSettings({
      url: '/delete-account',
      records: { plans: [buildPlan()] },
    });
    services.server.callables.deleteAccount = jest.fn();
    return services;
  }

  async function submitPassword(password) {
    await enterText('Current password', password);
    await pressButton('Delete my account for good');
  }

  it('offers a patient an export first', async () => {
    await renderDeletion();

    await pressButton(/^Export your records first/);

    expect(screen.getByRole('button', { name: 'Share JSON' })).toBeOnTheScreen();
  });

  it('is refused with a wrong password', async () => {
    const { server } = await renderDeletion();

    await submitPassword('wrong password');

    expect(screen.getByText('This password is not right.')).toBeOnTheScreen();
    expect(server.callables.deleteAccount).not.toHaveBeenCalled();
  });

  it('keeps the session when offline', async () => {
    const services = await renderDeletion();
    await setOnline(services, false);

    await submitPassword(TEST_PASSWORD);

    expect(screen.getByText(/There is no connection/)).toBeOnTheScreen();
    expect(services.auth.getAccount()).not.toBeNull();
  });

  it('removes every local key and reminder', async () => {
    const { notifications, secureStorage, storage } = await renderDeletion();
    expect(notifications.getPendingReminders()).not.toEqual([]);

    await submitPassword(TEST_PASSWORD);

    expect([...storage.values, ...secureStorage.values].join()).not.toContain(USER_ID);
    expect(notifications.getPendingReminders()).toEqual([]);
  });

  it('accepts an emailed link in place of the password', async () => {
    const { server } = await renderDeletion();
    await pressButton('Email me a link instead');
    await enterText('Link from the email', ` ${server.sentEmails[0].url} `);

    await pressButton('Delete my account for good');

    expect(server.callables.deleteAccount).toHaveBeenCalledTimes(1);
  });
});
