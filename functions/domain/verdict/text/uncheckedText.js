import { formatInSentence } from '../../catalog/index.js';

const ASK_PHARMACIST = 'Follow the package or your prescription, and ask a pharmacist if unsure.';
const CHILD_ADVICE =
  'Ask a doctor or pharmacist for the right dose. If the child has already had it without that advice, call your poison centre now.';

export const UNCHECKED_DESCRIBERS = {
  noProfile: () => ({
    title: 'Not checked against a profile',
    message: 'Without a profile, age, weight, allergies and label warnings cannot be checked.',
    advice: 'Complete your profile, then check again.',
  }),
  incompleteHistory: () => ({
    title: 'The history is still loading',
    message: 'Earlier doses may be missing, so totals and interactions are not fully checked.',
    advice: 'Connect to the internet, then check again.',
  }),
  unreviewedDrug: ({ drugNames }) => ({
    title: 'Not fully checked',
    message: `${drugNames[0]} has no reviewed information in Dosewave, so a problem could be missed.`,
    advice: ASK_PHARMACIST,
  }),
  noDoseLimit: ({ drugNames }) => ({
    title: 'Amount not checked',
    message: `Dosewave has no dose limit that covers this use of ${drugNames[0]}.`,
    advice: ASK_PHARMACIST,
  }),
  noChildLimit: ({ finding, drugNames }) => ({
    title: 'Not checked for a child',
    message: `The adult dose of ${drugNames[0]} applies from age ${finding.adultAgeYears}, and Dosewave has no limit for this age and weight.`,
    advice: CHILD_ADVICE,
  }),
  noChildSingleLimit: ({ name }) => ({
    title: 'A large single dose for a child',
    message: `This is more than half of a child’s daily limit for ${formatInSentence(name)} at once, and Dosewave has no limit for one dose.`,
    advice: CHILD_ADVICE,
  }),
  noPregnancyData: ({ name }) => ({
    title: 'Not checked for pregnancy',
    message: `Dosewave has no label statement on ${formatInSentence(name)} in pregnancy.`,
    advice: 'Ask your doctor, midwife or pharmacist.',
  }),
  noClearance: ({ name }) => ({
    title: 'Kidney function assumed normal',
    message: `The result for ${formatInSentence(name)} depends on kidney function (creatinine clearance), and the profile has no value.`,
    advice: 'If you have kidney problems, add the value to your profile or ask your prescriber.',
  }),
  otherUnreviewedDrug: ({ drugNames }) => ({
    title: `Not fully checked against ${drugNames[0]}`,
    message: `${drugNames[0]} has no reviewed information in Dosewave, so an interaction could be missed.`,
    advice: 'Ask a pharmacist whether they go together.',
  }),
  otherUnknownDrug: () => ({
    title: 'Another medicine is not recognised',
    message: 'A recent dose or plan is for a medicine that this phone has no information on yet.',
    advice: 'Connect to the internet to update the medicine list, then check again.',
  }),
};
