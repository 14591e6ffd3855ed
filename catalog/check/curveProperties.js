import { DAY_MS, sampleConcentration } from '@dosewave/domain';
import { getEffectDurationsH } from '../build/regimens.js';
import { listLabelledRegimens } from './labelledRegimens.js';
import { createReferencePatient, simulateRegimen, START_AT } from './referencePatient.js';

const SAMPLES_PER_HOUR = 6;

function listModelledRegimens(catalog, file, selectedKinds) {
  if (!file.kinetics) return [];
  return listLabelledRegimens(catalog, file)
    .filter(({ kinds }) => kinds.some((kind) => selectedKinds.includes(kind)))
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
  return listModelledRegimens(catalog, file, ['usual'])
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
    endAt: START_AT + 7 * DAY_MS,
  });
  return (
    samples.filter((sample) => sample.concentrationMgL >= model.mecMgL).length / SAMPLES_PER_HOUR
  );
}

/** Lists the lowest and usual regimens whose one dose has a window not within 2-fold of the label's. */
export function findImplausibleWindows(catalog, file) {
  if (file.effectType !== 'immediate') return [];
  return listModelledRegimens(catalog, file, ['lowest', 'usual']).flatMap((regimen) => {
    const modelEntry = file.kinetics.models.find(({ release }) => release === regimen.release);
    const { shortestH, longestH } = getEffectDurationsH(regimen, modelEntry);
    const windowH = getWindowH(catalog, regimen);
    if (windowH >= shortestH && windowH <= longestH) return [];
    return `${regimen.description} has a window of ${windowH.toFixed(1)} h, expected ${shortestH}-${longestH} h`;
  });
}
