import { groupBy } from '../collections.js';

const RELEASE_RANKS = { immediate: 0, delayed: 1, extended: 2 };

/** Returns "Ibuprofen 200 mg", or "Metformin ER 500 mg" for an extended-release drug. */
export function formatDrugName({ name, release, strengthText }) {
  return [name, release === 'extended' && 'ER', strengthText].filter(Boolean).join(' ');
}

/** Lower-cases a name for use inside a sentence. 'St John’s wort' and 'NSAIDs' keep their case. */
export function formatInSentence(name) {
  return /[A-Z]/.test(name.slice(1)) ? name : name.toLowerCase();
}

function getFormRank({ form, route }) {
  if (route !== 'oral') return 2;
  return form === 'tablet' || form === 'capsule' ? 0 : 1;
}

/** Compares by code unit. On Hermes, each `localeCompare` call crosses into the OS. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Orders the drugs of a group: plain tablets, then capsules, then the rest, by rising strength. */
export function compareDrugs(first, second) {
  return (
    getFormRank(first) - getFormRank(second) ||
    RELEASE_RANKS[first.release] - RELEASE_RANKS[second.release] ||
    Number(second.form === 'tablet') - Number(first.form === 'tablet') ||
    compareText(first.form, second.form) ||
    (first.strengthMg ?? 0) - (second.strengthMg ?? 0) ||
    compareText(first.id, second.id)
  );
}

/**
 * Groups drugs that have the same ingredients, in order of first appearance.
 * Returns `[{ groupId, name, drugs }]`; for search results, `drugs[0]` is the group's best match.
 */
export function groupDrugs(drugs) {
  return [...groupBy(drugs, (drug) => drug.groupId)].map(([groupId, groupMembers]) => ({
    groupId,
    name: groupMembers[0].name,
    drugs: groupMembers,
  }));
}
