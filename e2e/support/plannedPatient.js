import { addDays, DAY_MS, getInstant, getLocalDate } from '@dosewave/domain';
import { buildPlan, buildProfile, TIME_ZONE } from '../../test/factories/records.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';

/** Tests set the page's clock to this date: tomorrow, so that the server misses no dose on it. */
export const TEST_DATE = addDays(getLocalDate(Date.now(), TIME_ZONE), 1);

export const getTestAt = (time) => getInstant({ date: TEST_DATE, time, timeZone: TIME_ZONE });

/** Creates a patient with a plan for each of `planFields`; by default they start on TEST_DATE. */
export async function createPlannedPatient(planFields) {
  const account = await createPatient({ profile: buildProfile() });
  const createdAt = Date.now() - 30 * DAY_MS;
  const defaults = { userId: account.uid, startDate: TEST_DATE, createdAt, validFrom: createdAt };
  const plans = planFields.map((fields) => buildPlan({ ...defaults, ...fields }));
  if (plans.length > 0) await writeDocuments('plans', plans);
  return { account, plans };
}
