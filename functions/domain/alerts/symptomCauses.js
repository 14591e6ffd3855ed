import { formatInSentence } from '../catalog/index.js';
import { getUniqueValues } from '../collections.js';
import { getActivityReason } from '../curve/activity.js';
import { formatList } from '../text.js';
import { indexPatient } from '../verdict/indexPatient.js';
import { isUrgentSymptom, URGENT_SYMPTOM_ADVICE } from './urgentSymptoms.js';

const USUAL_ADVICE =
  'Tell your prescriber or pharmacist if it lasts or gets worse. If it is severe, get medical help now.';

function matchSymptom({ catalog, profile, timeline }, { term, at }) {
  return timeline.ingredients.flatMap((ingredient) => {
    const sideEffect = catalog
      .getSideEffects(ingredient.id)
      .find((effect) => effect.term.toLowerCase() === term.trim().toLowerCase());
    if (!sideEffect) return [];
    const doses = timeline
      .getDoses(ingredient)
      .filter((dose) => dose.status !== 'planned' && dose.at <= at);
    if (!getActivityReason({ ingredient, profile, doses, at })) return [];
    return {
      ingredientId: ingredient.id,
      name: ingredient.name,
      drugId: doses.at(-1).drug.id,
      frequency: sideEffect.frequency,
    };
  });
}

/**
 * Returns `[{ ingredientId, name, drugId, frequency }]` for the ingredients that were in the body
 * at `symptom.at` and whose label lists `symptom.term`. An expired device matches none.
 */
export function findSymptomMatches({ symptom, ...records }) {
  const patient = indexPatient(records, { startAt: symptom.at, endAt: symptom.at });
  return patient.isExpired ? [] : matchSymptom(patient, symptom);
}

/** Returns a cause if a logged symptom is a listed side effect of an active drug. */
export function getSymptomCauses(patient, symptom) {
  const matches = matchSymptom(patient, symptom);
  if (matches.length === 0) return [];
  const names = matches.map(({ name, frequency }) => `${formatInSentence(name)} (${frequency})`);
  const isCommon = matches.every(({ frequency }) => frequency === 'common');
  const isUrgent = isUrgentSymptom(symptom.term);
  return [
    {
      idParts: ['symptom', symptom.id],
      at: symptom.at,
      kind: 'sideEffect',
      severity: isCommon && !isUrgent ? 'info' : 'caution',
      title: `${symptom.term} may be a side effect`,
      message: `It is listed for ${formatList(names)}. It can also have other causes.`,
      advice: isUrgent ? URGENT_SYMPTOM_ADVICE : USUAL_ADVICE,
      drugIds: getUniqueValues(matches.map(({ drugId }) => drugId)),
      sourceRefs: matches
        .map(({ ingredientId }) => patient.catalog.getIngredient(ingredientId).sourceRef)
        .filter(Boolean),
    },
  ];
}
