import { Card, FormTextField, Screen } from '../../components/ui/index.js';
import { useServices } from '../../contexts/ClientContext.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { showToast } from '../../utils/toast.js';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '../auth/index.js';
import { ReauthenticationCard, ReauthenticationFooter } from './components/ReauthenticationCard.js';
import { useReauthenticationForm } from './useReauthenticationForm.js';

export function PasswordScreen() {
  const { auth } = useServices();
  const goBack = useGoBack();
  const form = useReauthenticationForm({
    textSchemas: { newPassword: newPasswordSchema },
    async onConfirmed({ newPassword }) {
      await auth.changePassword(newPassword);
      showToast({ message: 'Password changed' });
      goBack();
    },
  });

  return (
    <Screen
      title="Password"
      footer={<ReauthenticationFooter form={form} label="Save new password" />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other phones will ask you to sign in again.`}
          isPassword
          autoComplete="new-password"
        />
      </Card>
      <ReauthenticationCard form={form} />
    </Screen>
  );
}
