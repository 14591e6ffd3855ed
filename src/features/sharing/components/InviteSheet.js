import { inviteSchema } from '@dosewave/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  BottomSheet,
  Button,
  FieldError,
  FormTextField,
  Text,
} from '../../../components/ui/index.js';
import { useInvite } from '../useInvite.js';

/** The form stays mounted while the sheet is closed, so that closing it keeps what was typed. */
export function InviteSheet({ isVisible, onClose }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: { hcpEmail: '' },
  });
  const invitation = useInvite(() => {
    reset();
    onClose();
  });
  const submitForm = handleSubmit(invitation.run);

  const footer = (
    <>
      <FieldError message={invitation.errorMessage} />
      <Button label="Send invitation" isLoading={invitation.isRunning} onPress={submitForm} />
    </>
  );
  return (
    <BottomSheet
      title="Invite a professional"
      isVisible={isVisible}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="hcpEmail"
        label="Their email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Text color="textMuted">
        Check the address carefully. The verified professional who owns it will see your profile,
        plans, doses, symptoms and alerts.
      </Text>
    </BottomSheet>
  );
}
