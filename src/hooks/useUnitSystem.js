import { useSession } from './useSession.js';

/** Returns 'metric' or 'imperial': the units in which the user reads weight and height. */
export function useUnitSystem() {
  return useSession((session) => session.user?.settings.unitSystem ?? 'metric');
}
