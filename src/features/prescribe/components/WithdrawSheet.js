import { ConfirmSheet } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { showToast } from '../../../utils/toast.js';
import { useDescribePlan } from '../../proposals/index.js';
import { withdrawProposal } from '../prescribe.api.js';
import { PlanDetails } from './PlanDetails.js';

/** One of the professional's own open proposals, which they can take back. */
export function WithdrawSheet({ proposal, onClose }) {
  const { functions } = useServices();
  const { title } = useDescribePlan()(proposal);
  const withdrawal = useServerAction(async () => {
    await withdrawProposal(functions, proposal.id);
    showToast({ message: 'Proposal withdrawn' });
    onClose();
  });
  return (
    <ConfirmSheet
      title={`Proposed: ${title}`}
      confirmLabel="Withdraw it"
      cancelLabel="Keep waiting"
      isDestructive
      isLoading={withdrawal.isRunning}
      error={withdrawal.errorMessage}
      onConfirm={withdrawal.run}
      onCancel={onClose}
    >
      <PlanDetails plan={proposal} />
    </ConfirmSheet>
  );
}
