import { createDrugId, formatStrength } from '@dosewave/domain';
import { buildLimits } from './buildLimits.js';

/** The version of the method that derives models from the files. */
const MODEL_VERSION = '1';

/** Normalises each form of a file's strength to `{ strengthsMg, amountsMg, text }`. */
function normalizeStrength(strength) {
  if (typeof strength === 'number') return normalizeStrength([strength]);
  if (Array.isArray(strength)) return { strengthsMg: strength, amountsMg: strength };
  if (!strength.strengthMg) return { strengthsMg: [], amountsMg: [], ...strength };
  return {
    strengthsMg: [strength.strengthMg],
    amountsMg: [strength.amountMg],
    text: strength.text,
  };
}

function buildDrug({ file, product, strength, ingredientFiles }) {
  const { strengthsMg, amountsMg, text } = normalizeStrength(strength);
  const { form, route = 'oral', release = 'immediate', label = 'main', unitVolumeMl } = product;
  if (!file.labels[label]) throw new TypeError(`Product label "${label}" is not a key of labels`);
  const displayUnit = file.displayUnit ?? 'mg';
  const strengthMg = strengthsMg[0] ?? null;
  const strengthText = text ?? formatStrength(strengthsMg, displayUnit, unitVolumeMl);
  const hasModel = ingredientFiles.some(({ kinetics }) =>
    kinetics?.models.some((model) => model.release === release),
  );

  return {
    id: createDrugId({ groupId: file.id, strengthText, release, form }),
    groupId: file.id,
    name: product.name ?? file.name,
    strengthMg,
    strengthText,
    displayUnit,
    form,
    route,
    release,
    effectType: product.effectType ?? ingredientFiles[0].effectType,
    covered: hasModel && route === 'oral' && strengthMg !== null && product.isModelled !== false,
    labelSetId: file.labels[label].setId,
    sourceRef: `${file.labels[label].setId}#dosage_and_administration`,
    modelVersion: MODEL_VERSION,
    brandNames: product.brandNames ?? [],
    unitVolumeMl,
    isOverTheCounter: product.isOverTheCounter ?? false,
    isSystemic: product.isSystemic ?? true,
    isReviewed: product.isReviewed ?? true,
    frequency: product.frequency,
    limits:
      product.limits &&
      buildLimits({
        limits: product.limits,
        labels: file.labels,
        drug: { strengthMg, unitVolumeMl },
      }),
    ingredients: ingredientFiles.map(({ id }, index) => ({
      ingredientId: id,
      amountMg: amountsMg[index] ?? null,
    })),
  };
}

/** Returns one Drug for each strength of each product of an ingredient or combination file. */
export function buildDrugs(file, ingredientFiles) {
  const { category, use, usualDose } = file;
  const description = ingredientFiles.length > 1 ? { category, use, usualDose } : {};
  return file.products.flatMap((product) =>
    product.strengths.map((strength) => ({
      ...buildDrug({ file, product, strength, ingredientFiles }),
      ...description,
    })),
  );
}
