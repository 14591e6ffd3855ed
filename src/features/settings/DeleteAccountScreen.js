import { useRouter } from 'expo-router';
import { Banner, ListGroup, ListRow, Screen } from '../../components/ui/index.js';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useSession } from '../../hooks/useSession.js';
import { ReauthenticationCard, ReauthenticationFooter } from './components/ReauthenticationCard.js';
import { deleteAccount } from './settings.api.js';
import { useReauthenticationForm } from './useReauthenticationForm.js';

const CONSEQUENCES = {
  patient:
    'Your profile, plans, doses, symptoms and alerts are erased from the server and from this phone. Reminders stop, and your professionals lose access.',
  hcp: 'Your details and your links to patients are erased, and your open proposals are withdrawn. Patients keep the plans they accepted, without your name.',
  admin:
    'Your account is erased, and you can no longer verify professionals or update medicine information.',
};

export function DeleteAccountScreen() {
  const router = useRouter();
  const client = useClient();
  const { functions } = useServices();
  const role = useSession((session) => session.user?.role);
  const form = useReauthenticationForm({ onConfirmed: () => deleteAccount({ client, functions }) });

  return (
    <Screen
      title="Delete account"
      footer={
        <ReauthenticationFooter form={form} variant="danger" label="Delete my account for good" />
      }
    >
      <Banner tone="danger" title="This cannot be undone" message={CONSEQUENCES[role]} />
      <ReauthenticationCard form={form} />
      {role === 'patient' && (
        <ListGroup>
          <ListRow
            icon="document-text"
            title="Export your records first"
            subtitle="Keep a report or a full copy"
            onPress={() => router.push('/export')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
