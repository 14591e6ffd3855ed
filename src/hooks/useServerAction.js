import { INPUT_LIMITS } from '@dosewave/domain';
import { useAsyncAction } from './useAsyncAction.js';
import { useSession } from './useSession.js';

const { maxActivePlans, maxCareLinks, maxInvitesPerDay } = INPUT_LIMITS;

/** The user's message for each `details.reason` with which a function refuses a call. */
const REFUSAL_MESSAGES = {
  alreadyLinked: 'This professional already has access.',
  alreadyProposed: 'A proposal for this plan is already waiting for the patient’s answer.',
  hcpNotFound: 'This account no longer exists.',
  notLinked: 'You no longer have access to this patient.',
  ownEmail: 'That is your own address. Enter your professional’s.',
  planEnded: 'The plan that this is about has already ended.',
  proposalClosed: 'This proposal has already been answered or withdrawn.',
  tooManyInvites: `You can send ${maxInvitesPerDay} invitations a day. Try again tomorrow.`,
  tooManyLinks: `You can share with up to ${maxCareLinks} professionals. Remove one first.`,
  tooManyPlans: `The limit of ${maxActivePlans} plans is reached. One has to end first.`,
};

function getErrorMessage(error, isOnline) {
  if (!isOnline) return 'This needs a connection. Go online and try again.';
  return (
    REFUSAL_MESSAGES[error.details?.reason] ??
    'Dosewave did not answer. Check your connection and try again.'
  );
}

/** As `useAsyncAction`, for an action that calls a function. Adds the user's `errorMessage`. */
export function useServerAction(action) {
  const isOnline = useSession((session) => session.isOnline);
  const request = useAsyncAction(action);
  return { ...request, errorMessage: request.error && getErrorMessage(request.error, isOnline) };
}
