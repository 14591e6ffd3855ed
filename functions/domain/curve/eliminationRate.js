const HEPATIC_FACTORS = { none: 1, mild: 1, moderate: 0.75, severe: 0.5 };
const NORMAL_CLEARANCE_ML_MIN = 100;
const MIN_CLEARANCE_RATIO = 0.2;

function getRenalFactor(model, profile) {
  if (!model.renalAdjust) return 1;
  const clearanceRatio = (profile.crClMlMin ?? NORMAL_CLEARANCE_ML_MIN) / NORMAL_CLEARANCE_ML_MIN;
  const clampedRatio = Math.min(1, Math.max(MIN_CLEARANCE_RATIO, clearanceRatio));
  return 1 - (model.renalFraction ?? 1) * (1 - clampedRatio);
}

/** Returns the factors by which the profile scales `model.ke`; 1 means no change. */
export function getEliminationFactors(model, profile) {
  return {
    renalFactor: getRenalFactor(model, profile),
    hepaticFactor: HEPATIC_FACTORS[profile.hepatic],
    smokerFactor: profile.smoker ? (model.smokerKeFactor ?? 1) : 1,
  };
}

/** Returns the elimination rate constant (1/h) after renal, hepatic and smoker scaling. */
export function getEliminationRate(model, profile) {
  const { renalFactor, hepaticFactor, smokerFactor } = getEliminationFactors(model, profile);
  return model.ke * renalFactor * hepaticFactor * smokerFactor;
}

/** Returns the half-life (h) of the slower scaled rate constant, which governs a curve's tail. */
export function getTerminalHalfLifeH(model, profile) {
  return Math.LN2 / Math.min(model.ka, getEliminationRate(model, profile));
}
