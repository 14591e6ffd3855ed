import {
  addDays,
  createPlan,
  DEFAULT_REFILL_LEAD_DAYS,
  expandPlan,
  getDayRange,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  MISSED_AFTER_MS,
} from '@dosewave/domain';

const DEFAULT_START_DAYS_AGO = 42;

/** Minutes between each planned time and its intake, in a cycle. Null is a skipped dose. */
const DELAYS_MIN = [
  4,
  -6,
  12,
  2,
  27,
  7,
  -3,
  41,
  9,
  1,
  16,
  null,
  5,
  -9,
  22,
  3,
  11,
  0,
  34,
  6,
  14,
  8,
  2,
];

const INTAKE_DEFAULTS = { unitCount: null, planId: null, plannedAt: null, snoozedUntil: null };

function createDemoPlan({ planTemplate, id, profile, now }) {
  const {
    startDaysAgo = DEFAULT_START_DAYS_AGO,
    dayCount,
    missedDoseCount,
    ...fields
  } = planTemplate;
  const { userId, timeZone } = profile;
  const startDate = addDays(getLocalDate(now, timeZone), -startDaysAgo);
  return createPlan({
    id,
    userId,
    timeZone,
    now: getDayRange(startDate, timeZone).startAt,
    fields: {
      unitCount: null,
      timesOfDay: [],
      recurrence: { type: 'daily' },
      startDate,
      endDate: dayCount ? addDays(startDate, dayCount - 1) : null,
      isPrescribed: 'timesOfDay' in fields,
      note: null,
      ...fields,
    },
  });
}

/** Doses of the last hour stay unanswered, so that they show as due. */
function answerOccurrences({ plan, missedDoseCount = 0, now }) {
  const occurrences = expandPlan({ plan, startAt: plan.validFrom, endAt: now - MISSED_AFTER_MS });
  const answeredCount = occurrences.length - missedDoseCount;
  return occurrences.slice(0, answeredCount).map(({ id, at, planId, drugId, doseMg }, index) => {
    const delayMin = DELAYS_MIN[(answeredCount - index) % DELAYS_MIN.length];
    return {
      ...INTAKE_DEFAULTS,
      id,
      drugId,
      doseMg,
      planId,
      plannedAt: at,
      at: at + (delayMin ?? 0) * MINUTE_MS,
      status: delayMin === null ? 'skipped' : 'taken',
      source: 'agenda',
    };
  });
}

/** Returns the documents of one of `DEMO_PATIENTS` at `now`, by collection, without `userId`. */
export function createDemoRecords(
  { account, plans, intakes = [], symptoms = [], inventories = [], ...patient },
  now,
) {
  const { uid } = account;
  const profile = {
    id: uid,
    userId: uid,
    weightUpdatedAt: now,
    crClMlMin: null,
    smoker: false,
    pregnant: false,
    hepatic: 'none',
    allergyIds: [],
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...patient.profile,
  };
  const planDocuments = plans.map((planTemplate, index) =>
    createDemoPlan({ planTemplate, id: `${uid}_plan${index}`, profile, now }),
  );
  const plannedIntakes = planDocuments.flatMap((plan, index) =>
    answerOccurrences({ plan, missedDoseCount: plans[index].missedDoseCount, now }),
  );
  const manualIntakes = intakes
    .flatMap(({ hoursAgo, ...dose }) =>
      hoursAgo.map((ageH) => ({ ...dose, at: now - ageH * HOUR_MS })),
    )
    .map((dose, index) => ({
      ...INTAKE_DEFAULTS,
      ...dose,
      id: `${uid}_intake${index}`,
      status: 'taken',
      source: 'manual',
    }));

  return {
    profiles: [profile],
    plans: planDocuments,
    intakes: [...plannedIntakes, ...manualIntakes],
    inventories: inventories.map(({ hoursAgo, ...count }) => ({
      ...count,
      id: `${uid}_${count.drugId}`,
      countedAt: now - hoursAgo * HOUR_MS,
      refillLeadDays: DEFAULT_REFILL_LEAD_DAYS,
    })),
    symptoms: symptoms.map(({ term, hoursAgo }, index) => ({
      id: `${uid}_symptom${index}`,
      term,
      at: now - hoursAgo * HOUR_MS,
    })),
  };
}
