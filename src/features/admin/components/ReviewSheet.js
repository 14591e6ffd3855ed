import {
  Banner,
  BottomSheet,
  Button,
  DetailList,
  FieldError,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { showToast } from '../../../utils/toast.js';
import { reviewHcp } from '../admin.api.js';

const VERIFY_ADVICE =
  'Check the name and licence in the official register, and that this address belongs to that person. Verifying opens the records of every patient who invited them.';
const WITHDRAW_ADVICE =
  'Withdrawing ends their access to all their patients at once. Each patient would have to invite them again.';

/** A professional's credentials, with the decisions that their status allows. */
export function ReviewSheet({ hcp, onClose }) {
  const { functions } = useServices();
  const isVerified = hcp.hcpStatus === 'verified';

  async function saveDecision(hcpStatus) {
    await reviewHcp(functions, { hcpId: hcp.id, hcpStatus });
    showToast({ message: `${hcp.displayName} is ${hcpStatus}` });
    onClose();
  }
  const verification = useServerAction(() => saveDecision('verified'));
  const rejection = useServerAction(() => saveDecision('rejected'));

  const footer = (
    <>
      <FieldError message={verification.errorMessage ?? rejection.errorMessage} />
      {!isVerified && (
        <Button
          label="Verify"
          isLoading={verification.isRunning}
          isDisabled={rejection.isRunning}
          onPress={verification.run}
        />
      )}
      {hcp.hcpStatus !== 'rejected' && (
        <Button
          variant={isVerified ? 'danger' : 'dangerText'}
          label={isVerified ? 'Withdraw verification' : 'Reject'}
          isLoading={rejection.isRunning}
          isDisabled={verification.isRunning}
          onPress={rejection.run}
        />
      )}
    </>
  );

  return (
    <BottomSheet title={hcp.displayName} footer={footer} onClose={onClose}>
      <DetailList
        details={[
          { label: 'Licence number', value: hcp.licenceNumber },
          { label: 'Specialty', value: hcp.specialty },
          { label: 'Email', value: hcp.email },
        ]}
      />
      <Banner
        tone={isVerified ? 'caution' : 'info'}
        message={isVerified ? WITHDRAW_ADVICE : VERIFY_ADVICE}
      />
    </BottomSheet>
  );
}
