import { SectionList, StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Divider } from './Layout.js';
import { SectionTitle } from './ListGroup.js';

/**
 * A virtualized list that looks like a series of ListGroups.
 * `sections` is `[{ key, title, data }]`; other props go to SectionList.
 */
export function GroupedList({ renderRow, header, footer, empty, ...listProps }) {
  const styles = useStyles(createStyles);

  function renderItem({ item, index, section }) {
    const isLast = index === section.data.length - 1;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
        {renderRow(item)}
        {!isLast && <Divider style={styles.divider} />}
      </View>
    );
  }

  function renderSectionHeader({ section }) {
    if (!section.title) return null;
    return (
      <View style={styles.sectionHeader}>
        <SectionTitle>{section.title}</SectionTitle>
      </View>
    );
  }

  return (
    <SectionList
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={header ? <View style={styles.accessory}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.accessory}>{footer}</View> : null}
      ListEmptyComponent={empty}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
    accessory: { gap: spacing.md, paddingBottom: spacing.md },
    sectionHeader: { paddingBottom: spacing.sm },
    row: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      marginBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    divider: { marginHorizontal: spacing.lg },
  });
