import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Card } from './Card.js';
import { Column, Row } from './Layout.js';
import { ListGroup } from './ListGroup.js';

/** A placeholder with the size of the content that is loading. */
export function Skeleton({ width = '100%', height }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.block, { width, height }]} />;
}

/** The loading state of a card with a chart. */
export function SkeletonChart() {
  return (
    <Card>
      <Skeleton width="40%" height={18} />
      <Skeleton height={170} />
    </Card>
  );
}

/** The loading state of a list. `label` tells screen readers what is loading. */
export function SkeletonList({ label = 'Loading', rowCount = 3 }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.row}>
            <Skeleton width={40} height={40} />
            <Column gap="sm" isFlexible>
              <Skeleton width="60%" height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const createStyles = ({ colors, spacing, radius }) =>
  StyleSheet.create({
    block: { borderRadius: radius.field, backgroundColor: colors.outline, opacity: 0.7 },
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
