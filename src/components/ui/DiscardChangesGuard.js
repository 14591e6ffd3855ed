import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * Asks before a form with changes closes by button, gesture or Android back.
 * Closes the screen when `isSaved` becomes true, after the guard has been lifted.
 */
export function DiscardChangesGuard({ hasChanges, isSaved = false }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
