import { memoize } from '../collections.js';
import { assertFiniteDose, getSystemicIngredients } from '../curve/doses.js';
import { getAgeYears } from '../time/index.js';

/** True for the stored intake that `dose` edits, and for the pending occurrence that it answers. */
function isSameDose(dose, otherDose) {
  if (dose.id && otherDose.id === dose.id) return true;
  return (
    otherDose.status === 'planned' &&
    otherDose.planId === dose.planId &&
    otherDose.plannedAt === dose.plannedAt
  );
}

/**
 * Gathers what the checks read about one dose. It has one exposure for each systemic ingredient:
 * the dose's share of it, and its taken (the dose included), assumed and planned doses by time.
 *
 * @param {object} patient `{ catalog, profile, plans, timeline, isHistoryComplete }`
 * @param {boolean} [options.assumesAdherence] Counts planned doses as taken.
 * @param {Function} [options.includesDose] Selects the other doses that count.
 * @param {Function} [options.includesPlan] Selects the plans that count as in use.
 */
export function createDoseContext(patient, dose, options = {}) {
  const { catalog, profile, timeline } = patient;
  const {
    assumesAdherence = false,
    includesDose = () => true,
    includesPlan = () => true,
  } = options;
  assertFiniteDose(dose);
  const drug = catalog.getDrug(dose.drugId);
  const ageYears = profile ? Math.max(0, getAgeYears(profile.birthDate, dose.at)) : null;
  if (profile && !Number.isFinite(ageYears + profile.weightKg)) {
    throw new RangeError('profile.birthDate and profile.weightKg must give finite numbers');
  }

  const getOtherDoses = memoize((ingredient) =>
    timeline
      .getDoses(ingredient)
      .filter((other) => !isSameDose(dose, other) && includesDose(other)),
  );
  const getPlanPeriods = (ingredient) =>
    timeline.getPlanPeriods(ingredient).filter(({ plan }) => includesPlan(plan));

  const exposures = getSystemicIngredients(catalog, drug).map((ingredient) => {
    const [ownDose] = timeline.createDoses({
      drug,
      ingredient,
      records: [dose],
      status: 'simulated',
    });
    const getDoses = (status) =>
      getOtherDoses(ingredient).filter((other) => other.status === status);
    const takenDoses = [
      ...getDoses('taken'),
      ...(assumesAdherence ? getDoses('planned') : []),
      ownDose,
    ];
    return {
      ingredient,
      dose: ownDose,
      takenDoses: takenDoses.sort((first, second) => first.at - second.at),
      assumedDoses: getDoses('assumed'),
      plannedDoses: assumesAdherence ? [] : getDoses('planned'),
      planPeriods: getPlanPeriods(ingredient),
    };
  });

  return { ...patient, dose, drug, ageYears, exposures, getOtherDoses, getPlanPeriods };
}
