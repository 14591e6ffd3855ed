import { LABEL_SET_ID } from './catalog.js';

export const LABELS = {
  main: { setId: LABEL_SET_ID, title: 'Examplin', version: 1, date: '2026-12-01' },
};

/** `amount` is a number or `[low, high]`. */
export function buildFigure(amount, unit, fields = {}) {
  const value = Array.isArray(amount) ? { low: amount[0], high: amount[1] } : { value: amount };
  return { ...value, unit, source: 'main#dosage_and_administration', ...fields };
}

export function buildRegimen({ doseMg = 400, ...fields } = {}) {
  return { kinds: ['lowest', 'usual'], dose: buildFigure(doseMg, 'mg'), intervalH: 8, ...fields };
}

/** The figures of a drug with ka 1.5/h, ke 0.2/h and a volume of 0.7 L/kg. */
export function buildModelEntry(fields = {}) {
  return {
    release: 'immediate',
    timeToPeak: buildFigure(1.55, 'h'),
    studies: [{ doseMg: 400, peak: buildFigure(5.99, 'mg/L') }],
    effectDuration: buildFigure(6, 'h'),
    ...fields,
  };
}

/** `kinetics` is merged into the default kinetics. */
export function buildIngredientFile({ id = 'examplin', kinetics, ...fields } = {}) {
  return {
    filePath: `ingredients/${id}.json`,
    id,
    name: 'Examplin',
    category: 'Pain reliever',
    classIds: [],
    effectType: 'immediate',
    labels: LABELS,
    use: 'Relieves mild to moderate pain.',
    usualDose: '400 mg up to three times a day.',
    warnings: [],
    limits: {},
    conditions: [],
    halfLife: buildFigure(3.466, 'h'),
    kinetics: { analyte: id, models: [buildModelEntry()], ...kinetics },
    regimens: [buildRegimen()],
    products: [{ form: 'tablet', strengths: [400] }],
    ...fields,
  };
}

/** The result of `readCatalogFiles`. */
export function buildCatalogFiles(fields = {}) {
  return {
    ingredientFiles: [buildIngredientFile()],
    combinationFiles: [],
    interactionFiles: [],
    classes: [],
    publications: [],
    symptomTerms: [],
    errors: [],
    ...fields,
  };
}
