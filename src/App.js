import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ClientProvider } from './contexts/ClientContext.js';

/** The whole app. An entry point supplies `services`; other props go to the router. */
export function App({ services, routeContext, ...routerProps }) {
  return (
    <GestureHandlerRootView>
      <ClientProvider services={services}>
        <ExpoRoot context={routeContext} {...routerProps} />
      </ClientProvider>
    </GestureHandlerRootView>
  );
}
