import { Redirect } from 'expo-router';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useAccessStage } from './useAccessStage.js';

const START_PATHS = {
  welcome: '/welcome',
  role: '/role',
  patient: '/home',
  hcp: '/hcp/patients',
  unverifiedHcp: '/hcp-status',
  admin: '/admin/professionals',
};

/** Opens the first screen of the user's role. */
export function StartRedirect() {
  const stage = useAccessStage();
  const needsProfileSetup = usePreferences((preferences) => preferences.needsProfileSetup);
  const path = stage === 'patient' && needsProfileSetup ? '/profile' : START_PATHS[stage];
  return path ? <Redirect href={path} /> : null;
}
