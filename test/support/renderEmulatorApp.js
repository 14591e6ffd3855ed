import { cleanupAsync } from '@testing-library/react-native';
import { createEmulatorServices } from './createEmulatorServices.js';
import { renderApp } from './renderApp.js';

const openServices = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(openServices.splice(0).map((services) => services.dispose()));
});

/** Renders the app on a new phone against the emulators, signed in if `account` is given. */
export async function renderEmulatorApp({ account, url, ...clockOptions } = {}) {
  const services = createEmulatorServices(clockOptions);
  openServices.push(services);
  if (account) await services.auth.signIn(account);
  return renderApp({ services, url });
}
