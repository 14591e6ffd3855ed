import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 8000;

/**
 * Shows `message` over the current screen.
 * `tone` is 'brand' for a confirmation or a severity; `action` is `{ label, onPress }`.
 */
export function showToast({ message, tone = 'brand', action }) {
  Toast.show({
    type: 'message',
    visibilityTime: action || tone !== 'brand' ? EXTENDED_DURATION_MS : MESSAGE_DURATION_MS,
    props: { message, tone, action },
  });
}
