import { useServices } from '../../contexts/ClientContext.js';
import { useServerAction } from '../../hooks/useServerAction.js';
import { showToast } from '../../utils/toast.js';
import { inviteHcp } from './sharing.api.js';

function getInviteToast({ status, mailStatus }) {
  if (status === 'active') return { message: 'Your professional can now follow you' };
  if (mailStatus === 'sent') return { message: 'Invitation sent' };
  return { tone: 'caution', message: 'The invitation is saved, but its email was not sent.' };
}

/** Returns a server action whose `run({ hcpEmail })` invites, reports the result and calls `onDone`. */
export function useInvite(onDone) {
  const { functions } = useServices();
  return useServerAction(async ({ hcpEmail }) => {
    showToast(getInviteToast(await inviteHcp(functions, hcpEmail)));
    onDone();
  });
}
