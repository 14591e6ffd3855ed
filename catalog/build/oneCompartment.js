/**
 * Closed forms of the one-compartment model, for fitting. A level is in mg: divide it by the
 * apparent volume (V/F, in L) for mg/L. `rates` is `{ ka, ke }` in 1/h, with `ka !== ke`.
 */

export const REFERENCE_WEIGHT_KG = 70;

const BISECTION_STEP_COUNT = 60;

export function getTimeToPeakH({ ka, ke }) {
  return Math.log(ka / ke) / (ka - ke);
}

/** Returns the `ka` at which one dose peaks after `timeToPeakH`, which falls as `ka` rises. */
export function solveAbsorptionRate({ ke, timeToPeakH }) {
  let lowKa = 1e-9;
  let highKa = 1e3;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const ka = Math.sqrt(lowKa * highKa);
    if (getTimeToPeakH({ ka, ke }) > timeToPeakH) lowKa = ka;
    else highKa = ka;
  }
  return lowKa;
}

/** The sum of e^(-rate·t) over all doses at the time of the last. No `intervalH` means one dose. */
export function getAccumulationFactor(rate, { intervalH, doseCount = Infinity }) {
  if (!intervalH) return 1;
  return Math.expm1(-rate * intervalH * doseCount) / Math.expm1(-rate * intervalH);
}

/** Returns the level `elapsedH` after the last dose of `regimen`. */
export function getLevelMg({ ka, ke }, regimen, elapsedH) {
  const getTerm = (rate) => getAccumulationFactor(rate, regimen) * Math.exp(-rate * elapsedH);
  return ((regimen.doseMg * ka) / (ka - ke)) * (getTerm(ke) - getTerm(ka));
}

/** Returns the highest level after the last dose of `regimen`. */
export function getPeakLevelMg({ ka, ke }, regimen) {
  const getSlope = (rate) => rate * getAccumulationFactor(rate, regimen);
  const peakH = Math.log(getSlope(ka) / getSlope(ke)) / (ka - ke);
  return getLevelMg({ ka, ke }, regimen, peakH);
}

/** Returns the time after one dose at which its level equals the level `windowH` later. */
export function getWindowStartH({ ka, ke }, windowH) {
  return Math.log(Math.expm1(-ka * windowH) / Math.expm1(-ke * windowH)) / (ka - ke);
}
