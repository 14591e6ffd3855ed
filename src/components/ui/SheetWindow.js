import { useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/** The native layer that holds a BottomSheet above the screen. */
export function SheetWindow({ title, isIndependent, onClose, children }) {
  if (isIndependent && Platform.OS === 'ios') return <Overlay>{children}</Overlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}

/** A view of the iOS window, which needs no view controller to present it. */
function Overlay({ children }) {
  // Unlike a modal, it leaves the focused field's keyboard open over it.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FullWindowOverlay>
      {/* The overlay ignores the order of its native children, so it gets one. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
