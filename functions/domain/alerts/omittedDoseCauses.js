import { formatInSentence } from '../catalog/index.js';
import { getSystemicIngredients } from '../curve/doses.js';
import { HORIZON_MS, sampleIngredient } from '../curve/samples.js';
import { formatDrugDose } from '../input/index.js';
import { findNextOccurrence } from '../plans/index.js';

/** Returns a cause if an agenda dose is missed. The text allows that it may have been taken. */
export function getMissedCauses({ catalog }, agendaDose) {
  if (agendaDose.status !== 'missed') return [];
  const drug = catalog.getDrug(agendaDose.drugId);
  const doseName = drug ? formatDrugDose({ ...agendaDose, drug }) : 'one of your medicines';
  return [
    {
      idParts: ['missed', agendaDose.id],
      at: agendaDose.missedAt,
      plannedAt: agendaDose.at,
      kind: 'missed',
      severity: 'caution',
      title: 'No dose recorded',
      message: `This dose has not been marked as taken or skipped: ${doseName}.`,
      advice:
        'If you took it, mark it in the Agenda. If not, check the label or ask your pharmacist what to do.',
      drugIds: [agendaDose.drugId],
      sourceRefs: [],
    },
  ];
}

/** True if the level stays at its mec until the next occurrence with the dose, but not without. */
function dropsBelowMec({ profile, timeline }, { ingredient, omittedDose, endAt }) {
  const { model, at } = omittedDose;
  if (!model) return false;
  const staysAtMec = (doses) =>
    sampleIngredient({ model, profile, doses, startAt: at, endAt }).every(
      ({ concentrationMgL }) => concentrationMgL >= model.mecMgL,
    );
  const doses = timeline.getDoses(ingredient);
  return !staysAtMec(doses) && staysAtMec([...doses, omittedDose]);
}

/** Returns a cause for each ingredient that a skipped or missed dose takes below its mec. */
export function getSubtherapeuticCauses(patient, agendaDose) {
  const { catalog, timeline } = patient;
  const { drugId, status, at, missedAt } = agendaDose;
  const drug = catalog.getDrug(drugId);
  const nextOccurrence = findNextOccurrence({ plans: timeline.getSeriesPlans(drugId), at: at + 1 });
  if (!nextOccurrence) return [];
  const endAt = Math.min(nextOccurrence.at, at + HORIZON_MS);

  return getSystemicIngredients(catalog, drug)
    .filter((ingredient) => {
      const [omittedDose] = timeline.createDoses({
        drug,
        ingredient,
        records: [agendaDose],
        status,
      });
      return dropsBelowMec(patient, { ingredient, omittedDose, endAt });
    })
    .map((ingredient) => ({
      idParts: ['subtherapeutic', ingredient.id, agendaDose.id],
      at: status === 'missed' ? missedAt : at,
      plannedAt: at,
      kind: 'subtherapeutic',
      severity: 'info',
      title: `${ingredient.name} level may be low`,
      message: `Without the ${status === 'missed' ? 'unrecorded' : 'skipped'} dose, ${formatInSentence(ingredient.name)} is estimated to fall below its usual range before the next one.`,
      advice: 'Ask your pharmacist before you change anything to make up for it.',
      drugIds: [drugId],
      sourceRefs: catalog.getModel(ingredient.id, drug.release).sourceRefs,
    }));
}
