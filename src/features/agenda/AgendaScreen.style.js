import { StyleSheet } from 'react-native';

export const SWIPE_ACTION_WIDTH = 92;

export const createStyles = ({ colors, spacing, radius, touchTarget }) =>
  StyleSheet.create({
    weekCard: { paddingHorizontal: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
    weekTitle: { flex: 1, paddingLeft: spacing.sm, fontWeight: '600' },
    day: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    today: { backgroundColor: colors.brandSurface },
    selectedDay: { backgroundColor: colors.brand },
    dayMarker: { height: 14 },

    dayPartCard: { padding: 0, overflow: 'hidden' },
    dueDayPartCard: { borderColor: colors.brand },
    divider: { marginHorizontal: spacing.lg },
    slotButtons: { padding: spacing.lg, paddingTop: spacing.xs },
    slotButton: { paddingHorizontal: spacing.sm },
    swipeableRow: { backgroundColor: colors.surface },
    swipeAction: { width: SWIPE_ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },

    gridRow: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
    gridTitle: { paddingHorizontal: spacing.sm },
    gridCell: {
      flex: 1,
      minHeight: touchTarget,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'center',
      marginHorizontal: 2,
      borderRadius: radius.field,
      backgroundColor: colors.canvas,
    },
    todayGridCell: { backgroundColor: colors.brandSurface },
  });
