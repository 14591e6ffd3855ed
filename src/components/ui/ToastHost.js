import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles, useTheme } from '../../contexts/ThemeContext.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { Button } from './Button.js';
import { Icon, TONE_ICONS } from './Icon.js';
import { AdaptiveRow, Row } from './Layout.js';
import { Text } from './Text.js';
import { useToastOffset } from './ToastClearance.js';

const TOAST_CONFIG = {
  message: ({ isVisible, props, hide }) => isVisible && <ToastMessage {...props} onHide={hide} />,
};

/** Renders the messages of `showToast`. */
export function ToastHost() {
  // Toast reads its offsets only in show(), so ToastMessage follows the screen with a margin.
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} keyboardOffset={0} />;
}

function ToastMessage({ message, tone, action, onHide }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(useToastOffset(), insets.bottom) + spacing.md;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row testID="toast" style={[styles.toast, { marginBottom }]}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <AdaptiveRow style={styles.content}>
        <Text style={styles.message}>{message}</Text>
        {action && <ToastAction action={action} onHide={onHide} />}
      </AdaptiveRow>
    </Row>
  );
}

function ToastAction({ action, onHide }) {
  const styles = useStyles(createStyles);
  const isGuarded = useDoubleTapGuard(action);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View aria-hidden={isGuarded}>
      <Button
        variant="text"
        label={action.label}
        isDisabled={isGuarded}
        style={styles.action}
        onPress={runAction}
      />
    </View>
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
