import { buildCareLink, buildHcp } from '../factories/care.js';
import { buildProfile } from '../factories/records.js';
import { createTestServices } from './createTestServices.js';
import { renderApp } from './renderApp.js';

/** Renders the app for a verified professional, by default linked to one patient with a profile. */
export function renderHcpApp({ url, records, ...options } = {}) {
  const services = createTestServices({
    user: buildHcp(),
    records: { careLinks: [buildCareLink()], profiles: [buildProfile()], ...records },
    ...options,
  });
  return renderApp({ services, url });
}
