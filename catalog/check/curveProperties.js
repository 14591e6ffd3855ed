import { HOUR_MS, sampleConcentration } from '@dosewave/domain';
import { getDurationH } from '../build/figures.js';
import { listLabelledRegimens } from './labelledRegimens.js';
import { createReferencePatient, simulateRegimen, START_AT } from './referencePatient.js';

const SAMPLES_PER_HOUR = 6;
const MAX_FOLD_ERROR = 2;

function listModelledRegimens(catalog, file, kind) {
  if (!file.kinetics) return [];
  return listLabelledRegimens(catalog, file)
    .filter(({ kinds }) => kinds.includes(kind))
    .flatMap(({ description, variants }) => {
      const variant = variants.find(({ drug }) => drug.covered);
      const model = variant && catalog.getModel(file.id, variant.release);
      return model ? { ...variant, model, description } : [];
    });
}

/** Lists the usual regimens whose level never reaches the mec. */
export function findIneffectiveRegimens(catalog, file) {
  const patient = createReferencePatient(catalog);
  const reachesBand = ({ ingredientId, windows }) => ingredientId === file.id && windows.length > 0;
  return listModelledRegimens(catalog, file, 'usual')
    .filter((regimen) => !simulateRegimen(patient, regimen).curves.some(reachesBand))
    .map(({ description }) => `${description} does not reach the mec`);
}

/** Samples a week, since a window may outlast the 48 h that a simulation covers. */
function getWindowH(catalog, { model, amountMg }) {
  const samples = sampleConcentration({
    model,
    profile: createReferencePatient(catalog).profile,
    doses: [{ at: START_AT, doseMg: amountMg }],
    startAt: START_AT,
    endAt: START_AT + 168 * HOUR_MS,
  });
  return (
    samples.filter((sample) => sample.concentrationMgL >= model.mecMgL).length / SAMPLES_PER_HOUR
  );
}

/** Lists the regimens of `kind` whose single dose has a window not within 2-fold of the label's. */
export function listWindowDeviations(catalog, file, kind) {
  if (file.effectType !== 'immediate') return [];
  return listModelledRegimens(catalog, file, kind).flatMap((regimen) => {
    const { description, release } = regimen;
    const { effectDuration } = file.kinetics.models.find((model) => model.release === release);
    const [shortestH, longestH] = ['low', 'high'].map((bound) =>
      getDurationH(effectDuration, bound),
    );
    const windowH = getWindowH(catalog, regimen);
    const isTooShort = windowH < shortestH / MAX_FOLD_ERROR;
    if (!isTooShort && windowH <= longestH * MAX_FOLD_ERROR) return [];
    const message = `${description} works for ${windowH.toFixed(1)} h, labelled ${shortestH}-${longestH} h`;
    return { isTooShort, message };
  });
}

/**
 * A label gives one duration for all doses, although each doubling adds a half-life. So the 2-fold
 * bound must hold for the weakest of the lowest doses, and any other dose may only last longer.
 */
export function findImplausibleWindows(catalog, file) {
  const lowestDeviations = listWindowDeviations(catalog, file, 'lowest');
  const lowestCount = listModelledRegimens(catalog, file, 'lowest').length;
  return [
    ...(lowestDeviations.length === lowestCount ? lowestDeviations : []),
    ...listWindowDeviations(catalog, file, 'usual').filter(({ isTooShort }) => isTooShort),
  ].map(({ message }) => message);
}
