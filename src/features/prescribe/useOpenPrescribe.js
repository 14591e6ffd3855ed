import { useRouter } from 'expo-router';
import { usePatient } from '../../hooks/usePatient.js';

/** Returns a function that opens the form for the mirrored patient; `{ seriesId }` changes a plan. */
export function useOpenPrescribe() {
  const router = useRouter();
  const patientId = usePatient((patient) => patient.userId);
  return (params) => router.push({ pathname: '/hcp/prescribe', params: { patientId, ...params } });
}
