import { useState } from 'react';
import { Button, ButtonRow, ConfirmSheet, FieldError } from '../../../components/ui/index.js';
import { VerdictCard, VerdictLine } from '../../../components/verdict/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { playSuccessHaptic } from '../../../utils/haptics.js';
import { respondToProposal } from '../proposals.api.js';

/** Accept and Decline. Declining asks first, and so does accepting a `preview` with a danger verdict. */
export function ProposalActions({ proposal, preview, canAccept }) {
  const { id: proposalId, prescriberName } = proposal;
  const { functions } = useServices();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const acceptance = useServerAction(async () => {
    await respondToProposal(functions, { proposalId, isAccepted: true });
    playSuccessHaptic();
  });
  const refusal = useServerAction(() =>
    respondToProposal(functions, { proposalId, isAccepted: false }),
  );
  const isDanger = preview?.verdict === 'danger';

  return (
    <>
      {preview && <VerdictLine simulation={preview} />}
      {!isDanger && <FieldError message={acceptance.errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Decline"
          isDisabled={acceptance.isRunning}
          onPress={() => setSheetName('decline')}
        />
        {canAccept && (
          <Button
            variant={isDanger ? 'secondary' : 'primary'}
            label="Accept"
            isLoading={acceptance.isRunning}
            onPress={isDanger ? () => setSheetName('danger') : acceptance.run}
          />
        )}
      </ButtonRow>
      <ConfirmSheet
        isVisible={sheetName === 'decline'}
        title="Decline this proposal?"
        message={`Your plans stay as they are. ${prescriberName} will see that you declined.`}
        confirmLabel="Decline it"
        cancelLabel="Go back"
        isLoading={refusal.isRunning}
        error={refusal.errorMessage}
        onConfirm={refusal.run}
        onCancel={closeSheet}
      />
      {isDanger && (
        <ConfirmSheet
          isVisible={sheetName === 'danger'}
          title="This plan could be harmful"
          message={`Check this with ${prescriberName} or your pharmacist before you accept.`}
          confirmLabel="I understand, accept anyway"
          cancelLabel="Not now"
          isDestructive
          isLoading={acceptance.isRunning}
          error={acceptance.errorMessage}
          onConfirm={acceptance.run}
          onCancel={closeSheet}
        >
          <VerdictCard verdict={preview.verdict} findings={preview.findings} />
        </ConfirmSheet>
      )}
    </>
  );
}
