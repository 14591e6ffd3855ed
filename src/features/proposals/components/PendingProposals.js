import { getOpenProposals } from '@dosewave/domain';
import { useRouter } from 'expo-router';
import { ListGroup } from '../../../components/ui/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { PlanSummaryRow } from './PlanSummaryRow.js';

/** Home's card with the proposals that wait for the patient's answer. */
export function PendingProposals() {
  const router = useRouter();
  const catalog = useCatalog();
  const { isReadOnly } = usePatientSource();
  const plans = usePatient((patient) => patient.plans);
  // A proposal can arrive before the catalog version that has its drug.
  const proposals = getOpenProposals(plans).filter(({ drugId }) => catalog.getDrug(drugId));
  if (isReadOnly || proposals.length === 0) return null;

  return (
    <ListGroup title="Waiting for your answer">
      {proposals.map((proposal) => (
        <PlanSummaryRow
          key={proposal.id}
          plan={proposal}
          detail={`Proposed by ${proposal.prescriberName}`}
          onPress={() => router.push({ pathname: '/proposal', params: { planId: proposal.id } })}
        />
      ))}
    </ListGroup>
  );
}
