import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS } from '@dosewave/domain';
import {
  buildIntake,
  buildPlan,
  buildProfile,
  buildSymptom,
  TIME_ZONE,
} from '../../test/factories/records.js';
import { buildPlanIntakes } from '../../test/factories/simulation.js';
import { createPatient } from '../../test/support/emulatorAccounts.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';

/**
 * Creates a patient with an acetaminophen overdose from two products, levothyroxine planned at the
 * same time as calcium, a missed dose of lisinopril and a logged symptom.
 */
export async function createAlertedPatient() {
  const account = await createPatient({ profile: buildProfile() });
  const userId = account.uid;
  const now = Date.now();
  const validFrom = now - 2 * DAY_MS;
  const schedule = {
    userId,
    timesOfDay: [getLocalTime(now - 2 * HOUR_MS - (now % HOUR_MS), TIME_ZONE)],
    startDate: getLocalDate(validFrom, TIME_ZONE),
    validFrom,
    createdAt: validFrom,
  };
  const plans = [
    buildPlan({ ...schedule, drugId: 'levothyroxine-50mcg-tablet', doseMg: 0.05 }),
    buildPlan({ ...schedule, drugId: 'calcium-carbonate-500mg-chewable-tablet', doseMg: 500 }),
    buildPlan({ ...schedule, drugId: 'lisinopril-10mg-tablet', doseMg: 10 }),
  ];
  const buildUnplannedIntake = (drugId, doseMg, elapsedH) =>
    buildIntake({ userId, drugId, doseMg, at: now - elapsedH * HOUR_MS });

  await writeDocuments('intakes', [
    ...buildPlanIntakes(plans, now)
      .slice(0, -1)
      .map((intake) => ({ ...intake, userId })),
    ...[19, 13, 7].map((elapsedH) =>
      buildUnplannedIntake('acetaminophen-500mg-tablet', 1000, elapsedH),
    ),
    buildUnplannedIntake('hydrocodone-acetaminophen-5-325mg-tablet', 20, 1),
  ]);
  await writeDocuments('plans', plans);
  await writeDocuments('symptoms', [buildSymptom({ userId, term: 'Dizziness', at: now })]);
  return account;
}
