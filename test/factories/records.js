export const USER_ID = 'patient1';
export const TIME_ZONE = 'Europe/Paris';

const DRUG_ID = 'drug-a-400mg-tablet';
const CREATED_AT = Date.parse('2027-01-01T00:00:00+01:00');

export function buildUser(overrides = {}) {
  return {
    id: USER_ID,
    role: 'patient',
    email: 'patient@example.com',
    displayName: 'Test Patient',
    hcpStatus: null,
    licenceNumber: null,
    specialty: null,
    accountStatus: 'active',
    noticeAcceptedAt: CREATED_AT,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastSyncedAt: null,
    ...overrides,
    settings: {
      remindersEnabled: true,
      showDrugNames: false,
      unitSystem: 'metric',
      ...overrides.settings,
    },
  };
}

/** A healthy adult of 70 kg with no recorded creatinine clearance. */
export function buildProfile({ userId = USER_ID, ...overrides } = {}) {
  return {
    id: userId,
    userId,
    sex: 'female',
    birthDate: '1987-01-01',
    weightKg: 70,
    weightUpdatedAt: CREATED_AT,
    heightCm: 170,
    crClMlMin: null,
    smoker: false,
    pregnant: false,
    hepatic: 'none',
    allergyIds: [],
    timeZone: TIME_ZONE,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/**
 * 400 mg of Drug A daily at 08:00 in Paris, from 1 January 2027. The default id derives from
 * `drugId`, so two plans of one drug need their own ids.
 */
export function buildPlan({
  userId = USER_ID,
  drugId = DRUG_ID,
  seriesId,
  id = seriesId ?? `${userId}_plan-${drugId}`,
  ...overrides
} = {}) {
  return {
    id,
    userId,
    seriesId: seriesId ?? id,
    previousPlanId: null,
    taperId: null,
    drugId,
    doseMg: 400,
    unitCount: null,
    timesOfDay: ['08:00'],
    startDate: '2027-01-01',
    endDate: null,
    recurrence: { type: 'daily' },
    timeZone: TIME_ZONE,
    validFrom: CREATED_AT,
    validUntil: null,
    takenSinceDate: null,
    status: 'active',
    prescribedBy: null,
    prescriberName: null,
    isPrescribed: false,
    endReason: null,
    note: null,
    proposalKind: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAsNeededPlan(overrides) {
  return buildPlan({ recurrence: { type: 'asNeeded' }, timesOfDay: [], ...overrides });
}

/** 400 mg of Drug A, taken off plan. The default id derives from `drugId` and `at`. */
export function buildIntake({
  userId = USER_ID,
  drugId = DRUG_ID,
  at = Date.parse('2027-01-12T08:00:00+01:00'),
  ...overrides
} = {}) {
  return {
    id: `${userId}_intake-${drugId}-${at}`,
    userId,
    drugId,
    doseMg: 400,
    unitCount: null,
    at,
    planId: null,
    plannedAt: null,
    snoozedUntil: null,
    status: 'taken',
    source: 'manual',
    updatedAt: at,
    ...overrides,
  };
}

/** The intake that answers an occurrence from `expandPlans`; by default, taken on time. */
export function buildOccurrenceIntake(occurrence, overrides = {}) {
  const { id, at, planId, drugId, doseMg, unitCount } = occurrence;
  return buildIntake({
    id,
    at,
    planId,
    drugId,
    doseMg,
    unitCount,
    plannedAt: at,
    source: 'agenda',
    ...overrides,
  });
}

/** 10 tablets of Drug A, counted at the start of 1 February 2027. */
export function buildInventory({ userId = USER_ID, drugId = DRUG_ID, ...overrides } = {}) {
  const countedAt = Date.parse('2027-02-01T00:00:00+01:00');
  return {
    id: `${userId}_${drugId}`,
    userId,
    drugId,
    unitCount: 10,
    countedAt,
    refillLeadDays: 7,
    updatedAt: countedAt,
    ...overrides,
  };
}

/** Nausea, logged at `at`. The default id derives from `at`. */
export function buildSymptom({ userId = USER_ID, at = CREATED_AT, ...overrides } = {}) {
  return { id: `${userId}_symptom-${at}`, userId, term: 'Nausea', at, updatedAt: at, ...overrides };
}

export function buildCustomDrug({ userId = USER_ID, ...overrides } = {}) {
  return {
    id: `${userId}_custom`,
    userId,
    name: 'Herbal tea',
    form: 'tablet',
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
