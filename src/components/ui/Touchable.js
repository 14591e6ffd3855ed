import { Pressable } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';

/** A pressable with the app's pressed and disabled feedback. */
export function Touchable({ role = 'button', isDisabled, style, ...pressableProps }) {
  const { pressedOpacity, disabledOpacity } = useTheme();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: pressedOpacity },
        isDisabled && { opacity: disabledOpacity },
      ]}
      {...pressableProps}
    />
  );
}
