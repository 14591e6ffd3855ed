import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

export const network = {
  /**
   * Calls `listener(isOnline)` at once, on each connectivity change, and on each return to the
   * foreground, since a suspended app receives no events. The value is only a hint: a connected
   * network may not reach the server.
   *
   * @returns {() => void} A function that unsubscribes.
   */
  watchConnectivity(listener) {
    const reportState = (state) => listener(state.isConnected !== false);
    const reportCurrentState = () => getNetworkStateAsync().then(reportState);

    const subscriptions = [
      addNetworkStateListener(reportState),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') reportCurrentState();
      }),
    ];
    reportCurrentState();

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
