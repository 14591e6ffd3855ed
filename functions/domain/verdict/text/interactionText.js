import { formatInSentence } from '../../catalog/index.js';
import { getLabelAdvice } from './labelAdvice.js';
import { formatHours } from './names.js';

function describeActivity({ catalog, finding, name, otherName }) {
  const washoutH = catalog.getIngredient(finding.ingredientIds[1])?.washoutH;
  if (finding.activityReason === 'plan') return `${otherName} is on the treatment plan.`;
  if (finding.activityReason === 'asNeeded')
    return `${otherName} is on the treatment plan, to take as needed.`;
  if (finding.activityReason === 'later') {
    return `${name} is still acting when ${formatInSentence(otherName)} follows.`;
  }
  if (finding.activityReason === 'washout' && washoutH) {
    return `${otherName} keeps acting for ${formatHours(washoutH)} after the last dose.`;
  }
  return `${otherName} is still in the body at the time of this dose.`;
}

function describeGap({ finding, otherName }) {
  const { gapH, minGapH, isOtherDoseLater } = finding;
  const relation =
    gapH < 1 / 60
      ? 'at the same time as'
      : `${formatHours(gapH)} ${isOtherDoseLater ? 'before' : 'after'}`;
  return `${finding.isPlan ? 'A' : 'This'} dose comes ${relation} ${formatInSentence(otherName)}; they need ${formatHours(minGapH)} between them.`;
}

export const INTERACTION_DESCRIBERS = {
  interaction: (subject) => ({
    title: `${subject.name} with ${formatInSentence(subject.otherName)}`,
    message: `${subject.finding.summary}. ${subject.finding.mechanism} ${describeActivity(subject)}`,
    advice: getLabelAdvice(subject),
  }),
  spacing: (subject) => ({
    title: `${subject.name} too close to ${formatInSentence(subject.otherName)}`,
    message: `${subject.finding.summary}. ${describeGap(subject)}`,
    advice: getLabelAdvice(subject),
  }),
};
