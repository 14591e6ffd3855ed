import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';

/** Renders Home on a phone in New York, with a plan at 08:00 in Paris. */
function renderHome() {
  const plans = [buildPlan({ startDate: '2027-02-01' })];
  return renderPatientApp({ url: '/home', records: { plans }, timeZone: 'America/New_York' });
}

describe('after a change of time zone', () => {
  it('shows the gap that local time would give', async () => {
    await renderHome();
    await pressButton('Choose which time to follow');
    expect(screen.getByText('30 h after the dose before it')).toBeOnTheScreen();
  });

  it('shows how much later than usual the first local dose is', async () => {
    await renderHome();
    await pressButton('Choose which time to follow');
    expect(screen.getByText('6 h later than usual')).toBeOnTheScreen();
  });

  it.each([
    ['Move to New York time', '2027-02-02T08:00-05:00'],
    ['Keep Paris time', '2027-02-02T08:00+01:00'],
  ])('sets the next reminder after "%s"', async (buttonName, expectedTime) => {
    const { services } = await renderHome();
    await pressButton('Choose which time to follow');
    await pressButton(buttonName);
    expect(services.notifications.getPendingReminders()[0].at).toBe(Date.parse(expectedTime));
  });

  it('keeps an allergy that another phone added while this one was offline', async () => {
    const { services } = await renderHome();
    const { server } = services;
    await setOnline(services, false);
    const [profile] = server.listDocuments('profiles');
    server.writeDocuments('profiles', [{ ...profile, allergyIds: ['drug-b'] }]);
    await pressButton('Choose which time to follow');
    await pressButton('Move to New York time');
    await setOnline(services, true);
    expect(server.listDocuments('profiles')).toMatchObject([
      { allergyIds: ['drug-b'], timeZone: 'America/New_York' },
    ]);
  });

  it('stops asking on Home once home time is kept', async () => {
    await renderHome();
    await pressButton('Choose which time to follow');
    await pressButton('Keep Paris time');
    expect(screen.queryByText('Your phone is on New York time')).toBeNull();
  });
});
