import { getUniqueValues, groupBy, memoize } from '../collections.js';
import { getAgendaDoses, getAssumedDoses } from '../plans/index.js';
import { getDrugSeriesPlans } from '../plans/versions.js';
import { HOUR_MS } from '../time/index.js';
import { assertFiniteDose, createIngredientDose, getSystemicIngredients } from './doses.js';
import { findModel, getLookBackMs } from './lookBack.js';
import { getPlanPeriods } from './planPeriods.js';

const PENDING_STATUSES = ['planned', 'due', 'snoozed'];

/** Repeated snoozes can keep an occurrence pending for hours after its planned time. */
const PENDING_LOOK_BACK_MS = 12 * HOUR_MS;

function getPendingOccurrences({ plans, intakes, startAt, endAt, now }) {
  const pendingStartAt = Math.max(startAt, now - PENDING_LOOK_BACK_MS);
  if (endAt <= now) return [];
  return getAgendaDoses({
    plans,
    intakes: intakes.filter((intake) => intake.plannedAt >= pendingStartAt),
    startAt: pendingStartAt,
    endAt,
    now,
    isHistoryComplete: true,
  })
    .filter(({ status }) => PENDING_STATUSES.includes(status))
    .map((occurrence) => ({
      ...occurrence,
      plannedAt: occurrence.at,
      at: Math.max(occurrence.at, now),
    }));
}

/**
 * Indexes by ingredient the doses that can affect `[startAt, endAt]`. A dose's status is `taken`
 * (recorded), `assumed` (before a plan was entered) or `planned` (pending at `now`). Lists are
 * built on first use, so a verdict pays only for the ingredients that it reads.
 */
export function createTimeline({ catalog, profile, intakes, plans, startAt, endAt, now }) {
  const intakesByDrugId = groupBy(intakes, (intake) => intake.drugId);
  const plannedDrugIds = plans.map((plan) => plan.drugId);
  const drugIds = getUniqueValues([...intakesByDrugId.keys(), ...plannedDrugIds]).sort();
  const contentsByIngredient = groupBy(
    drugIds.flatMap((drugId) => {
      const drug = catalog.getDrug(drugId);
      return getSystemicIngredients(catalog, drug).map((ingredient) => ({ drug, ingredient }));
    }),
    ({ ingredient }) => ingredient,
  );

  const getSeriesPlans = (drugId) => getDrugSeriesPlans(plans, [drugId]);

  const getRecords = memoize((drugId) => {
    const range = { startAt: startAt - getLookBackMs({ catalog, profile, drugId }), endAt };
    const seriesPlans = getSeriesPlans(drugId);
    const drugIntakes = intakesByDrugId.get(drugId) ?? [];
    // The negated comparison keeps a non-finite `at`, so that the assertion rejects it.
    const takenIntakes = drugIntakes.filter(
      (intake) => !(intake.at < range.startAt) && intake.status === 'taken',
    );
    takenIntakes.forEach(assertFiniteDose);
    const isOfDrug = (occurrence) => occurrence.drugId === drugId;
    const query = { ...range, plans: seriesPlans, intakes: drugIntakes, now };
    return {
      taken: takenIntakes,
      assumed: getAssumedDoses(query).filter(isOfDrug),
      planned: getPendingOccurrences(query).filter(isOfDrug),
    };
  });

  function createDoses({ drug, ingredient, records, status }) {
    const content = drug.ingredients.find(({ ingredientId }) => ingredientId === ingredient.id);
    const product = {
      drug,
      unitAmountMg: content.amountMg ?? null,
      model: findModel({ catalog, profile, drug, ingredientId: ingredient.id }),
    };
    return records.map((record) => createIngredientDose(record, status, product));
  }

  const getDrugs = (ingredient) =>
    (contentsByIngredient.get(ingredient) ?? []).map(({ drug }) => drug);

  return {
    drugIds,
    ingredients: [...contentsByIngredient.keys()],
    createDoses,
    getRecords,
    getSeriesPlans,
    getPlanPeriods: memoize((ingredient) =>
      getDrugs(ingredient).flatMap((drug) => getPlanPeriods(getSeriesPlans(drug.id), drug)),
    ),
    getDoses: memoize((ingredient) =>
      getDrugs(ingredient)
        .flatMap((drug) =>
          Object.entries(getRecords(drug.id)).map(([status, records]) =>
            createDoses({ drug, ingredient, records, status }),
          ),
        )
        .flat()
        .sort((first, second) => first.at - second.at),
    ),
  };
}
