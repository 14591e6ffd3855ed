import { evaluateDose } from '@dosewave/domain';
import { VerdictCard } from '../../../components/verdict/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';

/** Shows the verdict on `dose`, unless it is ok. */
export function DoseCheck({ dose }) {
  const records = usePatientRecords();
  const { verdict, findings } = evaluateDose({ ...records, dose, now: dose.at });
  if (verdict === 'ok') return null;
  return <VerdictCard verdict={verdict} findings={findings} />;
}
