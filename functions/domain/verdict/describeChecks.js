import { getEliminationFactors } from '../curve/eliminationRate.js';
import { dependsOnClearance } from './checks/unchecked.js';
import { isChild } from './limitScopes.js';

/** Each check, with the rules whose presence among the findings means that it could not run. */
const CHECKS = [
  {
    name: 'limits',
    text: 'Dose limits, across all products with the same ingredient',
    blockingRules: [
      'incompleteHistory',
      'otherUnknownDrug',
      'noDoseLimit',
      'noChildLimit',
      'noChildSingleLimit',
    ],
  },
  {
    name: 'interactions',
    text: 'Interactions with the medicines you have recorded or planned',
    blockingRules: ['incompleteHistory', 'otherUnknownDrug'],
  },
  {
    name: 'conditions',
    text: 'Your allergies, and label warnings on age, pregnancy and the liver',
    blockingRules: ['noProfile', 'noPregnancyData'],
  },
];

function getItems({ exposures }, findings) {
  const rules = findings.map(({ rule }) => rule);
  const hasNone = (blockingRules) =>
    ![...blockingRules, 'unreviewedDrug'].some((rule) => rules.includes(rule));
  const hasToxicLevel = exposures.length > 0 && exposures.every(({ dose }) => dose.model?.mtcMgL);

  const items = CHECKS.map(({ name, text, blockingRules }) => ({
    name,
    text,
    isChecked: hasNone(blockingRules),
  }));
  if (exposures.some(dependsOnClearance)) {
    const isChecked = hasNone(['noProfile', 'noClearance']);
    items.push({ name: 'kidneys', text: 'Your kidney function', isChecked });
  }
  return [
    ...items,
    { name: 'peak', text: 'The highest level in your blood', isChecked: hasToxicLevel },
    {
      name: 'other',
      text: 'Other illnesses, and anything you have not recorded',
      isChecked: false,
    },
  ];
}

function describeFactor(factors) {
  const factor = factors.find((value) => value !== 1) ?? 1;
  const percentage = Math.round(Math.abs(factor - 1) * 100);
  if (percentage === 0) return 'Does not change this curve';
  return `Leaves your body ${percentage}% ${factor < 1 ? 'more slowly' : 'faster'}`;
}

function getProfileValues(context) {
  const { profile, exposures } = context;
  if (!profile) return [];
  const factors = exposures
    .filter(({ dose }) => dose.model !== null)
    .map(({ dose }) => getEliminationFactors(dose.model, profile));
  const describeEffect = (factorName) => describeFactor(factors.map((item) => item[factorName]));
  const isChildDose = exposures.some((exposure) => isChild(context, exposure));

  return [
    {
      field: 'weightKg',
      label: 'Weight',
      effect:
        factors.length > 0 ? 'Sets how high the level rises' : 'Used only for a child’s limits',
    },
    {
      field: 'birthDate',
      label: 'Age',
      effect: isChildDose ? 'Checked as a child’s dose' : 'Adult limits apply',
    },
    {
      field: 'crClMlMin',
      label: 'Kidney function',
      effect: Number.isFinite(profile.crClMlMin) ? describeEffect('renalFactor') : 'Assumed normal',
    },
    { field: 'hepatic', label: 'Liver function', effect: describeEffect('hepaticFactor') },
    profile.smoker && { field: 'smoker', label: 'Smoking', effect: describeEffect('smokerFactor') },
    profile.pregnant && {
      field: 'pregnant',
      label: 'Pregnancy',
      effect: 'Compared with the label’s warnings',
    },
    { field: 'allergyIds', label: 'Allergies', effect: 'Compared with the active ingredients' },
  ].filter(Boolean);
}

/** Returns what was and was not checked, and how each profile value entered the result. */
export function describeChecks(context, findings) {
  return { items: getItems(context, findings), profileValues: getProfileValues(context) };
}
