import {
  buildCustomDrug,
  buildIntake,
  buildInventory,
  buildPlan,
  buildProfile,
  buildSymptom,
  buildUser,
  USER_ID,
} from './records.js';

const CREATED_AT = Date.parse('2027-01-25T12:00:00+01:00');

export function buildHcp(overrides) {
  return buildUser({
    id: 'hcp1',
    role: 'hcp',
    email: 'hcp@example.com',
    displayName: 'Professional A',
    hcpStatus: 'verified',
    licenceNumber: 'TEST-0001',
    specialty: 'General practice',
    ...overrides,
  });
}

/** An active link to the professional of `buildHcp`, made on 25 January 2027. */
export function buildCareLink({
  patientId = USER_ID,
  hcpEmail = 'hcp@example.com',
  summary = {},
  ...overrides
} = {}) {
  return {
    id: `${patientId}_${hcpEmail}`,
    patientId,
    hcpEmail,
    hcpId: 'hcp1',
    hcpName: 'Professional A',
    hcpSpecialty: 'General practice',
    status: 'active',
    mailStatus: 'sent',
    createdAt: CREATED_AT,
    expiresAt: Date.parse('2027-02-08T12:00:00+01:00'),
    activatedAt: CREATED_AT,
    hcpViewedAt: null,
    unviewedAlertIds: [],
    sharedAlertIds: [],
    summary: summary && {
      patientName: 'Patient A',
      lastSyncedAt: CREATED_AT,
      proposalCount: 0,
      openAlertCount: summary.alerts?.length ?? 0,
      alerts: [],
      ...summary,
    },
    ...overrides,
  };
}

export function buildInvite(overrides) {
  const hcpFields = { hcpId: null, hcpName: null, hcpSpecialty: null, activatedAt: null };
  return buildCareLink({ status: 'invited', summary: null, ...hcpFields, ...overrides });
}

export function buildSummaryAlert(overrides) {
  return {
    id: `${USER_ID}_alert`,
    severity: 'danger',
    title: 'Over the daily limit',
    drugIds: ['drug-a-400mg-tablet'],
    lastOccurredAt: CREATED_AT,
    isUnviewed: false,
    isShared: false,
    ...overrides,
  };
}

/** The fields of a proposal: 400 mg of Drug A daily at 20:00, from 1 February 2027. */
export function buildPlanFields(overrides) {
  return {
    drugId: 'drug-a-400mg-tablet',
    doseMg: 400,
    unitCount: null,
    timesOfDay: ['20:00'],
    startDate: '2027-02-01',
    endDate: null,
    recurrence: { type: 'daily' },
    note: null,
    ...overrides,
  };
}

/** An open proposal of a new plan, by the professional of `buildHcp`. */
export function buildProposal(overrides) {
  return buildPlan({
    ...buildPlanFields(),
    id: `${USER_ID}_proposal`,
    status: 'proposed',
    proposalKind: 'new',
    validFrom: null,
    prescribedBy: 'hcp1',
    prescriberName: 'Professional A',
    createdAt: CREATED_AT,
    ...overrides,
  });
}

/** Returns, by collection, one valid document of each kind that the patient's phone writes. */
export function buildClientDocuments() {
  const addOwner = (idSuffix, fields) => ({
    id: `${USER_ID}_${idSuffix}`,
    userId: USER_ID,
    updatedAt: CREATED_AT,
    ...fields,
  });
  return {
    profiles: buildProfile(),
    plans: buildPlan(),
    intakes: buildIntake(),
    alerts: addOwner('alert', { acknowledged: true, sharedWith: [] }),
    customDrugs: buildCustomDrug(),
    symptoms: buildSymptom(),
    recommendations: addOwner('recommendation', {
      text: 'Text',
      reason: 'Reason',
      createdAt: CREATED_AT,
      dismissed: true,
    }),
    inventories: buildInventory(),
    pushTokens: addOwner('installation', { token: 'token' }),
    tombstones: addOwner('deleted_intakes', {
      collection: 'intakes',
      documentId: `${USER_ID}_deleted`,
    }),
  };
}
