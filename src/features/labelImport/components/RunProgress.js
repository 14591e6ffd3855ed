import { formatCount, formatNumber } from '@dosewave/domain';
import { ActivityIndicator } from 'react-native';
import { Column, Icon, Row, StackedBar, Text } from '../../../components/ui/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';

const STAGE_INDEXES = { refresh: 0, discovery: 1, validation: 2, publication: 2 };

/** The stages of a running import, with the progress of the current one. */
export function RunProgress({ run }) {
  const currentIndex = STAGE_INDEXES[run.phase];
  const stages = [
    { title: 'Check the catalog’s labels', counts: run.refresh },
    { title: 'Look for new products', counts: run.discovery },
    { title: 'Publish' },
  ];

  return (
    <Column>
      {stages.map((stage, index) =>
        index === currentIndex ? (
          <CurrentStage key={stage.title} {...stage} />
        ) : (
          <OtherStage key={stage.title} title={stage.title} isDone={index < currentIndex} />
        ),
      )}
    </Column>
  );
}

function CurrentStage({ title, counts }) {
  const { colors } = useTheme();
  const progressText =
    counts?.totalCount > 0 &&
    `${formatNumber(counts.readCount)} of ${formatCount(counts.totalCount, 'label')}`;

  return (
    <Row
      align="flex-start"
      accessible
      role="progressbar"
      aria-label={progressText ? `${title}, ${progressText}` : title}
    >
      <ActivityIndicator color={colors.info} aria-hidden />
      <Column gap="sm" isFlexible>
        <Text variant="label">{title}</Text>
        {progressText && (
          <Column gap="xs">
            <StackedBar
              segments={[{ value: counts.readCount, color: 'info' }]}
              total={counts.totalCount}
            />
            <Text variant="caption">{progressText}</Text>
          </Column>
        )}
      </Column>
    </Row>
  );
}

function OtherStage({ title, isDone }) {
  return (
    <Row>
      {isDone ? <Icon name="checkmark-circle" color="brand" /> : <Icon name="ellipse-outline" />}
      <Text color={isDone ? 'text' : 'textMuted'}>{title}</Text>
    </Row>
  );
}
