import {
  Banner,
  Button,
  ButtonRow,
  Card,
  FormTextField,
  Text,
} from '../../../components/ui/index.js';
import { useSession } from '../../../hooks/useSession.js';

/** The credential fields of a `form` from `useReauthenticationForm`. */
export function ReauthenticationCard({ form }) {
  return (
    <Card title="Confirm that it is you">
      {form.usesLink ? <LinkFields form={form} /> : <PasswordFields form={form} />}
    </Card>
  );
}

/** The form's submit button, under the reason why it failed or cannot succeed. */
export function ReauthenticationFooter({ form, ...buttonProps }) {
  const isOnline = useSession((session) => session.isOnline);
  return (
    <>
      {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
      {!form.errorMessage && !isOnline && (
        <Banner icon="cloud-offline" message="You are offline. This needs a connection." />
      )}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

function PasswordFields({ form }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label="Current password"
        isPassword
        autoComplete="current-password"
      />
      <Button
        variant="text"
        label="Email me a link instead"
        isLoading={form.isSendingLink}
        onPress={form.sendLink}
      />
    </>
  );
}

function LinkFields({ form }) {
  return (
    <>
      <Text>We sent a link to {form.email}. Open it on this phone, or paste it here.</Text>
      <FormTextField
        control={form.control}
        name="url"
        label="Link from the email"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ButtonRow>
        <Button
          variant="text"
          label="Send again"
          isLoading={form.isSendingLink}
          onPress={form.sendLink}
        />
        <Button variant="text" label="Use password" onPress={form.switchToPassword} />
      </ButtonRow>
    </>
  );
}
