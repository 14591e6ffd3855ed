import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: 26 },
    /** A day or week without a planned dose. */
    emptyColumn: { backgroundColor: colors.canvas },
    swatch: { width: 10, height: 10, borderRadius: radius.pill },
    figure: { flexShrink: 0 },
    dayStrip: { height: 30, borderBottomWidth: 2, borderBottomColor: colors.outline },
    dayBar: { position: 'absolute', bottom: 0, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  });
