import {
  Banner,
  BottomSheet,
  Button,
  DetailList,
  FieldError,
  Text,
} from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useServerAction } from '../../../hooks/useServerAction.js';
import { showToast } from '../../../utils/toast.js';
import { revokeCareLink } from '../sharing.api.js';
import { useInvite } from '../useInvite.js';
import { useLinkStatus } from '../useLinkStatus.js';

/** The details of an active link or an invitation, with the actions that end or renew it. */
export function LinkSheet({ link, onClose }) {
  const { functions } = useServices();
  const isActive = link.status === 'active';
  const revocation = useServerAction(async () => {
    await revokeCareLink(functions, link.hcpEmail);
    showToast({
      message: isActive ? `${link.hcpName} no longer has access` : 'Invitation cancelled',
    });
    onClose();
  });
  const Sheet = isActive ? AccessSheet : InvitationSheet;
  return <Sheet link={link} revocation={revocation} onClose={onClose} />;
}

function AccessSheet({ link, revocation, onClose }) {
  const footer = (
    <>
      <FieldError message={revocation.errorMessage} />
      <Button
        variant="danger"
        label="Revoke access"
        isLoading={revocation.isRunning}
        onPress={revocation.run}
      />
      <Button variant="text" label="Keep sharing" onPress={onClose} />
    </>
  );
  return (
    <BottomSheet title={link.hcpName} footer={footer} onClose={onClose}>
      <DetailList
        details={[
          { label: 'Specialty', value: link.hcpSpecialty },
          { label: 'Email', value: link.hcpEmail },
        ]}
      />
      <Text color="textMuted">
        Revoking ends their access at once and withdraws their open proposals. Plans that you
        accepted stay in your agenda.
      </Text>
    </BottomSheet>
  );
}

function InvitationSheet({ link, revocation, onClose }) {
  const { label } = useLinkStatus(link);
  const invitation = useInvite(onClose);
  const footer = (
    <>
      <FieldError message={invitation.errorMessage ?? revocation.errorMessage} />
      <Button
        label="Send again"
        isLoading={invitation.isRunning}
        isDisabled={revocation.isRunning}
        onPress={() => invitation.run(link)}
      />
      <Button
        variant="dangerText"
        label="Cancel invitation"
        isLoading={revocation.isRunning}
        isDisabled={invitation.isRunning}
        onPress={revocation.run}
      />
    </>
  );
  return (
    <BottomSheet title="Invitation" footer={footer} onClose={onClose}>
      <DetailList
        details={[
          { label: 'Email', value: link.hcpEmail },
          { label: 'Status', value: label },
        ]}
      />
      {link.mailStatus === 'failed' && (
        <Banner tone="caution" message="The email could not be sent, so they have not been told." />
      )}
      <Text color="textMuted">
        They see nothing until they have a professional account with this address and we have
        checked their licence.
      </Text>
    </BottomSheet>
  );
}
