import { evaluateDose } from '@dosewave/domain';
import { VerdictCard } from '../../../components/verdict/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';

/** Shows the problems that taking `dose` would cause. With `showsOk`, also that there are none. */
export function DoseCheck({ dose, showsOk }) {
  const catalog = useCatalog();
  const patient = usePatient((state) => state);
  const { verdict, findings } = evaluateDose({ ...patient, catalog, dose, now: dose.at });
  if (verdict === 'ok' && !showsOk) return null;
  return <VerdictCard verdict={verdict} findings={findings} />;
}
