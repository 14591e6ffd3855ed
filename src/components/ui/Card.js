import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { applyOpacity, getToneColors } from '../../styles/theme.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** A rounded surface. `tone` tints it; `action` is an icon button beside `title`. */
export function Card({ title, action, tone, style, children, ...columnProps }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Column style={[styles.card, tone && getToneStyle(theme, tone), style]} {...columnProps}>
      {title && (
        <Row justify="space-between">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {action && <Row style={styles.action}>{action}</Row>}
        </Row>
      )}
      {children}
    </Column>
  );
}

function getToneStyle(theme, tone) {
  const { foreground, background } = getToneColors(theme, tone);
  return { backgroundColor: background, borderColor: applyOpacity(foreground, 0.2) };
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: `0 1px 2px ${colors.shadow}`,
    },
    action: { margin: -10 },
  });
