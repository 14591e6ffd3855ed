/** Matches the catalog's terms, and users' own words, for signs that must not wait. */
const URGENT_TERM_PATTERNS = [
  /chest (pain|hurt|tight|pressure)|(tight|pain in (my|the)) chest/i,
  /(irregular|slow) (heart|pulse)/i,
  /breath(less|ing)|(of|cannot|can.?t) breath/i,
  /faint|passed out|seizure|confus|hallucinat|suicid/i,
  /(swollen|swelling of( my| the)?) (face|throat|tongue|lip)/i,
  /(face|throat|tongue|lips?)( is| are)? (swollen|swelling)/i,
  /(bloody|black|blood in( my| the)?) stool|(vomit|cough)(ing|ed)( up)? blood/i,
  /skin blister|yellow (skin|eyes)/i,
];

export const URGENT_SYMPTOM_ADVICE =
  'This can be serious. Get medical help now; if it is sudden or severe, call your local emergency number.';

export function isUrgentSymptom(term) {
  return URGENT_TERM_PATTERNS.some((pattern) => pattern.test(term));
}
