import { Children } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';

/** `gap` is a spacing token or 'none'. `isFlexible` fills the free space of the parent. */
export function Column({ gap = 'md', align, isFlexible, style, ...viewProps }) {
  const { spacing } = useTheme();
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', justify, isWrapping, style, ...columnProps }) {
  const rowStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    justifyContent: justify,
  };
  return <Column align={align} style={[rowStyle, style]} {...columnProps} />;
}

/** A Row that gives each child a line of its own when the text is large. */
export function AdaptiveRow({ style, children, ...rowProps }) {
  const isLargeText = useIsLargeText();
  return isLargeText ? (
    <Column gap="sm" style={style}>
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Column>
  ) : (
    <Row style={style} {...rowProps}>
      {children}
    </Row>
  );
}

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.outline }, style]} />;
}
