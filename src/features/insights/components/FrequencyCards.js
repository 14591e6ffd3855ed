import { describeSymptom, describeUnscheduledUse } from '@dosewave/domain';
import { View } from 'react-native';
import { Card, Column, Text } from '../../../components/ui/index.js';
import { useStyles, useTheme } from '../../../contexts/ThemeContext.js';
import { resolveColor } from '../../../styles/theme.js';
import { createStyles } from '../InsightsScreen.style.js';
import { useDrugIdColor } from '../useDrugIdColor.js';
import { DateAxis, FigureLine } from './ChartLabels.js';

/** The share of a day's width that its bar covers. */
const BAR_WIDTH_FRACTION = 0.7;

export function UnscheduledUseCard({ uses, period }) {
  return (
    <FrequencyCard title="As-needed and extra doses" period={period}>
      {uses.map((use) => (
        <UnscheduledUse key={use.drugId} use={use} />
      ))}
    </FrequencyCard>
  );
}

export function SymptomsCard({ symptoms, period }) {
  return (
    <FrequencyCard title="Symptoms" period={period}>
      {symptoms.map((symptom) => (
        <FrequencyRow
          key={symptom.name}
          frequency={symptom}
          color="textMuted"
          text={describeSymptom(symptom, period)}
        />
      ))}
    </FrequencyCard>
  );
}

function FrequencyCard({ title, period, children }) {
  return (
    <Card title={title}>
      <Column gap="xs">
        <Column gap="lg">{children}</Column>
        <DateAxis period={period} />
      </Column>
    </Card>
  );
}

function UnscheduledUse({ use }) {
  return (
    <FrequencyRow
      frequency={use}
      color={useDrugIdColor(use.drugId)}
      text={describeUnscheduledUse(use)}
    />
  );
}

function FrequencyRow({ frequency: { name, totalText, dailyCounts }, color, text }) {
  const styles = useStyles(createStyles);
  const backgroundColor = resolveColor(useTheme(), color);
  const dayWidthPercent = 100 / dailyCounts.length;
  const maxCount = Math.max(2, ...dailyCounts);
  const getBarStyle = (dailyCount, index) => ({
    left: `${(index + (1 - BAR_WIDTH_FRACTION) / 2) * dayWidthPercent}%`,
    width: `${BAR_WIDTH_FRACTION * dayWidthPercent}%`,
    height: `${(100 * dailyCount) / maxCount}%`,
    backgroundColor,
  });

  return (
    <Column gap="xs" accessible>
      <FigureLine color={color} name={name} figure={totalText} />
      <Text variant="caption">{text}</Text>
      <View style={styles.dayStrip}>
        {dailyCounts.map(
          (dailyCount, index) =>
            dailyCount > 0 && (
              <View key={index} style={[styles.dayBar, getBarStyle(dailyCount, index)]} />
            ),
        )}
      </View>
    </Column>
  );
}
