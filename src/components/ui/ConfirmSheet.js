import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { FieldError } from './Field.js';
import { Text } from './Text.js';

/** Asks one question. `children` follow `message`, and `error` appears beside the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isVisible,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const buttons = (
    <>
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet title={title} isVisible={isVisible} footer={buttons} onClose={onCancel}>
      {message && <Text>{message}</Text>}
      {children}
    </BottomSheet>
  );
}
