import { describeCurve } from '@dosewave/domain';
import { Fragment, memo, useState } from 'react';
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
  const { getIngredientColor } = useDrugColors();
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
                ingredientId={curve.ingredientId}
                name={curve.name}
                color={getIngredientColor(curve.ingredientId)}
                sentence={sentences[index]}
                hasAssumedDoses={curve.doses.some((dose) => dose.status === 'assumed')}
                isSelected={isSelected}
                onSelect={setSelectedId}
              >
                {isSelected && <LevelThresholds curve={curve} />}
              </LegendRow>
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

/** It takes no curve, because each minute and each intake replaces every curve object. */
const LegendRow = memo(function LegendRow({
  ingredientId,
  name,
  color,
  sentence,
  hasAssumedDoses,
  isSelected,
  onSelect,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      leading={<View style={[styles.dot, { backgroundColor: color }]} />}
      title={name}
      subtitle={sentence}
      indicator={<Icon name={isSelected ? 'chevron-up' : 'chevron-down'} size={18} />}
      aria-expanded={isSelected}
      onPress={() => onSelect(isSelected ? null : ingredientId)}
    >
      {hasAssumedDoses && <Text variant="caption">Earlier doses are assumed taken</Text>}
      {children}
    </ListRow>
  );
});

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
