import { act, screen } from '@testing-library/react-native';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildPlan, buildProfile, buildUser } from '../../../../test/factories/records.js';
import { createTestServices } from '../../../../test/support/createTestServices.js';
import { renderApp } from '../../../../test/support/renderApp.js';
import { resumeAppAt } from '../../../../test/support/resumeApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';

const plan = buildPlan({ startDate: '2027-02-01' });

function createServices({ plans = [plan] } = {}) {
  return createTestServices({
    now: getParisAt('02-01 07:00'),
    records: { profiles: [buildProfile()], plans },
  });
}

/** Starts the app at 07:00, and returns a function that answers the 08:00 reminder. */
async function receiveReminder(options) {
  const services = createServices(options);
  await renderApp({ services, url: '/agenda' });
  services.clock.setNow(getParisAt('02-01 08:00'));
  const [reminder] = services.notifications.getDeliveredReminders();
  return {
    services,
    respond: (action) =>
      act(async () => services.notifications.respondToReminder(reminder, action)),
    getIntakes: () => services.server.listDocuments('intakes'),
  };
}

describe('a reminder', () => {
  it.each([
    ['take', 'taken'],
    ['snooze', 'snoozed'],
    ['skip', 'skipped'],
  ])('stores the action %s as %s', async (action, status) => {
    const { respond, getIntakes } = await receiveReminder();
    await respond(action);
    expect(getIntakes()).toMatchObject([{ status, plannedAt: getParisAt('02-01 08:00') }]);
  });

  it('takes the 23:30 dose at 00:10 when it is answered after midnight', async () => {
    const services = createServices({ plans: [{ ...plan, timesOfDay: ['23:30'] }] });
    await renderApp({ services, url: '/agenda' });
    services.clock.setNow(getParisAt('02-02 00:10'));
    const [reminder] = services.notifications.getDeliveredReminders();
    await act(async () => services.notifications.respondToReminder(reminder, 'take'));
    expect(services.server.listDocuments('intakes')).toMatchObject([
      { plannedAt: getParisAt('02-01 23:30'), at: getParisAt('02-02 00:10') },
    ]);
  });

  it('records nothing when its body is tapped', async () => {
    const { respond, getIntakes } = await receiveReminder();
    await respond('open');
    expect(getIntakes()).toEqual([]);
  });

  it('applies Taken from a cold start with no network', async () => {
    const { services, respond } = await receiveReminder();
    await screen.unmountAsync();
    services.network.setOnline(false);
    await respond('take');
    await renderApp({ services, url: '/agenda' });
    expect(await screen.findByText('08:00 · taken at 08:00')).toBeOnTheScreen();
  });

  it.each(['take', 'skip'])('leaves a taken dose unchanged by a later %s', async (action) => {
    const { services, respond, getIntakes } = await receiveReminder();
    await resumeAppAt(services, getParisAt('02-01 08:00'));
    await pressButton('Take Drug A 400 mg');
    services.clock.setNow(getParisAt('02-01 08:30'));
    await respond(action);
    expect(getIntakes()).toMatchObject([{ status: 'taken', at: getParisAt('02-01 08:00') }]);
  });

  it('does not take a dose of its slot that was skipped in the app', async () => {
    const otherPlan = buildPlan({ startDate: '2027-02-01', drugId: 'drug-d-400mg-tablet' });
    const { respond, getIntakes } = await receiveReminder({ plans: [plan, otherPlan] });
    await pressButton(/^Drug D/);
    await pressButton('Skip');
    await respond('take');
    expect(getIntakes().map(({ status }) => status)).toEqual(['skipped', 'taken']);
  });

  it('ignores a response that is delivered again after an undo', async () => {
    const { respond, getIntakes } = await receiveReminder();
    await respond('take');
    await pressButton('Undo');
    await respond('take');
    expect(getIntakes()).toEqual([]);
  });

  it('opens the agenda when its body launches the app', async () => {
    const { services, respond } = await receiveReminder();
    await screen.unmountAsync();
    await respond('open');
    await renderApp({ services, url: '/' });
    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  });

  it('is refused once the next dose of its plan is due', async () => {
    const { services, respond, getIntakes } = await receiveReminder();
    services.clock.setNow(getParisAt('02-02 08:00'));
    await respond('take');
    expect(screen.getByText(/out of date/)).toBeOnTheScreen();
    expect(getIntakes()).toEqual([]);
  });

  it('is dismissed when its dose is taken in the app', async () => {
    const { services } = await receiveReminder();
    await resumeAppAt(services, getParisAt('02-01 08:05'));
    await pressButton('Take Drug A 400 mg');
    expect(services.notifications.getDeliveredReminders()).toEqual([]);
  });
});

describe('with a snooze pending', () => {
  const writeUser = (services, fields) =>
    services.server.writeDocuments('users', [
      buildUser({ ...fields, updatedAt: getParisAt('02-01 09:00') }),
    ]);

  it.each([
    [
      'reminders are turned off',
      (services) => writeUser(services, { settings: { remindersEnabled: false } }),
    ],
    ['the user signs out', (services) => services.auth.signOut()],
    ['the account is deleted', (services) => writeUser(services, { accountStatus: 'deleting' })],
  ])('no notification remains after %s', async (_, changeAccount) => {
    const { services, respond } = await receiveReminder();
    await respond('snooze');
    await act(async () => changeAccount(services));
    const { getPendingReminders, getDeliveredReminders } = services.notifications;
    expect([...getPendingReminders(), ...getDeliveredReminders()]).toEqual([]);
  });
});

describe('the notification permission', () => {
  async function renderDenied(url) {
    const services = createServices();
    services.notifications.setPermission({ isGranted: false, canAskAgain: false });
    await renderApp({ services, url });
    return services;
  }

  it('is requested when the first plan is saved, and not before', async () => {
    const services = createServices({ plans: [] });
    const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
    await renderApp({ services, url: `/plan?drugId=${plan.drugId}` });
    await pressButton('Review plan');
    expect(requestPermission).not.toHaveBeenCalled();
    await pressButton('Save plan');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('gives a warning on the agenda when denied', async () => {
    await renderDenied('/agenda');
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('is replaced by an in-app reminder when denied', async () => {
    const services = await renderDenied('/drugs');
    await resumeAppAt(services, getParisAt('02-01 08:00'));
    expect(screen.getByText('Time for your medicine')).toBeOnTheScreen();
  });

  it('is followed by the exact-alarm guidance where Android needs it', async () => {
    const services = createServices();
    services.notifications.needsExactAlarmAccess = true;
    await renderApp({ services, url: '/agenda' });
    expect(screen.getByText(/Alarms & reminders/)).toBeOnTheScreen();
  });
});
