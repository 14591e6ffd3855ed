import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

/** Pads its content clear of the keyboard. It must start at the top of the window. */
export function KeyboardSafeView(viewProps) {
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // On edge-to-edge Android, a closed keyboard would leave the system bars' height as padding.
  const isEnabled = Platform.OS === 'ios' || isKeyboardVisible;
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...viewProps} />;
}
