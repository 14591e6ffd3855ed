import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sets the fake clock to `at` and brings the app to the foreground, so that screens read it. */
export async function resumeAppAt({ clock }, at) {
  clock.setNow(at);
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}
