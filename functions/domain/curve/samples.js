import { HOUR_MS } from '../time/index.js';
import { sampleConcentration } from './sampleConcentration.js';

/** The period that a simulation covers after a dose. */
export const HORIZON_MS = 48 * HOUR_MS;

/** The fraction of `mecMgL` above which an ingredient counts as present in the body. */
export const ACTIVE_MEC_FRACTION = 0.1;

/** Returns the sum of two series that have the same sample times. */
function addSamples(samples, otherSamples) {
  return samples.map(({ at, concentrationMgL }, index) => ({
    at,
    concentrationMgL: concentrationMgL + otherSamples[index].concentrationMgL,
  }));
}

/**
 * Samples one ingredient's doses, summed over the models of their releases. Doses with no model
 * are left out. `model` is any model of the ingredient; it gives the zero series for no doses.
 */
export function sampleIngredient({ model, profile, doses, startAt, endAt }) {
  const dosesByModel = new Map([[model, []]]);
  for (const dose of doses) {
    if (dose.model === null) continue;
    if (!dosesByModel.has(dose.model)) dosesByModel.set(dose.model, []);
    dosesByModel.get(dose.model).push({ at: dose.at, doseMg: dose.amountMg });
  }
  return [...dosesByModel]
    .map(([releaseModel, releaseDoses]) =>
      sampleConcentration({ model: releaseModel, profile, doses: releaseDoses, startAt, endAt }),
    )
    .reduce(addSamples);
}

/** Returns the sample with the highest concentration. */
export function getPeak(samples) {
  return samples.reduce((peak, sample) =>
    sample.concentrationMgL > peak.concentrationMgL ? sample : peak,
  );
}

function interpolateCrossing(before, after, thresholdMgL) {
  const fraction =
    (thresholdMgL - before.concentrationMgL) / (after.concentrationMgL - before.concentrationMgL);
  return Math.round(before.at + fraction * (after.at - before.at));
}

/**
 * Returns the periods `[{ startAt, endAt }]` at or above `thresholdMgL`, with interpolated ends.
 * `endAt` is null for a period that outlasts the samples.
 */
export function getWindows(samples, thresholdMgL) {
  let wasAbove = samples[0].concentrationMgL >= thresholdMgL;
  const windows = wasAbove ? [{ startAt: samples[0].at, endAt: null }] : [];
  samples.forEach((sample, index) => {
    const isAbove = sample.concentrationMgL >= thresholdMgL;
    if (isAbove === wasAbove) return;
    const crossingAt = interpolateCrossing(samples[index - 1], sample, thresholdMgL);
    if (isAbove) windows.push({ startAt: crossingAt, endAt: null });
    else windows.at(-1).endAt = crossingAt;
    wasAbove = isAbove;
  });
  return windows;
}

/** Returns the window that contains `at`, else the next one, else null. */
export function findCurrentOrNextWindow(windows, at) {
  return windows.find(({ endAt }) => endAt === null || endAt >= at) ?? null;
}
