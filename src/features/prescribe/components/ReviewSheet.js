import { ConfirmSheet, MedicalNotice } from '../../../components/ui/index.js';
import { ExpiryBanner, VerdictCard } from '../../../components/verdict/index.js';
import { PlanDetails } from './PlanDetails.js';
import { UncheckedProposalsBanner } from './UncheckedProposalsBanner.js';

/** Shows what will be proposed and its verdict. `request` is the action of `usePropose`. */
export function ReviewSheet({
  plan,
  preview: { verdict, findings },
  patientName,
  request,
  ...sheetProps
}) {
  const isDanger = verdict === 'danger';
  const verdictCard = <VerdictCard verdict={verdict} findings={findings} />;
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
      {isDanger && verdictCard}
      <PlanDetails plan={plan} />
      <ExpiryBanner />
      {!isDanger && verdictCard}
      <UncheckedProposalsBanner />
      <MedicalNotice />
    </ConfirmSheet>
  );
}
