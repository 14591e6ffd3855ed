import { addDays, DAY_MS, expandPlans, HOUR_MS, MINUTE_MS } from '@dosewave/domain';
import {
  buildCustomDrug,
  buildIntake,
  buildInventory,
  buildOccurrenceIntake,
  buildPlan,
  buildSymptom,
} from '../../test/factories/records.js';
import { writeDocuments } from '../../test/support/emulatorDocuments.js';
import { createPlannedPatient, getTestAt, TEST_DATE } from './plannedPatient.js';

/** The instant at which the records end. Tests set the page's clock to it. */
export const PATTERNS_NOW = getTestAt('14:20');

const startDate = addDays(TEST_DATE, -6);
const PLANS = [
  { drugId: 'metformin-500mg-tablet', doseMg: 500, timesOfDay: ['07:30', '19:00'], startDate },
  { drugId: 'furosemide-40mg-tablet', doseMg: 40, timesOfDay: ['13:00'], startDate },
  { drugId: 'digoxin-125mcg-tablet', doseMg: 0.125, timesOfDay: ['08:00'], startDate },
];

/** The outcomes of successive occurrences: a delay in minutes, `skipped` or `missed`. */
// prettier-ignore
const OUTCOMES = [4, 0, 95, 7, -5, 'missed', 12, 3, 'skipped', 8, 2, 20, 200, 6, 1, 9, 'missed', 5, 0];

function answerOccurrences(plans, userId) {
  return expandPlans({ plans, startAt: 0, endAt: PATTERNS_NOW }).flatMap((dose, index) => {
    const outcome = OUTCOMES[index % OUTCOMES.length];
    if (outcome === 'missed') return [];
    const answer =
      outcome === 'skipped'
        ? { status: outcome }
        : { at: Math.min(dose.at + outcome * MINUTE_MS, PATTERNS_NOW) };
    return buildOccurrenceIntake(dose, { userId, ...answer });
  });
}

/**
 * Creates a patient with a week of late, skipped and missed doses, a digoxin overdose, as-needed
 * doses, symptoms, a custom drug with a long name, and supplies of which one was counted a year ago.
 */
export async function createPatientWithPatterns() {
  const { account, plans } = await createPlannedPatient(PLANS);
  const userId = account.uid;
  const getEarlierAt = (elapsedH) => PATTERNS_NOW - elapsedH * HOUR_MS;
  const name = 'Magnesium glycinate with vitamin B6 and valerian root extract';
  const customDrug = buildCustomDrug({ userId, name, form: 'capsule' });
  const customPlan = buildPlan({
    userId,
    drugId: customDrug.id,
    doseMg: null,
    unitCount: 2,
    timesOfDay: ['22:00'],
    startDate: addDays(TEST_DATE, -3),
  });

  await writeDocuments('customDrugs', [customDrug]);
  await writeDocuments('plans', [customPlan]);
  await writeDocuments('intakes', [
    ...answerOccurrences([...plans, customPlan], userId),
    ...[3, 44, 50, 120].map((elapsedH) =>
      buildIntake({ userId, drugId: 'ibuprofen-200mg-tablet', at: getEarlierAt(elapsedH) }),
    ),
    buildIntake({ userId, drugId: PLANS[2].drugId, doseMg: 1.25, at: getEarlierAt(70) }),
  ]);
  await writeDocuments(
    'symptoms',
    [45, 66, 68].map((elapsedH) => buildSymptom({ userId, at: getEarlierAt(elapsedH) })),
  );
  await writeDocuments(
    'inventories',
    [
      { drugId: PLANS[0].drugId, unitCount: 9 },
      { drugId: PLANS[1].drugId, unitCount: 30, countedAt: PATTERNS_NOW - 365 * DAY_MS },
      { drugId: customDrug.id, unitCount: 120 },
      { drugId: 'ibuprofen-200mg-tablet', unitCount: 16 },
    ].map((fields) => buildInventory({ userId, countedAt: PATTERNS_NOW, ...fields })),
  );
  return account;
}
