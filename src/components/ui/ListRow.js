import { StyleSheet, Switch, View } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { Icon, IconTile } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a ListGroup or GroupedList. `leading` replaces the icon tile. `trailing` moves under
 * the text when the line is too narrow, while `indicator` (a chevron by default) stays at the end.
 * `action` is a control, kept outside the row's own target.
 */
export function ListRow({
  icon,
  iconColor,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  action,
  onPress,
  indicator = onPress && !action && <Icon name="chevron-forward" size={18} />,
  children,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container style={styles.target} onPress={onPress} {...touchableProps}>
        {icon ? <IconTile name={icon} color={iconColor} /> : leading}
        <View style={styles.content}>
          <View style={[styles.text, isLargeText && styles.fullWidthText]}>
            <Text variant="label" color={titleColor}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
            {children}
          </View>
          {trailing}
        </View>
        {indicator}
      </Container>
      {action}
    </View>
  );
}

export function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outlineStrong, true: colors.brand }}
      thumbColor="white"
      activeThumbColor="white"
    />
  );
  return <ListRow {...rowProps} action={control} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    target: {
      flex: 1,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
    fullWidthText: { flexBasis: '100%' },
  });
