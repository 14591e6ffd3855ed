import { getUnitCount } from '../curve/doses.js';
import { formatAmount, formatUnitCount } from '../input/index.js';
import { HOUR_MS } from '../time/index.js';
import { createDoseContext } from './doseContext.js';
import { isDanger } from './findings.js';
import { getFindings } from './getFindings.js';
import { indexPatient } from './indexPatient.js';
import { exceedsLimit } from './totals.js';

const MAX_STRENGTH_MULTIPLE = 10;
const MAX_FUTURE_INTAKE_MS = HOUR_MS;

function isOverdoseAlone({ catalog, dose, now }) {
  const records = { catalog, profile: null, intakes: [], plans: [], now };
  const patient = indexPatient(records, { startAt: now, endAt: now });
  return getFindings(createDoseContext(patient, { ...dose, at: now })).some(isDanger);
}

function describeOversizedDose({ catalog, drug, dose, now }) {
  const maxAmount = formatAmount(MAX_STRENGTH_MULTIPLE * drug.strengthMg, drug.displayUnit);
  const maxUnits = formatUnitCount({ drug, unitCount: MAX_STRENGTH_MULTIPLE });
  const entryLimit = `One entry can hold up to ${maxAmount} (${maxUnits}).`;
  return isOverdoseAlone({ catalog, dose, now })
    ? `${entryLimit} This amount is over the dose limit: if it was taken, call your local emergency number or poison centre now. Afterwards, record it as two or more entries.`
    : `${entryLimit} If the amount is right, choose a higher strength or record it as two entries.`;
}

/**
 * Returns `{ field: 'doseMg'|'at', message }` if a dose cannot be recorded, else null.
 * Leave out `dose.at` to validate only the amount, as for a plan or a simulation.
 */
export function validateDose({ catalog, dose, now }) {
  const amount = dose.doseMg ?? dose.unitCount;
  if (!(Number.isFinite(amount) && amount > 0)) {
    return { field: 'doseMg', message: 'Enter an amount above 0.' };
  }
  const drug = catalog.getDrug(dose.drugId);
  if (drug?.strengthMg && exceedsLimit(getUnitCount(drug, dose), MAX_STRENGTH_MULTIPLE)) {
    return { field: 'doseMg', message: describeOversizedDose({ catalog, drug, dose, now }) };
  }
  if (dose.at > now + MAX_FUTURE_INTAKE_MS) {
    return {
      field: 'at',
      message: 'That is more than 1 hour from now. Plan the dose instead of recording it.',
    };
  }
  return null;
}
