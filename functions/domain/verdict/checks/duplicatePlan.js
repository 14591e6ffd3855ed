import { containsInstant } from '../../curve/planPeriods.js';
import { createFinding } from '../findings.js';

/** Reports another scheduled plan for the same drug, which usually means it was entered twice. */
export function checkDuplicatePlan({ exposures: [exposure] }) {
  const hasOtherPlan = exposure?.planPeriods.some(
    (period) =>
      period.isScheduled &&
      period.drug === exposure.dose.drug &&
      period.plan.id !== exposure.dose.planId &&
      containsInstant(period, exposure.dose.at),
  );
  if (!hasOtherPlan) return [];
  return [createFinding(exposure, { kind: 'overlap', rule: 'duplicatePlan', severity: 'caution' })];
}
