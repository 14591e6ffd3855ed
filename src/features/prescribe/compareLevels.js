import { formatConcentration } from '../../components/chart/index.js';

function formatLevelRange({ samples, mecMgL }) {
  const levels = samples.map(({ concentrationMgL }) => concentrationMgL);
  return [Math.min(...levels), Math.max(...levels)]
    .map((level) => formatConcentration(level, mecMgL))
    .join(' to ');
}

const formatTimeInBand = ({ timeInBandRatio }) => `${Math.round(timeInBandRatio * 100)}%`;

/** Returns PlanComparison rows for each ingredient that has a curve in both `simulatePlan` results. */
export function compareLevels(currentSimulation, proposedSimulation) {
  return proposedSimulation.curves.flatMap((proposed) => {
    const current = currentSimulation.curves.find(
      ({ ingredientId }) => ingredientId === proposed.ingredientId,
    );
    if (!current) return [];
    const createRow = (label, formatCurve) => ({
      label,
      current: formatCurve(current),
      proposed: formatCurve(proposed),
    });
    return [
      createRow(`${proposed.name}, trough to peak`, formatLevelRange),
      createRow(`${proposed.name}, time in range`, formatTimeInBand),
    ];
  });
}
