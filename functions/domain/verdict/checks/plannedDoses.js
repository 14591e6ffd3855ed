import { HOUR_MS } from '../../time/index.js';
import { createFinding, getDrugIds } from '../findings.js';
import { getDosesNear } from '../totals.js';
import { isOverdose } from './overdose.js';
import { getLimitWindowMs } from './weekly.js';

/** Returns the exposure as it would be with `addedDoses` taken too. */
function addTakenDoses(exposure, addedDoses) {
  return {
    ...exposure,
    takenDoses: [...exposure.takenDoses, ...addedDoses].sort(
      (first, second) => first.at - second.at,
    ),
    assumedDoses: exposure.assumedDoses.filter((dose) => !addedDoses.includes(dose)),
  };
}

/** Reports the first planned or assumed dose that would be an overdose together with this one. */
export function checkPlannedDoses(context, exposure) {
  const { dose, assumedDoses, plannedDoses } = exposure;
  const distanceMs = getLimitWindowMs(dose.drug);
  const unrecordedDoses = getDosesNear([...assumedDoses, ...plannedDoses], dose.at, distanceMs);

  const plannedDose = unrecordedDoses.find((candidate, index) => {
    const projection = addTakenDoses(exposure, unrecordedDoses.slice(0, index + 1));
    return isOverdose(context, { ...projection, dose: candidate.at > dose.at ? candidate : dose });
  });
  if (!plannedDose || isOverdose(context, exposure)) return [];
  return [
    createFinding(exposure, {
      kind: 'overlap',
      rule: 'plannedOverLimit',
      severity: 'caution',
      offsetH: (plannedDose.at - dose.at) / HOUR_MS,
      plannedDrugId: plannedDose.drug.id,
      drugIds: getDrugIds([dose, plannedDose]),
      sourceRefs: [exposure.ingredient.sourceRef],
    }),
  ];
}
