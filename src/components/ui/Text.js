import { Text as NativeText } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { resolveColor } from '../../styles/theme.js';

const MUTED_VARIANTS = ['caption', 'overline'];

/** `variant` is a key of the theme's typography; `color` is a token name or a colour value. */
export function Text({ variant = 'body', color, align, isBold, style, ...textProps }) {
  const theme = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';
  return (
    <NativeText
      // A 28 pt title is already large; at 200% one word would be wider than the screen.
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : 2}
      style={[
        theme.typography[variant],
        {
          color: resolveColor(theme, color ?? defaultColor),
          textAlign: align,
          flexShrink: 1,
          fontVariant: ['tabular-nums'],
        },
        isBold && { fontWeight: '700' },
        style,
      ]}
      {...textProps}
    />
  );
}
