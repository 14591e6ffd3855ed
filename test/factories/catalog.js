export const LABEL_SET_ID = '00000000-0000-4000-8000-000000000001';
const DOSAGE_REF = `${LABEL_SET_ID}#dosage_and_administration`;

/** "drug-a" becomes "Drug A". */
function formatName(id) {
  return id
    .split('-')
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join(' ');
}

function addSourceRefs(limits) {
  const sourceRefs = Object.fromEntries(Object.keys(limits).map((name) => [name, DOSAGE_REF]));
  return { sourceRefs, ...limits };
}

/** `limits` replaces the default daily maximum of 1,200 mg, and gets its `sourceRefs` filled in. */
export function buildIngredient({ id = 'drug-a', limits = { maxDailyMg: 1200 }, ...fields } = {}) {
  return {
    id,
    name: formatName(id),
    aliases: [],
    category: 'Pain reliever',
    classIds: [],
    effectType: 'immediate',
    displayUnit: 'mg',
    use: 'Relieves mild to moderate pain.',
    usualDose: '400 mg up to three times a day.',
    warnings: [{ topic: 'Stomach', text: 'It can upset the stomach.' }],
    sourceRef: DOSAGE_REF,
    limits: addSourceRefs(limits),
    conditions: [],
    ...fields,
  };
}

/** The id, name and `ingredients` follow from `ingredientId` and `strengthMg` unless given. */
export function buildDrug({ ingredientId = 'drug-a', strengthMg = 400, limits, ...fields } = {}) {
  const { form = 'tablet', ingredients = [{ ingredientId, amountMg: strengthMg }] } = fields;
  const groupId = ingredients.map((ingredient) => ingredient.ingredientId).join('-');
  return {
    id: strengthMg === null ? `${groupId}-${form}` : `${groupId}-${strengthMg}mg-${form}`,
    groupId,
    name: ingredients.map((ingredient) => formatName(ingredient.ingredientId)).join('/'),
    strengthMg,
    strengthText: strengthMg === null ? '' : `${strengthMg} mg`,
    displayUnit: 'mg',
    form,
    route: 'oral',
    release: 'immediate',
    effectType: 'immediate',
    covered: true,
    labelSetId: LABEL_SET_ID,
    sourceRef: DOSAGE_REF,
    modelVersion: '1',
    brandNames: [],
    isOverTheCounter: false,
    isSystemic: true,
    isReviewed: true,
    ingredients,
    ...(limits && { limits: addSourceRefs(limits) }),
    ...fields,
  };
}

/** The defaults peak at 5.99 mg/L, 1.55 h after 400 mg at 70 kg. */
export function buildModel(fields = {}) {
  const { ingredientId = 'drug-a' } = fields;
  return {
    ingredientId,
    release: 'immediate',
    analyte: ingredientId,
    ka: 1.5,
    ke: 0.2,
    vdLPerKg: 0.7,
    bioavail: 1,
    mecMgL: 2,
    mtcMgL: 30,
    maxDailyMg: 1200,
    renalAdjust: false,
    isMecDerived: false,
    sourceRefs: [`${LABEL_SET_ID}#clinical_pharmacology`],
    revisedAt: '2026-12-01',
    ...fields,
  };
}

export function buildInteraction({ drugA = 'drug-a', drugB = 'drug-b', ...fields } = {}) {
  return {
    id: `${drugA}_${drugB}`,
    drugA,
    drugB,
    severity: 'major',
    summary: 'Together they raise the risk of bleeding',
    mechanism: 'Both slow the clotting of blood.',
    advice: 'Ask your prescriber before taking them together.',
    minGapH: null,
    sourceRefs: [`${LABEL_SET_ID}#drug_interactions`],
    ...fields,
  };
}

/** A snapshot that holds only the given collections and the label that the factories cite. */
export function buildSnapshot(fields = {}) {
  return {
    deviceInfo: { lastContentUpdate: '2027-01-01', version: '1' },
    ingredients: [],
    drugs: [],
    drugModels: [],
    interactions: [],
    sideEffects: [],
    classes: [],
    sources: [
      {
        id: LABEL_SET_ID,
        kind: 'label',
        title: 'FDA label: Fixture',
        url: `https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=${LABEL_SET_ID}`,
        version: 1,
        date: '2026-12-01',
      },
    ],
    ...fields,
  };
}

/**
 * Five 400 mg tablets, `drug-a-400mg-tablet` to `drug-e-400mg-tablet`, each limited to 1,200 mg a
 * day. With Drug A, B has a major interaction, C needs a 4 h gap and D has no rule. E is uncovered.
 */
export function buildFixtureSnapshot(fields = {}) {
  const coveredIds = ['drug-a', 'drug-b', 'drug-c', 'drug-d'];
  return buildSnapshot({
    ingredients: [...coveredIds, 'drug-e'].map((id) => buildIngredient({ id, halfLifeH: 3.5 })),
    drugs: [
      ...coveredIds.map((ingredientId) => buildDrug({ ingredientId })),
      buildDrug({ ingredientId: 'drug-e', covered: false }),
    ],
    drugModels: coveredIds.map((ingredientId) => buildModel({ ingredientId })),
    interactions: [
      buildInteraction(),
      buildInteraction({
        drugB: 'drug-c',
        severity: 'moderate',
        summary: 'Taken close together, less of Drug A is absorbed',
        mechanism: 'Drug C binds Drug A in the gut.',
        advice: 'Take them at least 4 hours apart.',
        minGapH: 4,
        spacingOnly: true,
      }),
    ],
    sideEffects: [
      { ingredientId: 'drug-a', term: 'Nausea', frequency: 'common' },
      { ingredientId: 'drug-a', term: 'Rash', frequency: 'rare' },
      { ingredientId: 'drug-b', term: 'Dizziness', frequency: 'common' },
    ],
    ...fields,
  });
}
