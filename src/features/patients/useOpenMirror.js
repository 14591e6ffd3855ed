import { useRouter } from 'expo-router';

/** Returns a function that opens the Mirror view of `patientId`, at `alertId` if one is given. */
export function useOpenMirror() {
  const router = useRouter();
  return (params) => router.push({ pathname: '/hcp/mirror', params });
}
