import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Button } from './Button.js';
import { Icon, TONE_ICONS } from './Icon.js';
import { AdaptiveRow, Row } from './Layout.js';
import { Text } from './Text.js';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const TOAST_CONFIG = {
  message: ({ isVisible, props, hide }) => isVisible && <ToastMessage {...props} onHide={hide} />,
};

/** Renders the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

function ToastMessage({ message, tone, action, onHide }) {
  const styles = useStyles(createStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <Row style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <AdaptiveRow style={styles.content}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button variant="text" label={action.label} style={styles.action} onPress={runAction} />
        )}
      </AdaptiveRow>
    </Row>
  );
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      minHeight: 52,
      marginHorizontal: spacing.lg,
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.outlineStrong,
      backgroundColor: colors.surface,
      boxShadow: `0 6px 20px -6px ${colors.scrim}`,
    },
    content: { flex: 1, paddingVertical: spacing.xs },
    message: { flex: 1, paddingVertical: spacing.sm },
    action: { paddingLeft: 0, paddingVertical: 0 },
  });
