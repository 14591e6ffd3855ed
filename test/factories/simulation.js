import { createCatalog, evaluateDose, expandPlans, HOUR_MS } from '@dosewave/domain';
import { buildDrug, buildFixtureSnapshot, buildIngredient } from './catalog.js';
import { getParisAt } from './instants.js';
import { buildIntake, buildOccurrenceIntake, buildProfile, USER_ID } from './records.js';

/** Tuesday 12 January 2027, 12:00 in Paris. */
export const NOW = getParisAt('01-12 12:00');

export const [DRUG_A, DRUG_B, DRUG_C, DRUG_D, DRUG_E] = [...'abcde'].map(
  (letter) => `drug-${letter}-400mg-tablet`,
);

function getRecordKey({ id, ingredientId, release, term }) {
  return id ?? [ingredientId, release, term].join();
}

/** The fixture catalog, in which each given record is added or replaces the one with its key. */
export function buildFixtureCatalog(recordsByCollection = {}) {
  const snapshot = buildFixtureSnapshot();
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    const entries = [...snapshot[collection], ...records].map((record) => [
      getRecordKey(record),
      record,
    ]);
    snapshot[collection] = [...new Map(entries).values()];
  }
  return createCatalog(snapshot);
}

/** The fixture catalog with other `limits` for Drug A, which is uncovered so that they alone decide. */
export function buildCatalogWithLimits(limits, drugFields) {
  return buildFixtureCatalog({
    ingredients: [buildIngredient({ limits })],
    drugs: [buildDrug({ covered: false, ...drugFields })],
  });
}

/** The fixture catalog, last updated 25 months before NOW. */
export function buildExpiredCatalog() {
  return {
    ...buildFixtureCatalog(),
    deviceInfo: { lastContentUpdate: '2024-12-12', version: '1' },
  };
}

/** The arguments that the domain's simulations share: a 70 kg adult with no records, at NOW. */
export function buildPatientRecords(overrides = {}) {
  return {
    catalog: buildFixtureCatalog(),
    userId: USER_ID,
    profile: buildProfile(),
    intakes: [],
    plans: [],
    now: NOW,
    ...overrides,
  };
}

/** The arguments of `simulateDose`; by default for 400 mg of Drug A at `now`. */
export function buildDoseArguments({ dose, ...overrides } = {}) {
  const records = buildPatientRecords(overrides);
  return { ...records, dose: { drugId: DRUG_A, doseMg: 400, at: records.now, ...dose } };
}

/** An unplanned intake `elapsedH` hours before NOW. */
export function buildEarlierIntake(elapsedH, overrides = {}) {
  return buildIntake({ at: NOW - Math.round(elapsedH * HOUR_MS), ...overrides });
}

/** The intakes of a patient who took every dose of `plans` on time before `endAt`. */
export function buildPlanIntakes(plans, endAt = NOW) {
  return expandPlans({ plans, startAt: 0, endAt }).map((dose) => buildOccurrenceIntake(dose));
}

/** Evaluates a dose and returns the severity of each finding, by rule. */
export function getSeveritiesByRule(overrides) {
  const { findings } = evaluateDose(buildDoseArguments(overrides));
  return Object.fromEntries(findings.map(({ rule, severity }) => [rule, severity]).reverse());
}
