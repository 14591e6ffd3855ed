import { describeChecks } from './describeChecks.js';
import { createDoseContext } from './doseContext.js';
import { getVerdict } from './findings.js';
import { getFindings } from './getFindings.js';
import { indexPatient } from './indexPatient.js';

/** Returns `{ verdict, findings, checks }`. An expired device gives a null verdict and no findings. */
export function createResult(context, findings) {
  const checks = describeChecks(context, findings);
  if (context.isExpired) return { verdict: null, findings: [], checks: { ...checks, items: [] } };
  return { verdict: getVerdict(findings), findings, checks };
}

/** Returns the `verdict`, `findings` and `checks` of `simulateDose`, without computing curves. */
export function evaluateDose({ dose, ...records }) {
  const patient = indexPatient(records, { startAt: dose.at, endAt: dose.at });
  const context = createDoseContext(patient, dose);
  return createResult(context, getFindings(context));
}
