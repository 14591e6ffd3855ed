import { HOUR_MS, MINUTE_MS } from '../time/index.js';
import { getEliminationRate, getTerminalHalfLifeH } from './eliminationRate.js';

const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;
const EQUAL_RATE_TOLERANCE = 0.01;
const NEGLIGIBLE_HALF_LIFE_COUNT = 30;

/** Returns the one-compartment model's response to 1 mg, as functions of the elapsed hours. */
function createUnitResponse(model, profile) {
  const { ka } = model;
  const ke = getEliminationRate(model, profile);
  const scale = (model.bioavail * ka) / (model.vdLPerKg * profile.weightKg);
  const hasEqualRates = Math.abs(ka - ke) / ke < EQUAL_RATE_TOLERANCE;
  const absorptionRate = hasEqualRates ? ke : ka;

  return {
    getConcentrationMgL: (elapsedH) =>
      hasEqualRates
        ? scale * elapsedH * Math.exp(-ke * elapsedH)
        : (scale * (Math.exp(-ke * elapsedH) - Math.exp(-ka * elapsedH))) / (ka - ke),
    getUnabsorbedFraction: (elapsedH) => Math.exp(-absorptionRate * elapsedH),
    getRetainedFraction: (elapsedH) => Math.exp(-ke * elapsedH),
  };
}

/** Returns the doses from `oldestAt` on, latest first. */
function selectDoses(doses, oldestAt) {
  // The negated comparison keeps an `at` of NaN, so that it is rejected and not ignored.
  const selectedDoses = doses.filter((dose) => !(dose.at < oldestAt));
  if (!selectedDoses.every(({ at }) => Number.isFinite(at))) {
    throw new RangeError('doses must each have a finite at');
  }
  return selectedDoses.sort((first, second) => second.at - first.at);
}

/**
 * Samples the summed concentration of `doses` (`[{ at, doseMg }]`, in any order) every 10 min from
 * `startAt` to `endAt`, both included.
 *
 * The concentration and the unabsorbed amount at one sample determine both at the next exactly, so
 * the cost is linear in doses plus samples.
 */
export function sampleConcentration({ model, profile, doses, startAt, endAt }) {
  const response = createUnitResponse(model, profile);
  const intervalH = SAMPLE_INTERVAL_MS / HOUR_MS;
  const retainedFraction = response.getRetainedFraction(intervalH);
  const unabsorbedFraction = response.getUnabsorbedFraction(intervalH);
  const absorbedMgLPerMg = response.getConcentrationMgL(intervalH);

  const oldestAt =
    startAt - NEGLIGIBLE_HALF_LIFE_COUNT * getTerminalHalfLifeH(model, profile) * HOUR_MS;
  const remainingDoses = selectDoses(doses, oldestAt);
  const getNextDoseAt = () => remainingDoses.at(-1)?.at ?? Infinity;

  const samples = [];
  let concentrationMgL = 0;
  let unabsorbedMg = 0;
  let nextDoseAt = getNextDoseAt();
  for (let at = startAt; at <= endAt; at += SAMPLE_INTERVAL_MS) {
    concentrationMgL = concentrationMgL * retainedFraction + unabsorbedMg * absorbedMgLPerMg;
    unabsorbedMg *= unabsorbedFraction;
    while (nextDoseAt <= at) {
      const { doseMg } = remainingDoses.pop();
      const elapsedH = (at - nextDoseAt) / HOUR_MS;
      concentrationMgL += doseMg * response.getConcentrationMgL(elapsedH);
      unabsorbedMg += doseMg * response.getUnabsorbedFraction(elapsedH);
      nextDoseAt = getNextDoseAt();
    }
    samples.push({ at, concentrationMgL });
  }

  // A non-finite value propagates through the recurrence, so the last one covers all samples.
  if (!Number.isFinite(concentrationMgL)) {
    throw new RangeError(
      `model, profile and doses must give a finite concentrationMgL, received ${concentrationMgL}`,
    );
  }
  if (samples.at(-1).at < endAt) {
    samples.push(...sampleConcentration({ model, profile, doses, startAt: endAt, endAt }));
  }
  return samples;
}
