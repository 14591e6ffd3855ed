import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ListGroup, ListRow, Screen } from '../../components/ui/index.js';
import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { useSession } from '../../hooks/useSession.js';
import { formatShortDate } from '../../utils/dateFormats.js';
import { DisplaySettings } from './components/DisplaySettings.js';
import { NameSheet } from './components/NameSheet.js';
import { ReminderSettings } from './components/ReminderSettings.js';
import { SignOutButton } from './components/SignOutButton.js';
import { getSyncSummary } from './syncStatus.js';

export function SettingsScreen() {
  const user = useSession((session) => session.user);
  const email = useSession((session) => session.email);
  // A sign-out empties the session just before the router leaves this screen.
  if (!user) return null;

  return (
    <Screen title="Settings" overline={email}>
      {user.role === 'patient' && <ReminderSettings settings={user.settings} />}
      <DisplaySettings user={user} />
      <AboutGroup />
      <AccountGroup user={user} />
      <SignOutButton />
    </Screen>
  );
}

function AboutGroup() {
  const router = useRouter();
  const sync = getSyncSummary(useSession((session) => session));
  const { status, expiryDate } = useExpiryStatus();
  const expiryText = `${status === 'expired' ? 'expired' : 'expires'} ${formatShortDate(expiryDate)}`;

  return (
    <ListGroup title="Dosewave">
      <ListRow
        icon={sync.icon}
        iconColor={sync.color}
        title="Sync"
        subtitle={sync.title}
        onPress={() => router.push('/sync-status')}
      />
      <ListRow
        icon="shield-checkmark"
        title="Privacy"
        subtitle="Who sees your data"
        onPress={() => router.push('/privacy')}
      />
      <ListRow
        icon="information-circle"
        iconColor={status === 'expired' ? 'danger' : 'brand'}
        title="Device information"
        subtitle={`Version ${Constants.expoConfig.version} · ${expiryText}`}
        onPress={() => router.push('/device')}
      />
    </ListGroup>
  );
}

function AccountGroup({ user }) {
  const router = useRouter();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup title="Account">
        <ListRow
          icon="person"
          title="Name"
          subtitle={user.displayName}
          onPress={() => setIsEditingName(true)}
        />
        {user.role === 'hcp' && (
          <ListRow
            icon="ribbon"
            title="Licence"
            subtitle={`${user.licenceNumber} · ${user.specialty}`}
          />
        )}
        <ListRow icon="key" title="Change password" onPress={() => router.push('/password')} />
        <ListRow
          icon="trash"
          iconColor="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => router.push('/delete-account')}
        />
      </ListGroup>
      {isEditingName && (
        <NameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
