import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = { surface: 'text', primary: 'onBrand', plain: 'textMuted' };
const MAX_BADGE_COUNT = 99;

/** `label` is for screen readers. `variant` is surface, primary or plain. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  badgeCount,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...touchableProps}>
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

/** A count over the top right corner of its parent; renders nothing for zero. */
export function CountBadge({ count }) {
  const styles = useStyles(createStyles);
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Text variant="overline" color="dangerSurface" allowFontScaling={false} numberOfLines={1}>
        {Math.min(count, MAX_BADGE_COUNT)}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radius, spacing, touchTarget }) =>
  StyleSheet.create({
    button: {
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
    },
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    primary: { backgroundColor: colors.brand },
    badge: {
      position: 'absolute',
      top: -5,
      right: -5,
      minWidth: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.danger,
    },
  });
