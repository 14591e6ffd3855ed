import { act } from '@testing-library/react-native';

/** Connects or disconnects the fake network in a rendered app's `services`. */
export function setOnline({ network }, isOnline) {
  return act(async () => network.setOnline(isOnline));
}
