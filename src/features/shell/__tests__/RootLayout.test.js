import { screen } from '@testing-library/react-native';
import { buildFixtureSnapshot, buildModel } from '../../../../test/factories/catalog.js';
import { createTestServices } from '../../../../test/support/createTestServices.js';
import { renderApp, renderPatientApp } from '../../../../test/support/renderApp.js';
import { pressButton } from '../../../../test/support/screenActions.js';
import { setOnline } from '../../../../test/support/setOnline.js';
import { redirectSystemPath } from '../redirectSystemPath.js';

const SIMULATE_URL = '/simulate?drugId=drug-a-400mg-tablet';

it('opens Welcome when a signed-out user follows a link to a patient screen', async () => {
  await renderApp({ services: createTestServices({ isSignedIn: false }), url: '/profile' });

  expect(await screen.findByRole('heading', { name: 'Dosewave' })).toBeOnTheScreen();
});

it.each(['/hcp/patients', '/admin/professionals', '/unknown'])(
  'opens Home when a patient follows a link to %s',
  async (url) => {
    await renderPatientApp({ url });

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  },
);

it('finishes the first download when the connection returns', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await renderApp({ services });
  await screen.findByText('You are offline');
  await setOnline(services, true);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('reports a failure to switch accounts during the first download', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  jest.spyOn(services.auth, 'signOut').mockRejectedValue(new Error('Keychain is locked'));
  await renderApp({ services });
  await pressButton('Use another account');

  expect(await screen.findByText('Signing out did not finish. Try again.')).toBeOnTheScreen();
});

it('simulates after a cold start with no network', async () => {
  const { services, unmount } = await renderPatientApp();
  await screen.findByText('Add your first medicine');
  unmount();
  services.network.setOnline(false);
  await renderApp({ services, url: SIMULATE_URL });

  expect(await screen.findByText('No problem found')).toBeOnTheScreen();
});

it('shows an error and no verdict when a simulation fails', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const snapshot = buildFixtureSnapshot({ drugModels: [buildModel({ vdLPerKg: 0 })] });
  await renderPatientApp({ url: SIMULATE_URL, snapshot });

  expect(await screen.findByText(/treat it as not checked/)).toBeOnTheScreen();
  expect(screen.queryByText('No problem found')).toBeNull();
  consoleError.mockRestore();
});

it('stays on the current screen when an email link arrives', () => {
  const path = 'https://example.firebaseapp.com/__/auth/links?link=x';

  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});
