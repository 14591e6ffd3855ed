import { formatDate } from '@dosewave/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openLink } from '../../utils/openLink.js';
import { Icon, Text, Touchable } from '../ui/index.js';

export function formatSource({ kind, title, date }) {
  return kind === 'label' ? `${title}, ${formatDate(date, 'D MMM YYYY')}` : title;
}

/** Names catalog sources, and links to those that have an address. */
export function SourceLinks({ sources }) {
  if (sources.length === 0) return null;
  return (
    <View>
      {sources.map((source) =>
        source.url ? (
          <Touchable
            key={source.id}
            role="link"
            hitSlop={8}
            style={styles.source}
            onPress={() => openLink(source.url)}
          >
            <Text variant="caption" style={styles.linkText}>
              {formatSource(source)}
            </Text>
            <Icon name="open-outline" size={14} />
          </Touchable>
        ) : (
          <View key={source.id} style={styles.source}>
            <Text variant="caption">{formatSource(source)}</Text>
          </View>
        ),
      )}
    </View>
  );
}

/** Shows one source as it is, and several behind a line that expands. */
export function CollapsibleSourceLinks({ sources }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (sources.length <= 1) return <SourceLinks sources={sources} />;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={8}
        style={styles.source}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="caption">{sources.length} sources</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
      </Touchable>
      {isExpanded && <SourceLinks sources={sources} />}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 5 },
  linkText: { textDecorationLine: 'underline' },
});
