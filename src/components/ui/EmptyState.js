import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** A drawing, a title, one line and one button. `action` is the props of that Button. */
export function EmptyState({ icon, color = 'brand', title, message, action }) {
  const styles = useStyles(createStyles);
  const stroke = useTheme().colors[color];
  return (
    <Column align="center" style={styles.container}>
      <View aria-hidden>
        <Svg width={176} height={104}>
          <Rect x={0} y={22} width={176} height={40} rx={12} fill={stroke} opacity={0.12} />
          <Path
            d="M14 94 C34 94 34 32 58 32 C84 32 98 82 132 90"
            fill="none"
            stroke={stroke}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Path
            d="M142 92 L166 94"
            stroke={stroke}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="2 9"
          />
          <Circle cx={14} cy={94} r={6} fill={stroke} />
        </Svg>
        <View style={styles.iconFrame}>
          <Icon name={icon} size={26} color={color} isFixedSize />
        </View>
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

/** `message` names the cause. */
export function ErrorState({ title, message, onRetry }) {
  return (
    <EmptyState
      icon="cloud-offline"
      color="caution"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
    iconFrame: {
      position: 'absolute',
      top: 0,
      right: 16,
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 10px ${colors.shadow}`,
    },
    text: { width: '100%', maxWidth: 320 },
    button: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  });
