import { act, render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { App } from '../../src/App.js';
import { buildProfile } from '../factories/records.js';
import { createTestServices } from './createTestServices.js';

/** A text input in place of the phone's pickers; `pickDateTime` drives it. */
const dateTimePicker = {
  InlinePicker: ({ value, onChange }) => (
    <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />
  ),
};

/** Renders the real routes at `url`. Returns Testing Library's queries, and `services`. */
export async function renderApp({ services, url = '/' }) {
  // Real timers and listeners update the app outside act(); tests wait for what they expect.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const queries = render(
    <App
      services={{ dateTimePicker, ...services }}
      routeContext={getMockContext('app')}
      location={url}
    />,
  );
  // In-memory services settle within one turn of the event loop.
  await act(async () => {});
  return { ...queries, services };
}

/** Renders the app for a signed-in patient with a profile. Options go to `createTestServices`. */
export function renderPatientApp({ url, records, ...options } = {}) {
  const services = createTestServices({
    records: { profiles: [buildProfile()], ...records },
    ...options,
  });
  return renderApp({ services, url });
}
