import { formatInSentence } from '../../catalog/index.js';
import { formatUnitCount } from '../../input/index.js';
import { formatList } from '../../text.js';
import { formatHours, getDrugName } from './names.js';

const MISTAKE_ADVICE = 'If this was a mistake, call your pharmacist or poison centre now.';

function describeDoubledDose({ finding, drug, isTaken }) {
  const formatUnits = (unitCount) => (drug ? formatUnitCount({ drug, unitCount }) : unitCount);
  const start = finding.doseCount > 1 ? 'With the dose close to it, this makes' : 'This is';
  return {
    title: 'At least twice the planned dose',
    message: `${start} ${formatUnits(finding.unitCount)}. The plan is for ${formatUnits(finding.plannedUnitCount)} at a time.`,
    advice: isTaken
      ? MISTAKE_ADVICE
      : 'Check the amount. Ask your pharmacist before making up for a missed dose.',
  };
}

export const OVERLAP_DESCRIBERS = {
  minInterval: ({ finding, name, isTaken }) => ({
    title: 'Too soon after another dose',
    message: `This puts two doses of ${formatInSentence(name)} ${formatHours(finding.gapH)} apart. The label asks for at least ${formatHours(finding.minIntervalH)}.`,
    advice: isTaken
      ? 'Leave the full gap before the next dose.'
      : 'Leave the full gap, unless your prescriber told you otherwise.',
  }),
  sharedIngredient: ({ name, drugNames }) => ({
    title: `${name} from more than one product`,
    message: `${formatList(drugNames)} each contain ${formatInSentence(name)}, so their amounts add up.`,
    advice: 'Ask a pharmacist before using them on the same day.',
  }),
  duplicateTherapy: ({ catalog, finding, name, otherName }) => ({
    title: 'Two medicines of the same kind',
    message: `${name} and ${formatInSentence(otherName)} are in the same group (${formatInSentence(catalog.getClass(finding.classId)?.name ?? finding.classId)}), so their side effects add up.`,
    advice: 'Ask your prescriber or pharmacist whether both are meant to be taken.',
  }),
  doubledDose: describeDoubledDose,
  repeatedDose: ({ finding, drugNames, isTaken }) => ({
    title: 'Another dose is already recorded',
    message: `This puts two doses of ${drugNames[0]} ${formatHours(finding.gapH)} apart.`,
    advice: isTaken
      ? MISTAKE_ADVICE
      : 'Take it again only if your prescription says so. If unsure, ask your pharmacist.',
  }),
  plannedOverLimit: ({ catalog, finding }) => ({
    title: 'Over a limit with the planned doses',
    message: `Together with the ${getDrugName(catalog, finding.plannedDrugId)} planned ${formatHours(Math.abs(finding.offsetH))} ${finding.offsetH < 0 ? 'earlier' : 'later'}, this dose would go over a limit.`,
    advice: 'Ask your prescriber or pharmacist before taking both.',
  }),
  duplicatePlan: ({ drugNames }) => ({
    title: 'Already planned',
    message: `There is another plan for ${drugNames[0]}, so the doses of both add up.`,
    advice: 'If this one replaces it, edit that plan instead.',
  }),
};
