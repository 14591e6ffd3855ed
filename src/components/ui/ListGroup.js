import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { Card } from './Card.js';
import { Column, Divider } from './Layout.js';
import { Text } from './Text.js';

export function SectionTitle({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Text variant="overline" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

/** A short list of rows in one card, under an optional title. Long lists use GroupedList. */
export function ListGroup({ title, footnote, children }) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm">
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card gap="none" style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    title: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
    card: { padding: 0, overflow: 'hidden' },
    divider: { marginHorizontal: spacing.lg },
    footnote: { paddingHorizontal: spacing.xs },
  });
