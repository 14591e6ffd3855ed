import { describeCurve } from '@dosewave/domain';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext.js';
import { useDrugColors } from '../../hooks/useDrugColors.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { Card, Divider, Icon, ListRow, Text } from '../ui/index.js';
import { ConcentrationChart } from './ConcentrationChart.js';
import { formatConcentration } from './concentrationUnit.js';

/** The chart with one sentence per curve. Pressing a sentence selects its curve. */
export function LevelsCard({ title, action, curves, now, describeLevel, ...chartProps }) {
  const styles = useStyles(createStyles);
  const { formatTime } = useTimeFormat();
  const [selectedId, setSelectedId] = useState(null);
  const getSentence = describeLevel ?? ((curve) => describeCurve({ curve, now, formatTime }));
  const sentences = curves.map(getSentence);
  const summary = curves.map((curve, index) => `${curve.name}: ${sentences[index]}.`).join(' ');

  return (
    <Card title={title} action={action} gap="sm">
      <ConcentrationChart
        {...chartProps}
        curves={curves}
        now={now}
        selectedIngredientId={selectedId}
        label={`Chart of estimated levels. ${summary}`}
      />
      <View style={styles.legend}>
        {curves.map((curve, index) => {
          const isSelected = curve.ingredientId === selectedId;
          return (
            <Fragment key={curve.ingredientId}>
              {index > 0 && <Divider style={styles.divider} />}
              <LegendRow
                curve={curve}
                sentence={sentences[index]}
                isSelected={isSelected}
                onPress={() => setSelectedId(isSelected ? null : curve.ingredientId)}
              />
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

function LegendRow({ curve, sentence, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = useDrugColors().getIngredientColor(curve.ingredientId);
  return (
    <ListRow
      leading={<View style={[styles.dot, { backgroundColor: color }]} />}
      title={curve.name}
      subtitle={sentence}
      indicator={<Icon name={isSelected ? 'chevron-up' : 'chevron-down'} size={18} />}
      aria-expanded={isSelected}
      onPress={onPress}
    >
      {curve.doses.some((dose) => dose.status === 'assumed') && (
        <Text variant="caption">Earlier doses are assumed taken</Text>
      )}
      {isSelected && <LevelThresholds curve={curve} />}
    </ListRow>
  );
}

/** Names the levels at which a curve's band starts and ends. */
export function LevelThresholds({ curve: { effectType, mecMgL, mtcMgL } }) {
  const bandName = effectType === 'cumulative' ? 'Usual range' : 'Effective';
  return (
    <Text variant="caption">
      {bandName} from {formatConcentration(mecMgL, mecMgL)}
      {mtcMgL !== null && ` · too high above ${formatConcentration(mtcMgL, mecMgL)}`}
    </Text>
  );
}

const createStyles = ({ spacing, radius }) =>
  StyleSheet.create({
    legend: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
    divider: { marginHorizontal: spacing.lg },
    dot: { width: 10, height: 10, borderRadius: radius.pill },
  });
