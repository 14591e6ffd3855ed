import { Children, memo } from 'react';
import { Text as NativeText } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE, resolveColor } from '../../styles/theme.js';

const MUTED_VARIANTS = ['caption', 'overline'];
const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:mg|mcg|ng|mL|kg|lb|cm|ft|in|h|hours?|min|AM|PM|tablets?|capsules?|doses?)\b)/g;
/** A shorter address fits on one line of a card at 200% text. */
const LONG_EMAIL_ADDRESS = /(?=\S{21})\S+@\S+/g;
/** Excludes the last dot, which would leave ".com" alone on a line. */
const EMAIL_SEPARATOR = /@|\.(?=\S*\.\w)/g;

/** Joins a number and its unit with a no-break space, so that "500 mg" never wraps. */
const attachUnits = (text) => text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');

/** Inserts zero-width spaces, so that an address wraps before "@" or "." and not inside a word. */
function addEmailBreaks(text) {
  if (!text.includes('@')) return text;
  return text.replace(LONG_EMAIL_ADDRESS, (address) =>
    address.replace(EMAIL_SEPARATOR, '\u200B$&'),
  );
}

function formatLineBreaks(children) {
  if (typeof children === 'string') return addEmailBreaks(attachUnits(children));
  return Array.isArray(children) ? Children.map(children, formatLineBreaks) : children;
}

/** `variant` is a key of the theme's typography; `color` is a token name or a colour value. */
export const Text = memo(function Text({
  variant = 'body',
  color,
  align,
  isBold,
  style,
  children,
  ...textProps
}) {
  const theme = useTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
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
    >
      {/* Selectable text can be copied, so it gets no invisible characters. */}
      {textProps.selectable ? children : formatLineBreaks(children)}
    </NativeText>
  );
});
