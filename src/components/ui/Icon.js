import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { applyOpacity, resolveColor } from '../../styles/theme.js';

export const TONE_ICONS = {
  brand: 'checkmark-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

const MAX_ICON_SCALE = 1.5;

/** A decorative icon that grows with the text beside it, unless `isFixedSize`. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textMuted', isFixedSize }) {
  const theme = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={resolveColor(theme, color)}
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_ICON_SCALE}
      aria-hidden
    />
  );
});

/** An icon on a rounded square tinted with its colour. Large text needs its width, and hides it. */
export function IconTile({ name, color = 'brand', size = 40 }) {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;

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
      <Icon name={name} size={size / 2} color={color} isFixedSize />
    </View>
  );
}
