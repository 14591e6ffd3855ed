import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { FieldError } from './Field.js';
import { Text } from './Text.js';

/**
 * Asks one question. `children` follow `message`, and `error` appears beside the buttons.
 * `isCancelPrimary` fills the cancel button instead, for a confirmation that could cause harm.
 */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isVisible,
  isDestructive,
  isCancelPrimary,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const filledVariant = isDestructive ? 'danger' : 'primary';
  const buttons = (
    <>
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isCancelPrimary ? 'dangerText' : filledVariant}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant={isCancelPrimary ? 'primary' : 'text'}
        onPress={onCancel}
      />
    </>
  );
  return (
    <BottomSheet title={title} isVisible={isVisible} footer={buttons} onClose={onCancel}>
      {message && <Text>{message}</Text>}
      {children}
    </BottomSheet>
  );
}
