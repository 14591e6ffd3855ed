import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** Asks one question. `children` appear between `message` and the buttons. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isVisible,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const buttons = (
    <>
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
