import { useRouter } from 'expo-router';
import {
  Banner,
  Card,
  DetailList,
  EmptyState,
  IconButton,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useSession } from '../../hooks/useSession.js';
import { SignOutButton } from '../settings/index.js';
import { CredentialsForm } from './components/CredentialsForm.js';

/** What a pending or rejected professional sees. It follows their `users` document live. */
export function HcpStatusScreen() {
  const router = useRouter();
  const user = useSession((session) => session.user);
  const isOnline = useSession((session) => session.isOnline);
  // A sign-out empties the session just before the router leaves this screen.
  if (!user) return null;

  return (
    <Screen
      title="Verification"
      overline={user.displayName}
      hasBackButton={false}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => router.push('/settings')}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          message="You are offline, so this status may be out of date."
        />
      )}
      {user.hcpStatus === 'rejected' ? <Rejected user={user} /> : <Pending user={user} />}
      <SignOutButton variant="text" />
    </Screen>
  );
}

function Pending({ user }) {
  return (
    <>
      <EmptyState
        icon="hourglass"
        title="We are checking your licence"
        message="This screen updates by itself. Once you are verified, the patients who invited you appear in your list."
      />
      <Card>
        <DetailList
          details={[
            { label: 'Licence number', value: user.licenceNumber },
            { label: 'Specialty', value: user.specialty },
            { label: 'Email', value: user.email },
          ]}
        />
      </Card>
      <Text variant="caption" align="center">
        If we cannot verify these details, you can correct them here and ask again.
      </Text>
    </>
  );
}

function Rejected({ user }) {
  return (
    <>
      <EmptyState
        icon="close-circle"
        color="caution"
        title="We could not verify your licence"
        message="You cannot see any patient. Check that your name and these details match your professional register."
      />
      <CredentialsForm licenceNumber={user.licenceNumber} specialty={user.specialty} />
    </>
  );
}
