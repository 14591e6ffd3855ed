import {
  Button,
  ButtonRow,
  Card,
  Column,
  FieldError,
  IconTile,
  Row,
  Text,
} from '../../../components/ui/index.js';
import { useClient, useServices } from '../../../contexts/ClientContext.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useSession } from '../../../hooks/useSession.js';
import { showToast } from '../../../utils/toast.js';
import { getAuthErrorMessage } from '../authErrors.js';

/** Asks the user to open the verification email. Renders nothing once the address is verified. */
export function VerifyEmailCard() {
  const { auth } = useServices();
  const client = useClient();
  const email = useSession((session) => session.email);
  const isEmailVerified = useSession((session) => session.isEmailVerified);

  const resend = useAsyncAction(async () => {
    await auth.sendVerificationEmail();
    showToast({ message: 'Email sent.' });
  });

  const check = useAsyncAction(async () => {
    await client.refreshSession();
    showToast(
      client.sessionStore.getState().isEmailVerified
        ? { message: 'Your email is confirmed.' }
        : { tone: 'caution', message: 'Not confirmed yet. Open the link in the email first.' },
    );
  });

  if (isEmailVerified) return null;
  const error = check.error ?? resend.error;
  return (
    <Card>
      <Row align="flex-start">
        <IconTile name="mail" color="info" />
        <Column gap="none" isFlexible>
          <Text variant="label">Confirm your email</Text>
          <Text variant="caption">Open the link that we sent to {email}.</Text>
        </Column>
      </Row>
      <FieldError message={error && getAuthErrorMessage(error)} />
      <ButtonRow>
        <Button
          variant="secondary"
          label="I opened it"
          isLoading={check.isRunning}
          onPress={check.run}
        />
        <Button
          variant="text"
          label="Send again"
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
      </ButtonRow>
    </Card>
  );
}
