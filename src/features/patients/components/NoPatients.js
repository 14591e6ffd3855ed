import { EmptyState, FieldError } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';

/** The empty patient list. Only a patient can create a link, so the action shares instructions. */
export function NoPatients() {
  const { sharing } = useServices();
  const email = useSession((session) => session.email);
  const shareAction = useAsyncAction(() =>
    sharing.shareText(
      `To share your medicines with me, open Dosewave, go to You, then Sharing, and invite ${email}`,
    ),
  );
  return (
    <>
      <EmptyState
        icon="people"
        title="No patients yet"
        message={`Ask a patient to open Sharing in Dosewave and invite ${email}.`}
        action={{ icon: 'share-outline', label: 'Send instructions', onPress: shareAction.run }}
      />
      <FieldError message={shareAction.error && 'That could not be shared. Try again.'} />
    </>
  );
}
