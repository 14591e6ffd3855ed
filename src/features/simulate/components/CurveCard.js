import { HOUR_MS } from '@dosewave/domain';
import { useState } from 'react';
import { ConcentrationChart, LevelThresholds } from '../../../components/chart/index.js';
import { Banner, Card, ChipGroup, Divider } from '../../../components/ui/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { EffectTimes } from './EffectTimes.js';

const CHART_DURATIONS_MS = [12, 24, 48].map((hours) => hours * HOUR_MS);

/** Returns the end of the shortest chart that shows the effect ending. */
function getChartEndAt(doseAt, { onsetAt, peakAt, endAt }) {
  const lastEventAt = onsetAt === null ? peakAt : (endAt ?? Infinity);
  const durationMs = CHART_DURATIONS_MS.find(
    (duration) => doseAt + duration > lastEventAt + HOUR_MS,
  );
  return doseAt + (durationMs ?? CHART_DURATIONS_MS.at(-1));
}

/** The simulated dose's curve over the other active drugs, with its effect times. */
export function CurveCard({ dose, result: { curves, effects } }) {
  const now = useNow();
  const [selectedId, setSelectedId] = useState(null);

  if (effects.length === 0) {
    return (
      <Banner
        title="Not yet modelled"
        message="There is no curve for this medicine. You can still record and plan it."
      />
    );
  }

  const getCurve = (ingredientId) => curves.find((curve) => curve.ingredientId === ingredientId);
  const effect = effects.find(({ ingredientId }) => ingredientId === selectedId) ?? effects[0];
  const curve = getCurve(effect.ingredientId);
  const options = effects.map(({ ingredientId }) => ({
    value: ingredientId,
    label: getCurve(ingredientId).name,
  }));

  return (
    <Card gap="sm">
      {effects.length > 1 && (
        <ChipGroup
          label="Ingredient"
          options={options}
          value={effect.ingredientId}
          onChange={setSelectedId}
        />
      )}
      <EffectTimes effect={effect} effectType={curve.effectType} doseAt={dose.at} />
      <Divider />
      <ConcentrationChart
        curves={curves}
        selectedIngredientId={effect.ingredientId}
        startAt={curve.samples[0].at}
        endAt={getChartEndAt(dose.at, effect)}
        now={now}
        label={`Chart of the estimated level of ${curve.name}, with and without this dose`}
      />
      <LevelThresholds curve={curve} />
    </Card>
  );
}
