import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { IconButton } from './IconButton.js';
import { KeyboardSafeView } from './KeyboardSafeView.js';
import { Column, Row } from './Layout.js';
import { SheetWindow } from './SheetWindow.js';
import { Text } from './Text.js';

/**
 * A modal sheet whose content scrolls. With `isFullHeight` the content is a list that scrolls
 * itself. With large text `footer` scrolls too, since it would otherwise hide the content.
 *
 * iOS drops a modal that opens beside another, and freezes when one closes together with a modal
 * inside it. So render a second sheet inside the first and close it first, or set `isIndependent`.
 * An independent sheet must not hold a virtualized list or stay open during navigation.
 */
export function BottomSheet({
  title,
  isVisible = true,
  isFullHeight,
  isIndependent,
  closesOnScrimPress = true,
  footer,
  onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFooterInline = useIsLargeText() && !isFullHeight;
  if (!isVisible) return null;

  return (
    <SheetWindow title={title} isIndependent={isIndependent} onClose={onClose}>
      <Pressable
        testID="sheet-scrim"
        accessible={false}
        tabIndex={-1}
        style={styles.scrim}
        onPress={closesOnScrimPress ? onClose : undefined}
      />
      <KeyboardSafeView style={[styles.frame, { paddingTop: insets.top }]}>
        <Animated.View
          entering={FadeInDown.duration(180)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
          </Row>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
              {isFooterInline && footer}
            </ScrollView>
          )}
          {footer && !isFooterInline && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
      </KeyboardSafeView>
    </SheetWindow>
  );
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
    frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      marginTop: spacing.xl,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
    title: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  });
