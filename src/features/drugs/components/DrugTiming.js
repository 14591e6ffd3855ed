import {
  formatDuration,
  formatUnitCount,
  HOUR_MS,
  MINUTE_MS,
  simulateDose,
} from '@dosewave/domain';
import { useMemo } from 'react';
import { AdaptiveRow, Column, StatTile, Text } from '../../../components/ui/index.js';
import { useServices } from '../../../contexts/ClientContext.js';
import { useCatalog } from '../../../hooks/useCatalog.js';
import { usePatient } from '../../../hooks/usePatient.js';

function formatEstimate(durationMs) {
  const precisionMs = durationMs < 2 * HOUR_MS ? 5 * MINUTE_MS : HOUR_MS;
  const stepCount = Math.max(Math.round(durationMs / precisionMs), 1);
  return `About ${formatDuration(stepCount * precisionMs)}`;
}

function getTiles({ catalog, profile, drug, now }) {
  const dose = { drugId: drug.id, doseMg: drug.strengthMg, at: now };
  const [effect] = simulateDose({ catalog, profile, intakes: [], plans: [], dose, now }).effects;
  const { ingredientId, onsetAt, peakAt, endAt } = effect;
  const caption =
    drug.ingredients.length > 1 ? catalog.getIngredient(ingredientId).name : undefined;
  const peakTile = {
    icon: 'trending-up',
    label: 'Peaks after',
    value: formatEstimate(peakAt - now),
    caption,
  };

  if (drug.effectType === 'cumulative') {
    return [peakTile, { icon: 'repeat', label: 'Works', value: 'With regular use' }];
  }
  if (onsetAt === null) {
    return [peakTile, { icon: 'hourglass', label: 'Lasts', value: 'Depends on the dose', caption }];
  }
  const duration = endAt === null ? 'Over 48 h' : formatEstimate(endAt - onsetAt);
  return [
    { icon: 'flash', label: 'Starts after', value: formatEstimate(onsetAt - now), caption },
    { icon: 'hourglass', label: 'Lasts', value: duration, caption },
  ];
}

/** The timing of one unit of a covered `drug` in the user's body. It needs a profile. */
export function DrugTiming({ drug }) {
  const { clock } = useServices();
  const catalog = useCatalog();
  const profile = usePatient((patient) => patient.profile);
  const tiles = useMemo(
    () => profile && getTiles({ catalog, profile, drug, now: clock.getNow() }),
    [catalog, profile, drug, clock],
  );

  if (!tiles) return null;
  return (
    <Column gap="sm">
      <AdaptiveRow align="stretch">
        {tiles.map((tile) => (
          <StatTile key={tile.label} {...tile} />
        ))}
      </AdaptiveRow>
      <Text variant="caption" align="center">
        Estimated for {formatUnitCount({ drug, unitCount: 1 })} and your profile.
      </Text>
    </Column>
  );
}
