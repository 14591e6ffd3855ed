import { createDrugBuilder } from './createDrugBuilder.js';
import { findDuplicate } from './findDuplicate.js';

const PRODUCT_TYPES = ['HUMAN PRESCRIPTION DRUG', 'HUMAN OTC DRUG'];

/** Returns why a result of `parseLabel` can add nothing, or null if its products decide. */
export function getLabelSkipReason(label) {
  if (!label) return 'invalidRecord';
  if (label.productTypes.length === 0 || label.routes.length === 0) return 'noProductData';
  if (!label.productTypes.some((type) => PRODUCT_TYPES.includes(type))) return 'notHumanDrug';
  if (!label.routes.includes('ORAL')) return 'notOral';
  return label.isOriginalPackager ? null : 'repackager';
}

/** Returns `{ label, drugs, skipReason }` for each label. `skipReason` applies if it has no drug. */
export function buildCandidates({ catalog, labels, productRecords }) {
  const buildDrug = createDrugBuilder(catalog);
  return labels.map((label) => {
    const results = productRecords
      .filter((record) => record.openfda?.spl_set_id?.includes(label.setId))
      .map((record) => buildDrug(label.setId, record));
    const drugs = results.flatMap(({ drug }) => drug ?? []);
    return { label, drugs, skipReason: results[0]?.skipReason ?? 'noProducts' };
  });
}

/**
 * Selects the drugs of `candidates` that `listedDrugs` lacks. Returns them as `changedDrugs`, with
 * imported drugs that gained a brand name, and `outcomes`: `{ label, addedCount, skipReason }`.
 */
export function selectNewDrugs({ candidates, listedDrugs }) {
  const drugsById = new Map(listedDrugs.map((drug) => [drug.id, drug]));
  const changedIds = new Set();

  function storeDrug(drug) {
    drugsById.set(drug.id, drug);
    changedIds.add(drug.id);
  }

  function mergeDrug(drug) {
    const groupDrugs = [...drugsById.values()].filter(({ groupId }) => groupId === drug.groupId);
    const duplicate = findDuplicate(groupDrugs, drug);
    if (!duplicate) {
      storeDrug(drug);
    } else if (duplicate.isImported && duplicate.brandNames.length < drug.brandNames.length) {
      storeDrug({ ...duplicate, brandNames: drug.brandNames });
    }
  }

  const outcomes = candidates.map(({ label, drugs, skipReason }) => {
    if (drugs.length === 0) return { label, addedCount: 0, skipReason };
    const previousCount = drugsById.size;
    drugs.forEach(mergeDrug);
    const addedCount = drugsById.size - previousCount;
    return { label, addedCount, skipReason: addedCount === 0 ? 'alreadyListed' : null };
  });
  return { outcomes, changedDrugs: [...changedIds].map((id) => drugsById.get(id)) };
}
