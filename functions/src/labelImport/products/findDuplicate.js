/** Labelers round differently: 20.6 mg for 20 mg, or 650 mg/20.3 mL for 160 mg/5 mL. */
const AMOUNT_TOLERANCE = 0.03;

function isSameAmount(firstMg, secondMg) {
  return Math.abs(firstMg - secondMg) <= AMOUNT_TOLERANCE * Math.max(firstMg, secondMg);
}

/** NDC's terms are coarser than the catalog's: its 'capsule' can be a 'modified capsule'. */
function hasSameForm(listedDrug, drug) {
  if (drug.unitVolumeMl) return Boolean(listedDrug.unitVolumeMl);
  return listedDrug.form.endsWith(drug.form);
}

/** NDC often omits or confuses a modified release, so a curated one matches any release. */
function hasSameRelease(listedDrug, drug) {
  const isCuratedModifiedRelease = !listedDrug.isImported && listedDrug.release !== 'immediate';
  return isCuratedModifiedRelease || listedDrug.release === drug.release;
}

/** Liquids compare by concentration. A strength in mEq or IU has no `amountMg` and matches any. */
function hasSameStrength(listedDrug, drug) {
  // A curated drug's `amountMg` can be converted from the salt that its package prints.
  if (!listedDrug.isImported && listedDrug.strengthText === drug.strengthText) return true;
  const volumeRatio = (listedDrug.unitVolumeMl ?? 1) / (drug.unitVolumeMl ?? 1);
  return listedDrug.ingredients.every(({ ingredientId, amountMg }) => {
    const entry = drug.ingredients.find((other) => other.ingredientId === ingredientId);
    return entry && (amountMg === null || isSameAmount(amountMg, entry.amountMg * volumeRatio));
  });
}

/** Returns the drug among `groupDrugs`, the drugs of its group, that `drug` would repeat. */
export function findDuplicate(groupDrugs, drug) {
  return groupDrugs.find(
    (listedDrug) =>
      listedDrug.id === drug.id ||
      (hasSameRelease(listedDrug, drug) &&
        hasSameForm(listedDrug, drug) &&
        hasSameStrength(listedDrug, drug)),
  );
}
