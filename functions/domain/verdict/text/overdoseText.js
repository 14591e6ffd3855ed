import { formatInSentence } from '../../catalog/index.js';
import { formatAmount, formatNumber, formatUnitCount } from '../../input/index.js';
import { formatList } from '../../text.js';
import { formatHours } from './names.js';

const EMERGENCY_ADVICE =
  'Call your local emergency number or poison centre now, even if you feel well.';

function isOverTheCounterLimit({ finding, drug }) {
  return finding.scope === 'product' && Boolean(drug?.isOverTheCounter);
}

function getAdvice(subject) {
  const { finding, isTaken } = subject;
  if (finding.severity !== 'danger') {
    return isTaken
      ? 'If this amount was not prescribed, call your pharmacist or poison centre now.'
      : 'Check this amount with your prescriber or pharmacist.';
  }
  if (finding.isPlan) {
    return 'Check the dose and schedule with your prescriber or pharmacist before you start.';
  }
  if (isTaken) {
    return isOverTheCounterLimit(subject)
      ? 'Take no more, and ask a pharmacist.'
      : EMERGENCY_ADVICE;
  }
  return isOverTheCounterLimit(subject)
    ? 'Ask a pharmacist before you take this much.'
    : 'Ask your prescriber or pharmacist before you take it. If it is already taken, call your local emergency number or poison centre now.';
}

function getShiftAdvice({ finding, isTaken }) {
  if (finding.isPlan) return 'Ask your prescriber or pharmacist when to take the first dose.';
  return isTaken
    ? 'Take no extra dose, and leave the full gap before the next one. If you feel unwell, call your pharmacist or poison centre.'
    : 'Take it a little later if you can, or ask your pharmacist.';
}

/** A combination's own limit is shown in units, since its mg describe only one ingredient. */
function formatLimitAmount({ finding, drug, ingredient }, amountMg) {
  return finding.scope === 'product' && drug?.ingredients.length > 1
    ? formatUnitCount({ drug, unitCount: amountMg / drug.strengthMg })
    : formatAmount(Number(amountMg.toPrecision(5)), ingredient?.displayUnit);
}

function describeCause({ isPlan, isPlanStart }) {
  if (isPlanStart) return 'With the doses before it, the first day of this plan';
  return isPlan ? 'This plan' : 'This dose';
}

/** Names the ingredient and its products wherever the amount is not simply that of one product. */
function describeTotal(subject, period) {
  const { finding, drug, drugNames, name } = subject;
  const hasSeveralProducts = drugNames.length > 1;
  const isPartOfProduct = finding.scope !== 'product' && drug?.name !== name;
  return [
    `${describeCause(finding)} makes`,
    formatLimitAmount(subject, finding.totalMg),
    (hasSeveralProducts || isPartOfProduct) && `of ${formatInSentence(name)}`,
    hasSeveralProducts ? `${period}, from ${formatList(drugNames)}.` : `${period}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Rounds down to 3 significant digits, so that a weight-based limit is never overstated. */
function roundLimitDown(limitMg) {
  const scale = 10 ** (2 - Math.floor(Math.log10(limitMg)));
  return Math.floor(Number((limitMg * scale).toPrecision(10))) / scale;
}

function formatLimit(subject) {
  const { scope, limitMg } = subject.finding;
  return scope === 'child'
    ? `${formatLimitAmount(subject, roundLimitDown(limitMg))} at this age and weight`
    : formatLimitAmount(subject, limitMg);
}

function describeLimit(subject) {
  const { scope } = subject.finding;
  const limit = `The label allows ${formatLimit(subject)}`;
  if (isOverTheCounterLimit(subject)) return `${limit} without a prescription.`;
  return scope === 'product' ? `${limit} of this product.` : `${limit}.`;
}

function createLimitDescriber(title, period) {
  return (subject) => ({
    title,
    message: `${describeTotal(subject, period)} ${describeLimit(subject)}`,
    advice: subject.finding.isEarlyDose ? getShiftAdvice(subject) : getAdvice(subject),
  });
}

function formatLevel(concentrationMgL) {
  return `${formatNumber(Number(concentrationMgL.toPrecision(3)), { maxDecimalCount: 6 })} mg/L`;
}

export const OVERDOSE_DESCRIBERS = {
  singleLimit: createLimitDescriber('Too much at once', 'at once'),
  dailyLimit: createLimitDescriber('Over the daily limit', 'in 24 hours'),
  weeklyLimit: createLimitDescriber('Over the weekly limit', 'in under a week'),
  usualLimit: (subject) => ({
    title: `${subject.finding.severity === 'danger' ? 'Far above' : 'Above'} the usual dose`,
    message: `${describeTotal(subject, 'in 24 hours')} The highest usual amount is ${formatLimitAmount(subject, subject.finding.limitMg)}.`,
    advice: getAdvice(subject),
  }),
  usualSingleLimit: (subject) => ({
    title: 'More than usual at once',
    message: `${describeTotal(subject, 'at once')} The highest usual single dose is ${formatLimit(subject)}.`,
    advice: getAdvice(subject),
  }),
  doseCount: (subject) => ({
    title: 'Too many doses in 24 hours',
    message: `${describeCause(subject.finding)} makes ${subject.finding.doseCount} doses in 24 hours. The label allows ${subject.finding.maxDailyDoseCount}.`,
    advice: getAdvice(subject),
  }),
  weeklyPlanAmount: (subject) => ({
    title: 'More than the weekly dose',
    message: `${describeTotal(subject, 'in under a week')} The plan is for ${formatLimitAmount(subject, subject.finding.limitMg)} a week.`,
    advice: getAdvice(subject),
  }),
  weeklyRepeat: (subject) => ({
    title: 'A weekly medicine, repeated too soon',
    message: `${subject.name} is taken once a week. This puts two doses ${formatHours(subject.finding.gapH)} apart.`,
    advice: getAdvice(subject),
  }),
  weeklyFrequency: (subject) => ({
    title: 'A weekly medicine, taken too often',
    message: `${subject.name} is taken once a week. This makes ${subject.finding.doseCount} doses within ${subject.finding.dayCount} days.`,
    advice: getAdvice(subject),
  }),
  shiftedDose: (subject) => ({
    title: 'Doses closer together than usual',
    message: `${describeTotal(subject, 'in 24 hours')} That is over the limit of ${formatLimitAmount(subject, subject.finding.limitMg)} a day, because one day’s doses run into the next.`,
    advice: getShiftAdvice(subject),
  }),
  recentOverdose: (subject) => ({
    title: 'Over the limit in the last 3 days',
    message: `The history shows ${formatLimitAmount(subject, subject.finding.totalMg)} of ${formatInSentence(subject.name)} in 24 hours. ${describeLimit(subject)}`,
    advice:
      'Harm can take days to show. Call your poison centre or a doctor before you take more, unless you already have.',
  }),
  courseLength: ({ finding, drugNames }) => ({
    title: 'Longer than the label allows',
    message: `${drugNames[0]} is meant for ${finding.maxUseDays} days at most. This ${finding.isPlan ? 'plan' : 'dose'} goes beyond that.`,
    advice: 'Ask your prescriber how long you should take it.',
  }),
  toxicPeak: (subject) => ({
    title: 'Level high enough to cause harm',
    message: `${subject.name} is estimated to reach ${formatLevel(subject.finding.peakMgL)} in the blood. Harm is reported above ${formatLevel(subject.finding.mtcMgL)}.`,
    advice: getAdvice(subject),
  }),
};
