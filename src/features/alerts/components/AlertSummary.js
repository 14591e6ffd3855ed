import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  MedicalNotice,
  Row,
  Text,
  TONE_ICONS,
} from '../../../components/ui/index.js';
import { SourceLinks } from '../../../components/verdict/index.js';
import { usePatientSource } from '../../../contexts/PatientSourceContext.js';
import { useStyles } from '../../../contexts/ThemeContext.js';

/** An alert's summary and sources. `ref` gives the view that is shared as an image. */
export function AlertSummary({ summary, ref }) {
  const styles = useStyles(createStyles);
  const { isReadOnly } = usePatientSource();
  const { severity, headline, messages, advice, facts, sources } = summary;
  // A patient in danger reads what to do first, since the explanation can fill a small screen.
  const isAdviceFirst = severity === 'danger' && !isReadOnly;
  const adviceText = advice && <Text isBold>{advice}</Text>;
  return (
    <Column ref={ref} collapsable={false} style={styles.frame}>
      <Card tone={severity} gap="sm">
        <Row gap="sm" align="flex-start">
          <Icon name={TONE_ICONS[severity]} size={24} color={severity} />
          <Text variant="heading" role="heading" color={severity}>
            {headline}
          </Text>
        </Row>
        {isAdviceFirst && adviceText}
        {messages.map((message) => (
          <Text key={message}>{message}</Text>
        ))}
        {!isAdviceFirst && adviceText}
      </Card>
      <Column style={styles.facts}>
        {facts.map(({ label, value }) => (
          <Column key={label} gap="none" accessible>
            <Text variant="overline">{label}</Text>
            <Text>{value}</Text>
          </Column>
        ))}
        {sources.length > 0 && (
          <Column gap="none">
            <Text variant="overline">{sources.length === 1 ? 'Source' : 'Sources'}</Text>
            <SourceLinks sources={sources} />
          </Column>
        )}
      </Column>
      <MedicalNotice />
    </Column>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    // The frame takes over the sheet's margins, so that the shared image has them too.
    frame: {
      marginHorizontal: -spacing.lg,
      marginBottom: -spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
    },
    facts: { paddingHorizontal: spacing.xs },
  });
