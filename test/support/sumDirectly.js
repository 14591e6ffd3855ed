const HOUR_MS = 3_600_000;
const SAMPLE_INTERVAL_MS = 600_000;
const SAMPLE_COUNT = 289;

/**
 * Sums the one-compartment formula over all doses at each of 289 samples, with no profile scaling.
 * It is the reference of the sampler's tests and the baseline of the benchmarks.
 */
export function sumDirectly({ model, profile, doses, startAt }) {
  const { ka, ke, bioavail } = model;
  const volumeL = model.vdLPerKg * profile.weightKg;
  const hasEqualRates = Math.abs(ka - ke) / ke < 0.01;
  const samples = [];
  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex += 1) {
    const at = startAt + sampleIndex * SAMPLE_INTERVAL_MS;
    let concentrationMgL = 0;
    for (let doseIndex = 0; doseIndex < doses.length; doseIndex += 1) {
      const dose = doses[doseIndex];
      const elapsedH = (at - dose.at) / HOUR_MS;
      if (elapsedH < 0) continue;
      const scale = (bioavail * dose.doseMg * ka) / volumeL;
      concentrationMgL += hasEqualRates
        ? scale * elapsedH * Math.exp(-ke * elapsedH)
        : (scale / (ka - ke)) * (Math.exp(-ke * elapsedH) - Math.exp(-ka * elapsedH));
    }
    samples.push({ at, concentrationMgL });
  }
  return samples;
}
