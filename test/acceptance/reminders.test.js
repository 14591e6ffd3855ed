import { addDays, getInstant, getLocalDate } from '@dosewave/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildProfile, TIME_ZONE } from '../factories/records.js';
import { createPatient } from '../support/emulatorAccounts.js';
import { publishFixtureCatalog } from '../support/emulatorCatalog.js';
import { queryDocuments } from '../support/emulatorDocuments.js';
import { renderEmulatorApp } from '../support/renderEmulatorApp.js';
import { resumeAppAt } from '../support/resumeApp.js';
import { pressButton, pressTab } from '../support/screenActions.js';

// The phone's clock is set to tomorrow, so that the server, on the real clock, misses no dose itself.
const date = addDays(getLocalDate(Date.now(), TIME_ZONE), 1);
const getAt = (time) => getInstant({ date, time, timeZone: TIME_ZONE });

/** At 07:00, a new patient saves the editor's default plan: daily at 08:00. */
async function createMorningPlan() {
  const account = await createPatient({ profile: buildProfile() });
  const url = '/plan?drugId=drug-a-400mg-tablet';
  const { services } = await renderEmulatorApp({ account, url, now: getAt('07:00') });
  await screen.findByText('No problem found');
  await pressButton('Review plan');
  await pressButton('Save plan');
  await waitFor(() => expect(services.notifications.getPendingReminders()).not.toEqual([]));
  return { services, userId: account.uid };
}

beforeAll(() => publishFixtureCatalog());

it('check 5: stores a taken intake when Taken is tapped on the 08:00 reminder', async () => {
  const { services, userId } = await createMorningPlan();

  services.clock.setNow(getAt('08:00'));
  const [reminder] = services.notifications.getDeliveredReminders();
  await act(async () => services.notifications.respondToReminder(reminder, 'take'));

  await waitFor(async () =>
    expect(await queryDocuments('intakes', { userId })).toMatchObject([
      { status: 'taken', doseMg: 400, at: getAt('08:00') },
    ]),
  );
});

it('check 6: lists a missed alert when the 08:00 dose is unmarked at 09:01', async () => {
  const { services } = await createMorningPlan();
  await pressTab('Home');
  await pressButton(/^Alerts/);

  await resumeAppAt(services, getAt('09:00'));
  expect(screen.getByText('No alerts')).toBeOnTheScreen();

  await resumeAppAt(services, getAt('09:01'));
  expect(screen.getByText('No dose recorded')).toBeOnTheScreen();
});
