import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { getToneColors } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export const SEVERITY_LABELS = { info: 'Note', caution: 'Caution', danger: 'Danger' };

export function Badge({ label, icon, tone = 'neutral' }) {
  const styles = useStyles(createStyles);
  const { foreground, background } = getToneColors(useTheme(), tone);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks a record that the server has not acknowledged yet. */
export function PendingMark() {
  return (
    <Row gap="xs">
      <Icon name="cloud-upload-outline" size={14} />
      <Text variant="caption">Pending</Text>
    </Row>
  );
}

const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    badge: {
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
    },
    label: { fontWeight: '500' },
  });
