import { cleanupAsync } from '@testing-library/react-native';
import { buildFixtureSnapshot } from '../factories/catalog.js';
import { createEmulatorServices } from './createEmulatorServices.js';
import { publishCatalog } from './emulatorCatalog.js';
import { renderApp } from './renderApp.js';

const openServices = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(openServices.splice(0).map((services) => services.dispose()));
});

/** Publishes the fixture drugs with a content date of `updatedAt`. */
export function publishFixtureCatalog({ updatedAt = Date.now() } = {}) {
  const lastContentUpdate = new Date(updatedAt).toISOString().slice(0, 10);
  return publishCatalog(buildFixtureSnapshot({ deviceInfo: { lastContentUpdate, version: '1' } }));
}

/** Renders the app on a new phone against the emulators, signed in if `account` is given. */
export async function renderEmulatorApp({ account, url, ...clockOptions } = {}) {
  const services = createEmulatorServices(clockOptions);
  openServices.push(services);
  if (account) await services.auth.signIn(account);
  return renderApp({ services, url });
}
