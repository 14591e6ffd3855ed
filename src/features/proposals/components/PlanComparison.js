import { Fragment } from 'react';
import { AdaptiveRow, Card, Column, Divider, Row, Text } from '../../../components/ui/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { useDescribePlan } from '../useDescribePlan.js';

const PLAN_ROW_LABELS = { dose: 'Dose', schedule: 'When', dates: 'Dates' };

/** Two plans side by side. `extraRows` adds `{ label, current, proposed }` rows of text. */
export function PlanComparison({ currentPlan, proposedPlan, extraRows = [] }) {
  const [currentText, proposedText] = [currentPlan, proposedPlan].map(useDescribePlan());
  const isLargeText = useIsLargeText();
  const planRows = Object.entries(PLAN_ROW_LABELS).map(([key, label]) => ({
    label,
    current: currentText[key],
    proposed: proposedText[key],
  }));

  return (
    <Card title="What changes" gap="sm">
      {!isLargeText && (
        <Row aria-hidden>
          <Cell variant="overline">Now</Cell>
          <Cell variant="overline" color="brand">
            Proposed
          </Cell>
        </Row>
      )}
      {[...planRows, ...extraRows].map((row) => (
        <Fragment key={row.label}>
          <Divider />
          <ComparisonRow {...row} />
        </Fragment>
      ))}
    </Card>
  );
}

function ComparisonRow({ label, current, proposed }) {
  const isChanged = current !== proposed;
  // Stacked values have no column heading.
  const proposedText = useIsLargeText() ? `Proposed: ${proposed}` : proposed;
  return (
    <Column
      gap="none"
      accessible
      role="group"
      aria-label={
        isChanged ? `${label}: from ${current} to ${proposed}` : `${label}: ${current}, no change`
      }
    >
      <Text variant="caption">{label}</Text>
      <AdaptiveRow align="flex-start">
        <Cell>{current}</Cell>
        <Cell color={isChanged ? 'brand' : 'textMuted'} isBold={isChanged}>
          {isChanged ? proposedText : 'No change'}
        </Cell>
      </AdaptiveRow>
    </Column>
  );
}

function Cell({ children, ...textProps }) {
  return (
    <Column isFlexible>
      <Text {...textProps}>{children}</Text>
    </Column>
  );
}
