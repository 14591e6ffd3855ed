import { addCustomDrugs, DAY_MS, getLookBackMs, mergeById } from '@dosewave/domain';
import { getQueryData } from './documents.js';

/** Returns the query for all of a user's documents in `collection`. */
export function queryOwned({ db }, collection, userId) {
  return db.collection(collection).where('userId', '==', userId);
}

/** Narrows `query` to documents whose `field` lies in [startAt, endAt]; `endAt` may be Infinity. */
export function whereInRange(query, field, { startAt, endAt }) {
  return query.where(field, '>=', startAt).where(field, '<=', endAt).orderBy(field, 'desc');
}

/**
 * Returns a patient's `profile`, `plans` and `catalog` with their custom drugs.
 * All plan versions are read, since an old one can end a newer one.
 */
export async function loadPatient(context, userId) {
  const [catalog, profile, plans, customDrugs] = await Promise.all([
    context.loadCatalog(),
    context.db.doc(`profiles/${userId}`).get(),
    getQueryData(queryOwned(context, 'plans', userId)),
    getQueryData(queryOwned(context, 'customDrugs', userId)),
  ]);
  return {
    userId,
    catalog: addCustomDrugs(catalog, customDrugs),
    profile: profile.data() ?? null,
    plans,
  };
}

/** Returns the intakes that answer the occurrences planned in `range`. */
export function loadAnswers(context, userId, range) {
  return getQueryData(whereInRange(queryOwned(context, 'intakes', userId), 'plannedAt', range));
}

/** Skips through the (userId, drugId, at) index, at the cost of one read for each distinct drug. */
async function loadLatestIntakeOfEachDrug(context, userId) {
  const query = queryOwned(context, 'intakes', userId)
    .orderBy('drugId')
    .orderBy('at', 'desc')
    .limit(1);
  const intakes = [];
  let [intake] = await getQueryData(query);
  while (intake) {
    intakes.push(intake);
    [intake] = await getQueryData(query.startAfter(intake.drugId));
  }
  return intakes;
}

/**
 * Returns the intakes that can affect an alert caused in `range`: each drug's intakes within its
 * own look-back, and the answers to the range's occurrences. Older history is never read.
 */
export async function loadIntakes(context, { userId, catalog, profile }, range) {
  // deriveAlerts examines omitted doses from 1 day before its range, and their level for 2 days.
  const paddedRange = { startAt: range.startAt - DAY_MS, endAt: range.endAt + 2 * DAY_MS };

  function loadDrugIntakes({ drugId, at: latestAt }) {
    const startAt = paddedRange.startAt - getLookBackMs({ catalog, profile, drugId });
    if (latestAt < startAt) return [];
    const query = queryOwned(context, 'intakes', userId).where('drugId', '==', drugId);
    return getQueryData(whereInRange(query, 'at', { ...paddedRange, startAt }));
  }

  const latestIntakes = await loadLatestIntakeOfEachDrug(context, userId);
  const intakeLists = await Promise.all([
    loadAnswers(context, userId, paddedRange),
    ...latestIntakes.map(loadDrugIntakes),
  ]);
  return mergeById(...intakeLists);
}
