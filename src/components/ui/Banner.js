import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { getToneColors } from '../../styles/theme.js';
import { Icon, TONE_ICONS } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * An inline message. `action` is `{ label, onPress }`. A danger banner is announced.
 * `isProminent` sets the message at body size, for a banner that is the main content.
 */
export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  isProminent,
}) {
  const styles = useStyles(createStyles);
  const { foreground, background } = getToneColors(useTheme(), tone);
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} />
      <Column gap="none" isFlexible>
        <Column
          gap="xs"
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title && (
            <Text color={foreground} isBold>
              {title}
            </Text>
          )}
          {message && <Text style={!isProminent && styles.message}>{message}</Text>}
        </Column>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text color={foreground} isBold style={styles.message}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={foreground} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({ spacing, radius, touchTarget }) =>
  StyleSheet.create({
    banner: { padding: spacing.md, borderRadius: radius.button },
    message: { fontSize: 14, lineHeight: 20 },
    action: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      marginBottom: -spacing.sm,
    },
  });
