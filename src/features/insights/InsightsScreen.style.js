import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    chartText: { fontSize: 12 },
    outcomeBar: { borderRadius: 4 },
    column: { width: '100%', maxWidth: 26 },
    /** A day or week without a planned dose. */
    emptyBar: { backgroundColor: colors.canvas },
    swatch: { width: 10, height: 10, borderRadius: radius.pill },
    figureName: { flexGrow: 1, flexBasis: 130 },
    dayStrip: { height: 30, borderBottomWidth: 2, borderBottomColor: colors.outline },
    dayBar: { position: 'absolute', bottom: 0, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  });
