import { formatInSentence } from '../../catalog/index.js';
import { getAgendaDoses, isAnswered, MISSED_AFTER_MS } from '../../plans/index.js';
import { HOUR_MS } from '../../time/index.js';
import { checkInteractions } from '../../verdict/checks/interaction.js';
import { createDoseContext } from '../../verdict/doseContext.js';
import { findEarliestDoseTime } from '../../verdict/index.js';
import { indexPatient } from '../../verdict/indexPatient.js';
import { formatHours, getIngredientName } from '../../verdict/text/names.js';

const LOOK_AHEAD_MS = 4 * HOUR_MS;

function getComingDoses({ plans, intakes, now }) {
  const range = { startAt: now - MISSED_AFTER_MS, endAt: now + LOOK_AHEAD_MS };
  return getAgendaDoses({ plans, intakes, now, ...range })
    .filter((dose) => !isAnswered(dose))
    .map((dose) => ({ ...dose, plannedAt: dose.at, at: Math.max(dose.at, now) }));
}

/** Gives the time from which a coming dose keeps its gap after another drug that was taken. */
export function recommendDelayedDose(records) {
  const { catalog, now, formatDayTime } = records;
  const patient = indexPatient(records, { startAt: now, endAt: now });
  return getComingDoses(records).flatMap((dose) => {
    const context = createDoseContext(patient, dose, {
      includesDose: ({ status }) => status === 'taken',
    });
    const finding = context.exposures
      .flatMap((exposure) => checkInteractions(context, exposure))
      .find(({ rule }) => rule === 'spacing');
    const earliestAt = finding && findEarliestDoseTime({ ...records, dose });
    if (!earliestAt) return [];

    const [name, otherName] = finding.ingredientIds.map((id) =>
      formatInSentence(getIngredientName(catalog, id)),
    );
    return {
      idParts: [dose.id],
      rule: 'delayedDose',
      text: `Wait until ${formatDayTime(earliestAt)} for ${name}`,
      reason: `It needs ${formatHours(finding.minGapH)} after the ${otherName} that you took. ${finding.summary}.`,
      sourceRefs: finding.sourceRefs,
      action: { type: 'simulate', drugId: dose.drugId },
    };
  });
}
