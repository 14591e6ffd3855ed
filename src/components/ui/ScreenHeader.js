import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { MAX_HEADER_FONT_SCALE } from '../../styles/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

/** `overline` is a short line above `title`; `actions` are the controls on the right. */
export function ScreenHeader({ title, overline, actions, hasBackButton }) {
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  return (
    <Row style={styles.header}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      <View style={styles.text}>
        {Boolean(overline) && (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          style={hasBackButton && styles.nestedTitle}
        >
          {title}
        </Text>
      </View>
      {actions && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    text: { flex: 1 },
    nestedTitle: { fontSize: 24, lineHeight: 30 },
  });
