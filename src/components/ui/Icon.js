import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { applyOpacity, resolveColor } from '../../styles/theme.js';

export const TONE_ICONS = {
  brand: 'checkmark-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

/** A decorative icon: screen readers get the text beside it. */
export function Icon({ name, size = 20, color = 'textMuted' }) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={resolveColor(theme, color)} aria-hidden />;
}

/** An icon on a rounded square tinted with its colour. */
export function IconTile({ name, color = 'brand', size = 40 }) {
  const theme = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(resolveColor(theme, color), 0.14),
  };
  return (
    <View style={tileStyle}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
