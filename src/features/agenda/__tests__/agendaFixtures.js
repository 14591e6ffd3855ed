import { findNextOccurrence } from '@dosewave/domain';
import { screen } from '@testing-library/react-native';
import { getParisAt } from '../../../../test/factories/instants.js';
import { buildAsNeededPlan, buildPlan } from '../../../../test/factories/records.js';
import { renderPatientApp } from '../../../../test/support/renderApp.js';

export const startDate = '2027-02-01';
export const planA = buildPlan({ startDate });
export const planB = buildPlan({ startDate, drugId: 'drug-b-400mg-tablet' });
export const planD = buildPlan({ startDate, drugId: 'drug-d-400mg-tablet' });
export const asNeededPlan = buildAsNeededPlan();
export const morningDose = findNextOccurrence({ plans: [planA], at: getParisAt('02-01 00:00') });
export const ROW_NAME = /^Drug A 400 mg, 08:00/;

/** Renders the app at `time` on Monday 1 February. */
export async function renderAt(
  time,
  { url = '/agenda', plans = [planA], intakes = [], snapshot } = {},
) {
  const { services } = await renderPatientApp({
    url,
    snapshot,
    now: getParisAt(`02-01 ${time}`),
    records: { plans, intakes },
  });
  return { services, getIntakes: () => services.server.listDocuments('intakes') };
}

export const getRow = (name = ROW_NAME) => screen.getByRole('button', { name });
