import { formatInSentence } from '../../catalog/index.js';
import { formatAmount, formatNumber } from '../../input/index.js';
import { formatList } from '../../text.js';
import { getLabelAdvice } from './labelAdvice.js';

const PLAN_START_NOTE = ' Only the first day of this plan is over it, with the doses before it.';

function describeClearance({ crClMlMin }, comparison) {
  const profileValue = formatNumber(crClMlMin, { maxDecimalCount: 1 });
  return `with kidney function (creatinine clearance) ${comparison} mL/min (the profile lists ${profileValue})`;
}

/** For each test of a condition: its topic for a title, and its phrase for a sentence. */
const CONDITION_WORDS = {
  pregnant: { topic: 'pregnancy', describe: () => 'in pregnancy' },
  crClBelow: {
    topic: 'the kidneys',
    describe: (clearance, finding) => describeClearance(finding, `below ${clearance}`),
  },
  crClAtLeast: {
    topic: 'the kidneys',
    describe: (clearance, finding) =>
      finding.when.crClBelow ? null : describeClearance(finding, `from ${clearance}`),
  },
  hepaticAtLeast: {
    topic: 'the liver',
    describe: (level) =>
      `with ${{ mild: 'any', moderate: 'moderate or severe', severe: 'severe' }[level]} liver impairment`,
  },
  smoker: { topic: 'smoking', describe: () => 'by people who smoke' },
  ageAtLeast: { topic: 'age', describe: (years) => `from the age of ${years}` },
  ageBelow: {
    topic: 'age',
    describe: (years) =>
      `under the age of ${years < 1 ? `${Math.round(years * 12)} months` : years}`,
  },
  sex: { topic: 'this profile', describe: (sex) => `by ${sex === 'female' ? 'women' : 'men'}` },
};

function describeCondition({ finding, ingredient, name, isTaken }) {
  const testNames = Object.keys(CONDITION_WORDS).filter((testName) => testName in finding.when);
  const phrases = testNames
    .map((testName) => CONDITION_WORDS[testName].describe(finding.when[testName], finding))
    .filter(Boolean);
  const use = finding.aboveDailyMg
    ? `more than ${formatAmount(finding.aboveDailyMg, ingredient?.displayUnit)} a day`
    : 'use';
  const statement = finding.severity === 'info' ? 'has a note on' : 'warns about';
  return {
    title: `${name} and ${CONDITION_WORDS[testNames[0]]?.topic ?? 'the daily amount'}`,
    message: `${['The label', statement, use, formatList(phrases)].join(' ').trim()}.${finding.isPlanStart ? PLAN_START_NOTE : ''}`,
    advice: getLabelAdvice({ finding, isTaken }),
  };
}

function describeAllergy({ catalog, finding, name, drugNames, isTaken }) {
  const { allergyId, ingredientIds } = finding;
  const allergen = catalog.getIngredient(allergyId) ?? catalog.getClass(allergyId);
  const relation =
    allergyId === ingredientIds[0]
      ? `${drugNames[0]} contains it.`
      : `${name} belongs to the same group.`;
  return {
    title: `Allergy: ${formatInSentence(name)}`,
    message: `The profile lists an allergy to ${formatInSentence(allergen?.name ?? allergyId)}. ${relation}`,
    advice: isTaken
      ? 'Call your prescriber or pharmacist now. If you have swelling, a rash or trouble breathing, call your local emergency number.'
      : 'Tell your prescriber or pharmacist about the allergy before you take it.',
  };
}

export const CONTRAINDICATION_DESCRIBERS = {
  condition: describeCondition,
  allergy: describeAllergy,
};
