import { formatPercent } from '@dosewave/domain';
import { formatConcentration } from '../../components/chart/index.js';

function describeLevels({ samples, peak, mecMgL, timeInBandRatio }) {
  const troughMgL = Math.min(...samples.map(({ concentrationMgL }) => concentrationMgL));
  return {
    peak: formatConcentration(peak.concentrationMgL, mecMgL),
    trough: formatConcentration(troughMgL, mecMgL),
    'time in range': formatPercent(timeInBandRatio),
  };
}

/** Returns PlanComparison rows for each ingredient that has a curve in both `simulatePlan` results. */
export function compareLevels(currentSimulation, proposedSimulation) {
  return proposedSimulation.curves.flatMap((curve) => {
    const currentCurve = currentSimulation.curves.find(
      ({ ingredientId }) => ingredientId === curve.ingredientId,
    );
    if (!currentCurve) return [];
    const currentLevels = describeLevels(currentCurve);
    return Object.entries(describeLevels(curve)).map(([levelName, proposed]) => ({
      label: `${curve.name} ${levelName}`,
      current: currentLevels[levelName],
      proposed,
    }));
  });
}
