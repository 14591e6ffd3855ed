import { ScrollView } from 'react-native';
import { Text, Touchable } from '../../../components/ui/index.js';
import { useStyles } from '../../../contexts/ThemeContext.js';
import { MAX_HEADER_FONT_SCALE } from '../../../styles/theme.js';
import { createStyles } from '../MirrorScreen.style.js';

/** One line of tabs, which scrolls when large text makes it wider than the screen. */
export function SectionTabs({ names, selectedName, onSelect }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabBar}
      contentContainerStyle={styles.tabs}
    >
      {names.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onSelect(name)}
          >
            <Text
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              color={isSelected ? 'brand' : 'textMuted'}
              style={styles.tabLabel}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
