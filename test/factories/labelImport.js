import { createRun } from '../../functions/src/labelImport/runDocument.js';
import { buildDrug } from './catalog.js';

/** Returns a set id that no fixture source has. */
export function createSetId(index = 1) {
  return `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
}

/** An openFDA label record of an original packager's oral prescription drug. */
export function buildLabelRecord({ openfda, ...fields } = {}) {
  return {
    set_id: createSetId(),
    version: '1',
    effective_time: '20270115',
    openfda: {
      generic_name: ['DRUG X'],
      product_type: ['HUMAN PRESCRIPTION DRUG'],
      route: ['ORAL'],
      is_original_packager: [true],
      ...openfda,
    },
    ...fields,
  };
}

/** An NDC record of an oral tablet. `strengths` maps each substance name to its strength text. */
export function buildProductRecord({
  setId = createSetId(),
  strengths = { 'DRUG X': '10 mg/1' },
  ...fields
} = {}) {
  return {
    product_ndc: '00000-001',
    dosage_form: 'TABLET',
    route: ['ORAL'],
    marketing_category: 'ANDA',
    product_type: 'HUMAN PRESCRIPTION DRUG',
    active_ingredients: Object.entries(strengths).map(([name, strength]) => ({ name, strength })),
    openfda: { spl_set_id: [setId] },
    ...fields,
  };
}

/** An imported tablet with 200 mg of Drug A and 10 mg of Drug X, which the catalog lacks. */
export function buildImportedCombination() {
  return buildDrug({
    strengthMg: 200,
    strengthText: '200/10 mg',
    covered: false,
    isReviewed: false,
    isImported: true,
    ingredients: [
      { ingredientId: 'drug-a', amountMg: 200 },
      { ingredientId: 'drug-x', amountMg: 10, name: 'Drug X' },
    ],
  });
}

/** A `labelImports` document of a weekly run that succeeded. Counts not given are 0. */
export function buildImportRun({ startedAt, refresh, discovery, ...fields }) {
  const run = createRun({ trigger: 'schedule', now: startedAt });
  return {
    ...run,
    status: 'succeeded',
    refresh: { ...run.refresh, ...refresh },
    discovery: { ...run.discovery, ...discovery },
    ...fields,
  };
}
