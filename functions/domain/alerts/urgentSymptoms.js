/** Matches the catalog's terms, and users' own words, for signs that must not wait. */
const URGENT_TERM_PATTERN =
  /chest pain|breath(less|ing)|(of|cannot|can.t) breath|faint|seizure|suicid|swollen (face|throat|tongue|lip)|bloody stool|vomiting blood|skin blister|yellow skin/i;

export const URGENT_SYMPTOM_ADVICE =
  'This can be serious. Get medical help now; if it is sudden or severe, call your local emergency number.';

export function isUrgentSymptom(term) {
  return URGENT_TERM_PATTERN.test(term);
}
