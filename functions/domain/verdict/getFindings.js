import { checkAllergies, checkConditions } from './checks/contraindication.js';
import { checkCourseLength } from './checks/courseLength.js';
import { checkDuplicateTherapy, checkInteractions } from './checks/interaction.js';
import { checkDoseLimits, checkPeak } from './checks/overdose.js';
import { checkDoubledDose, checkMinInterval, checkSharedIngredient } from './checks/overlap.js';
import { checkPlannedDoses } from './checks/plannedDoses.js';
import { checkRecentOverdose } from './checks/recentOverdose.js';
import { checkRepeatedDose, checkShiftedDose } from './checks/timing.js';
import {
  checkChildCoverage,
  checkClearanceCoverage,
  checkInputs,
  checkLimitCoverage,
  checkOtherDrugs,
  checkPregnancyCoverage,
} from './checks/unchecked.js';
import { rankFindings } from './findings.js';

const DOSE_CHECKS = [checkAllergies, checkInputs, checkOtherDrugs];

const INGREDIENT_CHECKS = [
  checkDoseLimits,
  checkPeak,
  checkCourseLength,
  checkConditions,
  checkInteractions,
  checkRecentOverdose,
  checkDoubledDose,
  checkMinInterval,
  checkRepeatedDose,
  checkShiftedDose,
  checkSharedIngredient,
  checkDuplicateTherapy,
  checkPlannedDoses,
  checkLimitCoverage,
  checkChildCoverage,
  checkPregnancyCoverage,
  checkClearanceCoverage,
];

/** Runs every check on a dose context and returns the findings, most severe first. */
export function getFindings(context) {
  return rankFindings([
    ...DOSE_CHECKS.flatMap((check) => check(context)),
    ...INGREDIENT_CHECKS.flatMap((check) =>
      context.exposures.flatMap((exposure) => check(context, exposure)),
    ),
  ]);
}
