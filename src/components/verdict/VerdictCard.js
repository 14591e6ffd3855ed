import isEqual from 'fast-deep-equal';
import { Fragment, memo, useState } from 'react';
import { usePatientSource } from '../../contexts/PatientSourceContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useCatalog } from '../../hooks/useCatalog.js';
import { applyOpacity, getToneColors } from '../../styles/theme.js';
import {
  Card,
  Column,
  Divider,
  Icon,
  Row,
  SEVERITY_LABELS,
  Text,
  TONE_ICONS,
  Touchable,
} from '../ui/index.js';
import { describeFindings } from './describeFindings.js';
import { CollapsibleSourceLinks } from './SourceLinks.js';

const AMOUNT_PATTERN = /(\d[\d,./]* (?:mg|mcg)(?:\/L|\/kg)?)/;

/**
 * A verdict and its findings, worst first. `children` follow the findings. Renders nothing for a
 * null verdict, which means that the device has expired.
 */
export function VerdictCard({ verdict, findings, isTaken, children }) {
  const theme = useTheme();
  const catalog = useCatalog();
  if (verdict === null) return null;
  const tone = verdict === 'ok' ? 'brand' : verdict;
  const dividerColor = applyOpacity(getToneColors(theme, tone).foreground, 0.2);

  return (
    <Card tone={tone} aria-live="polite">
      {verdict === 'ok' && <Headline tone="brand" text="No problem found" isPrimary />}
      {describeFindings({ catalog, findings, isTaken }).map((description, index) => {
        const isPrimary = index === 0 && verdict !== 'ok';
        return (
          <Fragment key={index}>
            {!isPrimary && <Divider style={{ backgroundColor: dividerColor }} />}
            <FindingDetail description={description} isPrimary={isPrimary} />
          </Fragment>
        );
      })}
      {children}
    </Card>
  );
}

/**
 * One finding: severity, numbers, advice and sources. Only a note starts collapsed. Its props are
 * compared by value, because each simulation replaces every `description`.
 */
const FindingDetail = memo(function FindingDetail({ description, isPrimary }) {
  const [isNoteExpanded, setIsNoteExpanded] = useState(false);
  const { severity, title, message, advice, sources } = description;
  const headline = `${SEVERITY_LABELS[severity]}: ${title}`;
  const isNote = severity === 'info';

  return (
    <Column gap="sm">
      {isNote ? (
        <Touchable
          aria-expanded={isNoteExpanded}
          hitSlop={8}
          onPress={() => setIsNoteExpanded(!isNoteExpanded)}
        >
          <Row gap="sm" style={{ minHeight: 28 }}>
            <Icon name={TONE_ICONS.info} color="info" />
            <Text style={{ flex: 1, fontSize: 14 }}>{headline}</Text>
            <Icon name={isNoteExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
          </Row>
        </Touchable>
      ) : (
        <Headline tone={severity} text={headline} isPrimary={isPrimary} />
      )}
      {(!isNote || isNoteExpanded) && (
        <>
          <Text>{emphasizeAmounts(message)}</Text>
          {Boolean(advice) && <Advice text={advice} />}
          <CollapsibleSourceLinks sources={sources} />
        </>
      )}
    </Column>
  );
}, isEqual);

/** `text` addresses the patient, so a professional sees it labelled and de-emphasized. */
function Advice({ text }) {
  const { isReadOnly } = usePatientSource();
  if (!isReadOnly) return <Text variant="label">{text}</Text>;
  return (
    <Text variant="caption" color="text">
      <Text variant="caption" color="text" isBold>
        Advice to the patient:
      </Text>{' '}
      {text}
    </Text>
  );
}

function Headline({ tone, text, isPrimary }) {
  const { foreground } = getToneColors(useTheme(), tone);
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={TONE_ICONS[tone]} size={isPrimary ? 24 : 20} color={foreground} />
      <Text variant={isPrimary ? 'heading' : 'label'} role="heading" color={foreground} isBold>
        {text}
      </Text>
    </Row>
  );
}

/** Splitting on a capturing group puts the matches at the odd indexes. */
function emphasizeAmounts(message) {
  return message.split(AMOUNT_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} isBold>
        {part}
      </Text>
    ),
  );
}
