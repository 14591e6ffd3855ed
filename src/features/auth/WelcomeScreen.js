import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, Button, ListGroup, ListRow, Screen, Text } from '../../components/ui/index.js';
import { ExpiryBanner } from '../../components/verdict/index.js';
import { useClient, useServices } from '../../contexts/ClientContext.js';
import { useExpiryStatus } from '../../hooks/useExpiryStatus.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useSession } from '../../hooks/useSession.js';
import { formatLongDate } from '../../utils/dateFormats.js';
import { SignInForm } from './components/SignInForm.js';
import { WelcomeHero } from './components/WelcomeHero.js';

const NOTICE =
  'Dosewave gives estimates and is not a substitute for professional advice. Ask a doctor or pharmacist before any medical decision.';

/** In a shorter window the drawing would push the accept button out of view. */
const MIN_DRAWING_WINDOW_HEIGHT = 720;

const SIGN_OUT_MESSAGES = {
  expired:
    'You were signed out, and any reminders are off until you sign in again. Your unsynced changes are kept.',
  accountDeleted: 'Your account and its data have been deleted.',
  storageFailed:
    'Dosewave could not open its storage on this phone. Free some space and sign in again.',
};

export function WelcomeScreen() {
  const signOutMessage = useSession((session) => SIGN_OUT_MESSAGES[session.signOutReason]);
  const isNoticeAccepted = usePreferences((preferences) => preferences.noticeAcceptedAt !== null);
  const [isFirstRun] = useState(!isNoticeAccepted);

  if (!isNoticeAccepted) return <NoticeStep />;
  return (
    <Screen>
      <WelcomeHero />
      {signOutMessage && <Banner message={signOutMessage} />}
      <SignInForm initialMode={isFirstRun ? 'signUp' : 'signIn'} />
      <Text variant="caption" align="center">
        {NOTICE}
      </Text>
      <ExpiryStatus />
    </Screen>
  );
}

function NoticeStep() {
  const client = useClient();
  const { clock } = useServices();
  const { height } = useWindowDimensions();
  const acceptNotice = () => client.setPreferences({ noticeAcceptedAt: clock.getNow() });

  return (
    <Screen>
      <WelcomeHero isTall hasDrawing={height >= MIN_DRAWING_WINDOW_HEIGHT} />
      <ListGroup>
        <ListRow
          icon="pulse"
          title="Know when it works"
          subtitle="When a dose starts and wears off"
        />
        <ListRow
          icon="shield-checkmark"
          title="Check before you take"
          subtitle="Dose limits and interactions"
        />
        <ListRow icon="alarm" title="Stay on schedule" subtitle="Reminders that work offline" />
      </ListGroup>
      <Banner title="Before you start" message={NOTICE} />
      <Button label="I understand and accept" onPress={acceptNotice} />
      <ExpiryStatus />
    </Screen>
  );
}

function ExpiryStatus() {
  const expiry = useExpiryStatus();
  if (expiry && expiry.status !== 'valid') return <ExpiryBanner />;
  return (
    <Text variant="caption" align="center">
      {expiry
        ? `Medicine information valid until ${formatLongDate(expiry.expiryDate)}`
        : 'The expiry date shows once Dosewave is online.'}
    </Text>
  );
}
