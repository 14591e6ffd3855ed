import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StackNavigator } from '../../components/navigation/StackNavigator.js';
import { ToastHost } from '../../components/ui/index.js';
import { PatientLinksProvider } from '../patients/index.js';
import { AppTheme } from './components/AppTheme.js';
import { DownloadScreen } from './DownloadScreen.js';
import { SessionEffects } from './components/SessionEffects.js';
import { useAccessStage } from './useAccessStage.js';

SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const stage = useAccessStage();
  const isStarting = stage === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  return (
    <AppTheme>
      {stage === 'downloading' ? <DownloadScreen /> : <GuardedRoutes stage={stage} />}
      <ToastHost />
    </AppTheme>
  );
}

function GuardedRoutes({ stage }) {
  const hasAccount = stage !== 'welcome' && stage !== 'role';
  return (
    <PatientLinksProvider>
      <StackNavigator>
        <Stack.Screen name="index" />
        <Stack.Protected guard={stage === 'welcome'}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'role'}>
          <Stack.Screen name="role" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'patient'}>
          <Stack.Screen name="(patient)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'hcp'}>
          <Stack.Screen name="hcp" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'unverifiedHcp'}>
          <Stack.Screen name="hcp-status" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
        <Stack.Protected guard={hasAccount}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </StackNavigator>
      <SessionEffects stage={stage} />
    </PatientLinksProvider>
  );
}
