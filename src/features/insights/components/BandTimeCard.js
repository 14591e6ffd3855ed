import {
  describeBandTime,
  formatPercent,
  getBandTime,
  getScheduledIngredients,
  HOUR_MS,
} from '@dosewave/domain';
import { useDeferredValue, useMemo } from 'react';
import {
  Card,
  Column,
  Icon,
  Row,
  Skeleton,
  StackedBar,
  Text,
  TONE_ICONS,
} from '../../../components/ui/index.js';
import { useDrugColors } from '../../../hooks/useDrugColors.js';
import { usePatient } from '../../../hooks/usePatient.js';
import { usePatientRecords } from '../../../hooks/usePatientRecords.js';
import { BAND_TIME_NOTE } from '../insightsText.js';
import { FigureLine } from './ChartLabels.js';

export function BandTimeCard({ period }) {
  const { catalog, profile, plans } = usePatientRecords();
  const historyStartAt = usePatient((patient) => patient.historyStartAt);
  const { startAt } = period;
  // Sampling the period is the screen's costliest work, so it is repeated hourly, not each minute.
  const endAt = period.endAt - (period.endAt % HOUR_MS);
  const entries = useMemo(
    () => getScheduledIngredients({ catalog, profile, plans, historyStartAt, startAt, endAt }),
    [catalog, profile, plans, historyStartAt, startAt, endAt],
  );
  if (entries.length === 0) return null;

  return (
    <Card title="Time at the effective level">
      {entries.map((entry) => (
        <BandTimeRow key={entry.ingredient.id} entry={entry} />
      ))}
      <Text variant="caption">{BAND_TIME_NOTE}</Text>
    </Card>
  );
}

/** Each row measures in a deferred render, which React interrupts between rows to handle input. */
function BandTimeRow({ entry }) {
  const records = usePatientRecords();
  const color = useDrugColors().getIngredientColor(entry.ingredient.id);
  const latestQuery = useMemo(() => ({ ...records, ...entry }), [records, entry]);
  const query = useDeferredValue(latestQuery, null);
  const bandTime = useMemo(() => query && getBandTime(query), [query]);
  if (bandTime === null) return <Skeleton height={56} />;

  const { durationMs, inBandMs, aboveBandMs } = bandTime;
  const { summary, warning } = describeBandTime(bandTime);
  const segments = [
    { value: inBandMs, color },
    { value: aboveBandMs, color: 'danger' },
  ];
  return (
    <Column gap="xs" accessible>
      <FigureLine
        color={color}
        name={entry.ingredient.name}
        figure={formatPercent(inBandMs / durationMs)}
      />
      <StackedBar segments={segments} total={durationMs} />
      <Text variant="caption">{summary}</Text>
      {warning && (
        <Row gap="xs" align="flex-start">
          <Icon name={TONE_ICONS.danger} size={16} color="danger" />
          <Text variant="caption" color="danger">
            {warning}
          </Text>
        </Row>
      )}
    </Column>
  );
}
