import { evaluateDose } from '@dosewave/domain';
import { VerdictCard } from '../../../components/verdict/index.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';

/** Shows the problems that taking `dose` would cause. */
export function DoseCheck({ dose }) {
  const records = usePatientRecords();
  const { verdict, findings } = evaluateDose({ ...records, dose, now: dose.at });
  if (verdict === 'ok') return null;
  return <VerdictCard verdict={verdict} findings={findings} />;
}
