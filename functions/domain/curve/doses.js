/** Returns a record's amount in tablets or other dose units, or null if it cannot be derived. */
export function getUnitCount(drug, { doseMg = null, unitCount = null }) {
  if (doseMg === null) return unitCount;
  return drug.strengthMg ? doseMg / drug.strengthMg : null;
}

/** Returns the ingredients of a drug that reach the bloodstream and that the catalog describes. */
export function getSystemicIngredients(catalog, drug) {
  if (drug === null || drug.isSystemic === false) return [];
  return drug.ingredients
    .map(({ ingredientId }) => catalog.getIngredient(ingredientId))
    .filter((ingredient) => ingredient !== null);
}

/** Throws unless a record has a finite time and a finite, positive amount. */
export function assertFiniteDose({ at, doseMg, unitCount }) {
  const amount = doseMg ?? unitCount;
  if (!Number.isFinite(at) || !Number.isFinite(amount) || amount <= 0) {
    throw new RangeError(
      `at must be finite and doseMg or unitCount positive, received at=${at}, doseMg=${doseMg}, unitCount=${unitCount}`,
    );
  }
}

/**
 * Returns the share of one ingredient in an intake or an occurrence. `unitAmountMg` is the mg of
 * that ingredient in one unit of `drug`; `amountMg` and `model` are null if the amount is unknown.
 */
export function createIngredientDose(record, status, { drug, unitAmountMg, model }) {
  const unitCount = getUnitCount(drug, record);
  const hasAmount = unitCount !== null && unitAmountMg !== null;
  return {
    id: record.id ?? null,
    at: record.at,
    planId: record.planId ?? null,
    plannedAt: record.plannedAt ?? null,
    status,
    drug,
    unitCount,
    amountMg: hasAmount ? unitCount * unitAmountMg : null,
    model: hasAmount ? model : null,
  };
}
