import { getLocalTime, HOUR_MS, simulateDose, simulatePlan } from '@dosewave/domain';
import { REFERENCE_WEIGHT_KG } from '../build/oneCompartment.js';

const START_DATE = '2027-01-04';
const STEADY_STATE_DOSE_COUNT = 30;

export const START_AT = Date.parse(`${START_DATE}T00:00:00Z`);

/** Returns the arguments of a simulation for a healthy 40-year-old who takes nothing else. */
export function createReferencePatient(catalog, profileFields = {}) {
  const profile = {
    sex: 'male',
    birthDate: '1987-01-01',
    weightKg: REFERENCE_WEIGHT_KG,
    crClMlMin: null,
    smoker: false,
    pregnant: false,
    hepatic: 'none',
    allergyIds: [],
    ...profileFields,
  };
  return { catalog, profile, intakes: [], plans: [], now: START_AT };
}

/** Returns a plan's schedule for a dosing interval, or `null` if no plan can express it. */
function getSchedule(intervalH) {
  if (intervalH > 24 && intervalH % 24 === 0) {
    return {
      timesOfDay: ['00:00'],
      recurrence: { type: 'interval', intervalDays: intervalH / 24 },
    };
  }
  if (24 % intervalH !== 0) return null;
  const timesOfDay = Array.from({ length: 24 / intervalH }, (_, index) =>
    getLocalTime(index * intervalH * HOUR_MS, 'UTC'),
  );
  return { timesOfDay, recurrence: { type: 'daily' } };
}

function simulateLastDose(patient, { drug, doseMg, intervalH, doseCount }) {
  const intakes = Array.from({ length: doseCount ?? STEADY_STATE_DOSE_COUNT }, (_, index) => ({
    id: `dose-${index}`,
    drugId: drug.id,
    doseMg,
    unitCount: null,
    at: START_AT + index * intervalH * HOUR_MS,
    planId: null,
    status: 'taken',
  }));
  const dose = intakes.pop();
  return simulateDose({ ...patient, intakes, dose, now: dose.at });
}

/** Simulates a regimen to steady state, or to the last dose of a course with a `doseCount`. */
export function simulateRegimen(patient, regimen) {
  const { drug, doseMg, intervalH, doseCount } = regimen;
  const schedule = getSchedule(intervalH);
  if (doseCount || !schedule) return simulateLastDose(patient, regimen);
  const dates = { startDate: START_DATE, endDate: null, timeZone: 'UTC' };
  return simulatePlan({
    ...patient,
    plan: { drugId: drug.id, doseMg, unitCount: null, ...schedule, ...dates },
  });
}
