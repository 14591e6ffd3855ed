import { formatList, getDrugName, getOpenProposals } from '@dosewave/domain';
import { Banner } from '../../../components/ui/index.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';

/** A verdict covers accepted plans only, so this names the proposed ones that it leaves out. */
export function UncheckedProposalsBanner() {
  const catalog = useCatalog();
  const plans = usePatient((patient) => patient.plans);
  const drugNames = getOpenProposals(plans)
    .filter(({ proposalKind }) => proposalKind !== 'stop')
    .map(({ drugId }) => getDrugName(catalog, drugId));
  if (drugNames.length === 0) return null;
  return (
    <Banner
      tone="caution"
      message={`This check leaves out what the patient has not accepted yet: ${formatList(drugNames)}.`}
    />
  );
}
