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

  const resendRequest = useAsyncAction(async () => {
    await auth.sendVerificationEmail();
    showToast({ message: 'Email sent' });
  });

  const checkRequest = useAsyncAction(async () => {
    await client.refreshSession();
    showToast(
      client.sessionStore.getState().isEmailVerified
        ? { message: 'Your email is confirmed.' }
        : { tone: 'caution', message: 'Not confirmed yet. Open the link in the email first.' },
    );
  });

  if (isEmailVerified) return null;
  const error = checkRequest.error ?? resendRequest.error;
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
          isLoading={checkRequest.isRunning}
          onPress={checkRequest.run}
        />
        <Button
          variant="text"
          label="Send again"
          isLoading={resendRequest.isRunning}
          onPress={resendRequest.run}
        />
      </ButtonRow>
    </Card>
  );
}
