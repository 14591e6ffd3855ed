import { ConfirmSheet, DetailList, MedicalNotice } from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';
import { PlanComparison } from '../../proposals/index.js';
import { PlanDetails } from './PlanDetails.js';
import { UncheckedProposalsBanner } from './UncheckedProposalsBanner.js';

/**
 * Shows what will be proposed and its verdict. A change is compared with `currentPlan`. `request`
 * is the action of `usePropose`.
 */
export function ReviewSheet({
  plan,
  currentPlan,
  preview: { verdict, findings },
  patientName,
  request,
  ...sheetProps
}) {
  const isDanger = verdict === 'danger';
  return (
    <ConfirmSheet
      title={isDanger ? `This could harm ${patientName}` : `Propose to ${patientName}`}
      confirmLabel={isDanger ? 'I understand, send anyway' : 'Send proposal'}
      cancelLabel="Change it"
      isDestructive={isDanger}
      isLoading={request.isRunning}
      error={request.errorMessage}
      {...sheetProps}
    >
      <ExpiryBanner />
      <VerdictCard verdict={verdict} findings={findings} />
      <UncheckedProposalsBanner />
      {currentPlan ? (
        <ChangeDetails plan={plan} currentPlan={currentPlan} />
      ) : (
        <PlanDetails plan={plan} />
      )}
      <MedicalNotice />
    </ConfirmSheet>
  );
}

function ChangeDetails({ plan, currentPlan }) {
  return (
    <>
      <PlanComparison currentPlan={currentPlan} proposedPlan={plan} />
      {plan.note && <DetailList details={[{ label: 'Note', value: plan.note }]} />}
    </>
  );
}
