import { Button, ConfirmSheet } from '../../../components/ui/index.js';
import { useSignOut } from '../useSignOut.js';

export function SignOutButton({ variant = 'secondary' }) {
  const { requestSignOut, isSigningOut, confirmSheetProps } = useSignOut();
  return (
    <>
      <Button
        variant={variant}
        icon="log-out-outline"
        label="Sign out"
        isLoading={isSigningOut}
        onPress={requestSignOut}
      />
      <ConfirmSheet {...confirmSheetProps} />
    </>
  );
}
